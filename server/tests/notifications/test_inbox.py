from datetime import timedelta

from tests.support.accounts import create_user, join_company
from tests.support.notifications import insert_notification, list_notifications


class FailingPushSender:
    async def send(self, *_arguments, **_keywords):
        raise ConnectionError("push is down")


async def insert_notifications(user, *titles):
    for title in titles:
        await insert_notification(user, title)
    return await list_notifications(user)


async def mark_read(user, *notifications):
    ids = [notification["id"] for notification in notifications]
    return await user.post("/notifications/read", json={"ids": ids})


def get_titles(notifications):
    return [notification["title"] for notification in notifications]


async def test_inbox_is_newest_first(driver_client):
    notifications = await insert_notifications(driver_client, "first", "second", "third")

    assert get_titles(notifications) == ["third", "second", "first"]


async def test_new_notification_does_not_shift_the_next_page(driver_client):
    await insert_notifications(driver_client, "first", "second", "third")
    cursor = (await driver_client.get("/notifications?limit=2")).json()["nextCursor"]
    await insert_notification(driver_client, "fourth")

    page = (await driver_client.get("/notifications", params={"cursor": cursor})).json()

    assert (get_titles(page["items"]), page["nextCursor"]) == (["first"], None)


async def test_unread_count_covers_all_pages(driver_client):
    await insert_notifications(driver_client, "first", "second", "third")

    assert (await driver_client.get("/notifications?limit=1")).json()["unreadCount"] == 3


async def test_marking_one_read_leaves_the_others_unread(driver_client):
    newest, _ = await insert_notifications(driver_client, "first", "second")

    await mark_read(driver_client, newest)

    page = (await driver_client.get("/notifications?isUnread=true")).json()
    assert get_titles(page["items"]) == ["first"]


async def test_omitting_ids_marks_all_read(driver_client):
    await insert_notifications(driver_client, "first", "second")

    response = await driver_client.post("/notifications/read", json={})

    assert response.json() == {"unreadCount": 0}


async def test_marking_again_keeps_the_first_read_time(driver_client, clock):
    await mark_read(driver_client, *await insert_notifications(driver_client, "first"))
    expected = await list_notifications(driver_client)
    clock.advance(timedelta(hours=1))

    await mark_read(driver_client, *expected)

    assert await list_notifications(driver_client) == expected


async def test_user_cannot_mark_the_notification_of_another(company):
    expected = await insert_notifications(company.driver, "first")

    await mark_read(company.admin, *expected)

    assert await list_notifications(company.driver) == expected


async def test_inbox_fills_when_push_delivery_fails(app, company):
    app.state.push_sender = FailingPushSender()

    (await join_company(await create_user(app), company.code)).raise_for_status()

    assert get_titles(await list_notifications(company.admin)) == ["New request to join"]
