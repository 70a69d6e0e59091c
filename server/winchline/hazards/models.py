from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped

from winchline.core.database import Base, UuidPrimaryKey
from winchline.core.foreign_keys import build_company_foreign_key
from winchline.hazards.rules import HazardKind


class HazardAlert(Base):
    __tablename__ = "hazard_alerts"
    __table_args__ = (
        build_company_foreign_key("driver_id", "users"),
        UniqueConstraint("driver_id", "client_id"),
        Index(None, "company_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    company_id: Mapped[UUID]
    driver_id: Mapped[UUID]
    client_id: Mapped[UUID]
    kind: Mapped[HazardKind]
    lat: Mapped[float]
    lng: Mapped[float]
    note: Mapped[str | None]
    # The time of the tap by the server's clock, which precedes the upload of a queued alert.
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    # A cleared alert keeps its row until it expires, so that a late retry cannot post it again.
    cleared_at: Mapped[datetime | None]
