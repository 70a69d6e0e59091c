from winchline.accounts.models import UserStatus
from winchline.accounts.schemas import UserResponse
from winchline.core.paging import Page
from winchline.core.roles import UserRole
from winchline.core.schemas import Schema


class UserPage(Page[UserResponse]):
    pass


class UserUpdate(Schema):
    """Approve a pending user by sending a role with the status active."""

    role: UserRole | None = None
    status: UserStatus | None = None
