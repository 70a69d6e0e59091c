import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from winchline.accounts.models import UserStatus
from winchline.accounts.rules import (
    MAX_PASSWORD_LENGTH,
    MAX_PHONE_LENGTH,
    MIN_PASSWORD_LENGTH,
    PHONE_PATTERN,
)
from winchline.core.roles import UserRole
from winchline.core.schemas import STORABLE_TEXT, Name, RequiredText, Schema


def _normalize_phone(phone: str) -> str | None:
    if phone and not re.fullmatch(PHONE_PATTERN, phone):
        raise ValueError("expected a phone number of 7 to 15 digits")
    return phone or None


def _normalize_typed_code(code: str) -> str:
    # Phone keyboards replace a typed hyphen with one of the dashes U+2010 to U+2015.
    return re.sub(r"[\s\u2010-\u2015-]", "", code).upper()


Email = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH), STORABLE_TEXT]
NewPassword = Annotated[
    str,
    StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH),
    STORABLE_TEXT,
]
Phone = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_PHONE_LENGTH),
    AfterValidator(_normalize_phone),
]
TypedCode = Annotated[Name, AfterValidator(_normalize_typed_code)]


class UserResponse(Schema):
    id: UUID
    company_id: UUID | None
    company_name: str | None
    name: str
    email: str
    phone: str | None
    role: UserRole | None = Field(description="Null until an admin approves the user")
    status: UserStatus
    push_token: str | None
    biometric_enabled: bool
    created_at: datetime


class SessionResponse(Schema):
    access_token: str
    refresh_token: str
    user: UserResponse


class SignUpRequest(Schema):
    name: Name
    email: Email
    password: NewPassword


class SignInRequest(Schema):
    email: Email
    password: Password


class RefreshTokenRequest(Schema):
    refresh_token: RequiredText


class PasswordResetRequest(Schema):
    email: Email


class PasswordResetConfirmation(Schema):
    email: Email
    code: TypedCode
    password: NewPassword


class PasswordChangeRequest(Schema):
    current_password: Password
    new_password: NewPassword


class ProfileUpdate(Schema):
    name: Name | None = None
    phone: Phone | None = Field(default=None, description="Null or empty removes the number")
    biometric_enabled: bool | None = None
