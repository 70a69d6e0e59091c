from dataclasses import dataclass
from datetime import timedelta

from winchline.accounts.models import BlanketState

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
PHONE_PATTERN = r"^\+?[ ().-]*(?:[0-9][ ().-]*){7,15}$"
MAX_PHONE_LENGTH = 30

# O, 0, I and 1 are left out because they are confused when read aloud or typed.
COMPANY_CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
COMPANY_CODE_LENGTH = 6
DEFAULT_TIME_ZONE = "America/Chicago"

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=30)

RESET_CODE_LENGTH = 6
RESET_CODE_LIFETIME_MINUTES = 15
MAX_RESET_CODE_ATTEMPTS = 5

MAX_BLANKET_DIMENSION_FT = 500
MAX_BLANKET_WEIGHT_LB = 2_000_000


@dataclass(frozen=True)
class BlanketDefaults:
    max_length_ft: float
    max_width_ft: float
    max_height_ft: float
    max_weight_lb: int


BLANKET_DEFAULTS = {
    BlanketState.TX: BlanketDefaults(
        max_length_ft=110, max_width_ft=12, max_height_ft=14, max_weight_lb=120_000
    ),
    BlanketState.NM: BlanketDefaults(
        max_length_ft=120, max_width_ft=14, max_height_ft=15, max_weight_lb=140_000
    ),
}

CLIENT_RULES: dict[str, object] = {
    "MIN_PASSWORD_LENGTH": MIN_PASSWORD_LENGTH,
    "MAX_PASSWORD_LENGTH": MAX_PASSWORD_LENGTH,
    "PHONE_PATTERN": PHONE_PATTERN,
    "MAX_PHONE_LENGTH": MAX_PHONE_LENGTH,
    "COMPANY_CODE_LENGTH": COMPANY_CODE_LENGTH,
    "RESET_CODE_LENGTH": RESET_CODE_LENGTH,
    "RESET_CODE_LIFETIME_MINUTES": RESET_CODE_LIFETIME_MINUTES,
    "MAX_BLANKET_DIMENSION_FT": MAX_BLANKET_DIMENSION_FT,
    "MAX_BLANKET_WEIGHT_LB": MAX_BLANKET_WEIGHT_LB,
}
