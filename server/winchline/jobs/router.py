"""The other job routes are in dispatch, because they also involve permits and waybills."""

from fastapi import APIRouter

from winchline.accounts.dependencies import OfficeUser
from winchline.core.database import DatabaseSession
from winchline.jobs.schemas import JobSuggestions
from winchline.jobs.suggestions import load_job_suggestions

router = APIRouter(tags=["jobs"])


@router.get("/job-suggestions")
async def get_job_suggestions(user: OfficeUser, session: DatabaseSession) -> JobSuggestions:
    """Return the recent customers and locations that the job form offers."""
    return await load_job_suggestions(session, user)
