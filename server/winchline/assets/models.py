from datetime import datetime
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, Text, UniqueConstraint, column, func
from sqlalchemy.orm import Mapped, mapped_column

from winchline.assets.rules import AssetType
from winchline.core.database import Base, UuidPrimaryKey
from winchline.core.foreign_keys import build_company_foreign_key

# Pads each number to eight digits, so that T-2 sorts before T-10.
_SORT_TEXT = (
    func.lower(column("unit_number"), type_=Text)
    .regexp_replace("(?<![0-9])(?=[0-9])", "0000000", flags="g")
    .regexp_replace("(?<![0-9])0*(?=[0-9]{8})", "", flags="g")
)


class Asset(Base):
    """A truck, trailer or float. Its status follows from is_retired and its open assignment."""

    __tablename__ = "assets"
    __table_args__ = (
        UniqueConstraint("company_id", "id"),
        UniqueConstraint("company_id", "client_id"),
        Index(
            "uq_assets_unit_number", "company_id", func.lower(column("unit_number")), unique=True
        ),
    )

    id: Mapped[UuidPrimaryKey]
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    client_id: Mapped[UUID | None]
    type: Mapped[AssetType]
    unit_number: Mapped[str]
    sort_text: Mapped[str] = mapped_column(Computed(_SORT_TEXT, persisted=True), deferred=True)
    length_ft: Mapped[float]
    width_ft: Mapped[float]
    # The deck height of a trailer or float.
    height_ft: Mapped[float]
    axles: Mapped[int]
    empty_weight_lb: Mapped[int]
    is_retired: Mapped[bool] = mapped_column(default=False)
    out_of_service_at: Mapped[datetime | None]
    out_of_service_reason: Mapped[str | None]
    last_used_at: Mapped[datetime | None]


class Preset(Base):
    __tablename__ = "presets"
    __table_args__ = (
        build_company_foreign_key("driver_id", "users"),
        build_company_foreign_key("truck_id", "assets"),
        build_company_foreign_key("trailer_id", "assets"),
        UniqueConstraint("driver_id", "client_id"),
    )

    id: Mapped[UuidPrimaryKey]
    company_id: Mapped[UUID]
    driver_id: Mapped[UUID]
    client_id: Mapped[UUID]
    name: Mapped[str]
    truck_id: Mapped[UUID]
    trailer_id: Mapped[UUID | None]
