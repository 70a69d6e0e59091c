from fastapi import APIRouter

from winchline.accounts.dependencies import AdminUser
from winchline.analytics.schemas import Analytics
from winchline.analytics.service import compute_analytics
from winchline.core.database import DatabaseSession
from winchline.jobs.date_range import DateRangeQuery

router = APIRouter(tags=["analytics"])


@router.get("/analytics")
async def get_analytics(
    user: AdminUser, session: DatabaseSession, date_range: DateRangeQuery
) -> Analytics:
    return await compute_analytics(session, user, date_range)
