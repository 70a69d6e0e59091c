from tests.access.case import MEMBERS, AccessCase, Call
from tests.support.notifications import insert_notification


async def prepare_list(company):
    await insert_notification(company.driver, "Closure on FM 1788")
    return Call("/notifications", private_values=("Closure on FM 1788",))


CASES = {
    "listNotifications": AccessCase(MEMBERS, prepare_list),
    "markNotificationsRead": AccessCase(MEMBERS, Call("/notifications/read", json={})),
}
