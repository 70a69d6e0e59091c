from winchline.core.errors import (
    ConflictError,
    ForbiddenError,
    InvalidInputError,
    NotFoundError,
    UnauthorizedError,
)


class InvalidCredentialsError(UnauthorizedError):
    code = "invalid_credentials"


class InvalidRefreshTokenError(UnauthorizedError):
    code = "invalid_refresh_token"


class UserNotActiveError(ForbiddenError):
    code = "user_not_active"


class InvalidCompanyCodeError(NotFoundError):
    code = "invalid_company_code"


class EmailTakenError(ConflictError):
    code = "email_taken"


class AlreadyInCompanyError(ConflictError):
    code = "already_in_company"


class WrongPasswordError(InvalidInputError):
    code = "wrong_password"


class InvalidResetCodeError(InvalidInputError):
    code = "invalid_reset_code"
