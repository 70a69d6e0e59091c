from winchline.core.errors import ConflictError


class LastAdminError(ConflictError):
    code = "last_admin"


class UserNotPendingError(ConflictError):
    code = "user_not_pending"
