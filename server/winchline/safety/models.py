from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, column
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from winchline.core.database import Base, UuidPrimaryKey
from winchline.core.foreign_keys import build_company_foreign_key
from winchline.core.photos import PhotoColumns
from winchline.safety.questions import Answers, SafetyCategory
from winchline.safety.rules import LOCATION_UNAVAILABLE_NOTE


class SafetyPhoto(PhotoColumns, Base):
    __tablename__ = "safety_photos"

    report_id: Mapped[UUID] = mapped_column(ForeignKey("safety_reports.id"), primary_key=True)
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    taken_at: Mapped[datetime | None]

    @property
    def note(self) -> str | None:
        return LOCATION_UNAVAILABLE_NOTE if self.lat is None else None


class SafetyReport(Base):
    __tablename__ = "safety_reports"
    __table_args__ = (
        build_company_foreign_key("driver_id", "users"),
        build_company_foreign_key("reviewer_id", "users"),
        build_company_foreign_key("job_id", "jobs"),
        build_company_foreign_key("asset_id", "assets"),
        UniqueConstraint("driver_id", "client_id"),
        Index(None, "company_id", "sequence_number"),
        Index(None, "driver_id", "sequence_number"),
        Index(
            "ix_safety_reports_unreviewed",
            "company_id",
            "sequence_number",
            postgresql_where=column("reviewed_at").is_(None),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    # Orders reports by arrival, so that one filed offline days ago still tops the office's list.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    company_id: Mapped[UUID]
    driver_id: Mapped[UUID]
    client_id: Mapped[UUID]
    job_id: Mapped[UUID | None]
    asset_id: Mapped[UUID | None]
    category: Mapped[SafetyCategory]
    catalog_version: Mapped[int]
    answers: Mapped[Answers] = mapped_column(JSONB)
    submitted_at: Mapped[datetime]
    reviewed_at: Mapped[datetime | None]
    reviewer_id: Mapped[UUID | None]

    photos: Mapped[list[SafetyPhoto]] = relationship(
        order_by=SafetyPhoto.sort_index, lazy="selectin", cascade="all, delete-orphan"
    )
