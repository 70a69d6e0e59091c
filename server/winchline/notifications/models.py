from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, column
from sqlalchemy.orm import Mapped, mapped_column

from winchline.core.database import Base, UuidPrimaryKey


class NotificationType(StrEnum):
    JOB_ASSIGNED = "job_assigned"
    JOB_UPDATED = "job_updated"
    PERMIT_STATUS = "permit_status"
    HAZARD = "hazard"
    SAFETY = "safety"
    WAYBILL_SUBMITTED = "waybill_submitted"
    WAYBILL_REVIEWED = "waybill_reviewed"
    JOIN_REQUESTED = "join_requested"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "sequence_number"),
        Index("ix_notifications_unread", "user_id", postgresql_where=column("read_at").is_(None)),
        Index(None, "source_id", postgresql_where=column("source_id").is_not(None)),
    )

    id: Mapped[UuidPrimaryKey]
    # Orders the notifications of one request, which share created_at.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[NotificationType]
    title: Mapped[str]
    body: Mapped[str]
    deep_link: Mapped[str]
    # The record whose later changes revise this entry, if any.
    source_id: Mapped[UUID | None]
    read_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
