def get_error(response):
    return response.status_code, response.json().get("code")


def get_invalid_fields(response):
    assert response.status_code == 422, response.text
    return list(response.json()["fields"])


async def fetch_all_pages(client, path, **params):
    items = []
    while True:
        page = (await client.get(path, params=params)).raise_for_status().json()
        items += page["items"]
        if page["nextCursor"] is None:
            return items
        params["cursor"] = page["nextCursor"]
