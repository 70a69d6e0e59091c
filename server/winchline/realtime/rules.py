from enum import IntEnum

AUTHENTICATION_TIMEOUT_SECONDS = 10
MAX_MISSED_HEARTBEATS = 3
MAX_QUEUED_MESSAGES = 1_000


class CloseCode(IntEnum):
    TRY_AGAIN = 1013
    INVALID_MESSAGE = 4400
    UNAUTHORIZED = 4401
    DEACTIVATED = 4403
    TIMEOUT = 4408


CLIENT_RULES: dict[str, object] = {
    "SOCKET_CLOSE_CODES": {code.name: code.value for code in CloseCode},
}
