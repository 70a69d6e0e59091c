from dataclasses import dataclass, field
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from winchline.accounts.dependencies import Member
from winchline.accounts.models import Company
from winchline.assets.models import Asset
from winchline.core.roles import UserRole
from winchline.core.storage import MediaStorage, generate_media_key


@dataclass(frozen=True)
class SampleContext:
    """What every step of the load needs. Members are keyed by name, assets by unit number."""

    session: AsyncSession
    storage: MediaStorage
    company: Company
    now: datetime
    members: dict[str, Member] = field(default_factory=dict)
    assets: dict[str, Asset] = field(default_factory=dict)

    @property
    def dispatcher(self) -> Member:
        return next(member for member in self.members.values() if member.role is UserRole.OFFICE)

    def get_relative_time(self, *, hours: float) -> datetime:
        """Return the time that many hours from the start of the current hour."""
        return self.now.replace(minute=0, second=0, microsecond=0) + timedelta(hours=hours)

    def get_local_time(self, *, days: int, hour: int) -> datetime:
        """Return that hour in the company's time zone, that many days from today."""
        local_now = self.now.astimezone(ZoneInfo(self.company.time_zone))
        return local_now.replace(hour=hour, minute=0, second=0, microsecond=0) + timedelta(days)

    async def store_file(self, content: bytes, extension: str) -> str:
        key = generate_media_key(extension)
        await self.storage.write_file(key, content)
        return key
