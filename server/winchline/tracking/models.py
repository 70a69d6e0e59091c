from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from winchline.core.database import Base
from winchline.core.foreign_keys import build_company_foreign_key


class DriverPosition(Base):
    """The latest position of a driver with a job in progress. No history is kept."""

    __tablename__ = "driver_positions"
    __table_args__ = (build_company_foreign_key("driver_id", "users"),)

    driver_id: Mapped[UUID] = mapped_column(primary_key=True)
    company_id: Mapped[UUID]
    lat: Mapped[float]
    lng: Mapped[float]
    recorded_at: Mapped[datetime]
