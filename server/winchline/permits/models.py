from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from winchline.core.database import Base, UuidPrimaryKey
from winchline.core.foreign_keys import build_company_foreign_key
from winchline.jobs.rules import PermitStatus, RouteState


class Permit(Base):
    __tablename__ = "permits"
    __table_args__ = (
        build_company_foreign_key("job_id", "jobs"),
        UniqueConstraint("job_id", "state"),
    )

    id: Mapped[UuidPrimaryKey]
    company_id: Mapped[UUID]
    job_id: Mapped[UUID]
    state: Mapped[RouteState]
    blanket: Mapped[bool]
    status: Mapped[PermitStatus]
    blocked_reason: Mapped[str | None]
    pdf_key: Mapped[str | None] = mapped_column(index=True)
    # The dimensions printed on a single-trip permit, where the office has entered them.
    max_length_ft: Mapped[float | None]
    max_width_ft: Mapped[float | None]
    max_height_ft: Mapped[float | None]
    max_weight_lb: Mapped[int | None]
    updated_at: Mapped[datetime]
