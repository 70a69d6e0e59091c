from tests.support.accounts import UserClient
from winchline.notifications.models import NotificationType
from winchline.notifications.service import create_notifications


async def insert_notification(
    user: UserClient, title: str = "Road closure", body: str = ""
) -> None:
    async with user.app.state.session_factory.begin() as session:
        await create_notifications(
            session,
            user_ids=[user.user.id],
            notification_type=NotificationType.HAZARD,
            title=title,
            body=body,
            deep_link="/hazards",
            now=user.app.state.clock.now(),
        )


async def list_notifications(user: UserClient) -> list[dict]:
    """Return the user's Inbox, newest first."""
    response = await user.get("/notifications")
    return response.raise_for_status().json()["items"]
