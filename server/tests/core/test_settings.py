import pytest
from pydantic import ValidationError

from winchline.core.settings import Settings

VALID_SETTINGS = {
    "database_url": "postgresql://winchline:database-password@localhost/winchline",
    "jwt_secret": "s" * 32,
    "media_directory": "media",
    "smtp_host": None,
}


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"jwt_secret": "s" * 31}, "JWT_SECRET has 31 bytes"),
        ({"database_url": "sqlite:///winchline.db"}, "database_url"),
        ({"smtp_host": "localhost", "smtp_from": None}, "SMTP_FROM is required"),
    ],
)
def test_invalid_setting_is_named(overrides, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        Settings(**VALID_SETTINGS | overrides)


def test_production_has_no_default_database_secret_or_media_directory():
    required_names = {name for name, field in Settings.model_fields.items() if field.is_required()}

    assert required_names == {"database_url", "jwt_secret", "media_directory"}


def test_printed_settings_hold_no_secret():
    text = repr(Settings(**VALID_SETTINGS))

    assert "database-password" not in text
    assert VALID_SETTINGS["jwt_secret"] not in text
