from uuid import uuid4

import pytest

from winchline.core.paging import encode_cursor


async def get_user_page(client, **params):
    return (await client.get("/users", params=params)).json()


async def test_rows_with_equal_sort_values_each_appear_once(company):
    for _ in range(3):
        await company.add_user("driver", name="Dale Boone")

    first_page = await get_user_page(company.admin, limit=3)
    second_page = await get_user_page(company.admin, limit=3, cursor=first_page["nextCursor"])

    expected = (await get_user_page(company.admin))["items"]
    assert first_page["items"] + second_page["items"] == expected


async def test_full_last_page_has_no_cursor(admin_client):
    page = await get_user_page(admin_client, limit=3)

    assert (len(page["items"]), page["nextCursor"]) == (3, None)


@pytest.mark.parametrize(
    "cursor",
    ["not base64 é", encode_cursor([]), encode_cursor([1, 2]), encode_cursor(["\x00", uuid4()])],
    ids=["malformed", "too short", "wrong types", "NUL"],
)
async def test_invalid_cursor_is_a_field_error(admin_client, cursor):
    assert list((await get_user_page(admin_client, cursor=cursor))["fields"]) == ["cursor"]


@pytest.mark.parametrize("limit", [0, 201])
async def test_limit_out_of_range_is_a_field_error(admin_client, limit):
    assert list((await get_user_page(admin_client, limit=limit))["fields"]) == ["limit"]
