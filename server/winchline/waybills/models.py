from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from winchline.core.database import Base, UuidPrimaryKey
from winchline.core.foreign_keys import build_company_foreign_key
from winchline.core.photos import PhotoColumns, list_missing_photo_ids, list_stored_photos


class WaybillPhoto(PhotoColumns, Base):
    __tablename__ = "waybill_photos"

    waybill_id: Mapped[UUID] = mapped_column(ForeignKey("waybills.id"), primary_key=True)


class Waybill(Base):
    __tablename__ = "waybills"
    __table_args__ = (
        build_company_foreign_key("job_id", "jobs"),
        build_company_foreign_key("driver_id", "users"),
        UniqueConstraint("driver_id", "client_id"),
    )

    id: Mapped[UuidPrimaryKey]
    # Orders a job's waybills. captured_at cannot: it comes from the phone's clock.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    company_id: Mapped[UUID]
    job_id: Mapped[UUID] = mapped_column(index=True)
    driver_id: Mapped[UUID]
    client_id: Mapped[UUID]
    captured_at: Mapped[datetime]
    created_at: Mapped[datetime]

    # All four are NULL until the waybill is signed.
    signature_client_id: Mapped[UUID | None]
    signer_name: Mapped[str | None]
    signature_key: Mapped[str | None] = mapped_column(index=True)
    signed_at: Mapped[datetime | None]

    photos: Mapped[list[WaybillPhoto]] = relationship(
        order_by=WaybillPhoto.sort_index, lazy="selectin", cascade="all, delete-orphan"
    )

    @property
    def stored_photos(self) -> list[WaybillPhoto]:
        return list_stored_photos(self.photos)

    @property
    def missing_photo_ids(self) -> list[UUID]:
        return list_missing_photo_ids(self.photos)

    @property
    def photo_keys(self) -> list[str]:
        return [photo.key for photo in self.photos if photo.key is not None]
