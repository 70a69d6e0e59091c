from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from winchline.core.database import Base, UuidPrimaryKey
from winchline.core.roles import UserRole


class UserStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    INACTIVE = "inactive"


class BlanketState(StrEnum):
    TX = "TX"
    NM = "NM"


class Company(Base):
    __tablename__ = "companies"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    # NULL once the last active user has deleted their account, so that nobody can join.
    code: Mapped[str | None] = mapped_column(unique=True)
    time_zone: Mapped[str]
    created_at: Mapped[datetime]


class BlanketPermit(Base):
    """A company's blanket toggle and limits for one state. Every company has a row per state."""

    __tablename__ = "blanket_permits"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    state: Mapped[BlanketState] = mapped_column(primary_key=True)
    is_enabled: Mapped[bool] = mapped_column(default=False)
    max_length_ft: Mapped[float]
    max_width_ft: Mapped[float]
    max_height_ft: Mapped[float]
    max_weight_lb: Mapped[int]
    # The last valid day, in the company's time zone.
    expires_on: Mapped[date | None]
    pdf_key: Mapped[str | None]


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        # The target of the (company_id, user_id) foreign keys of company rows.
        UniqueConstraint("company_id", "id"),
        Index(None, "company_id", "name", "id"),
        CheckConstraint(
            "status <> 'active' OR (company_id IS NOT NULL AND role IS NOT NULL)",
            name="active_user_has_company_and_role",
        ),
    )

    id: Mapped[UuidPrimaryKey]
    company_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id"))
    name: Mapped[str]
    # Lowercase. Account deletion sets email, phone and password_hash to NULL.
    email: Mapped[str | None] = mapped_column(unique=True)
    phone: Mapped[str | None]
    password_hash: Mapped[str | None]
    # Access tokens carry this value, so replacing it revokes them at once.
    auth_subject: Mapped[UUID] = mapped_column(default=uuid4)
    role: Mapped[UserRole | None]
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.PENDING)
    push_token: Mapped[str | None]
    biometric_enabled: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]


class RefreshToken(Base):
    __tablename__ = "refresh_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Shared by all tokens that descend from one sign-in; generation counts the rotations.
    family_id: Mapped[UUID] = mapped_column(index=True)
    generation: Mapped[int]
    expires_at: Mapped[datetime]


class PasswordResetCode(Base):
    __tablename__ = "password_reset_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
