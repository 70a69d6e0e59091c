from enum import StrEnum


class UserRole(StrEnum):
    ADMIN = "admin"
    OFFICE = "office"
    DRIVER = "driver"


ADMIN_ROLES = frozenset({UserRole.ADMIN})
OFFICE_ROLES = frozenset({UserRole.ADMIN, UserRole.OFFICE})
DRIVER_ROLES = frozenset({UserRole.DRIVER})
ALL_ROLES = frozenset(UserRole)
