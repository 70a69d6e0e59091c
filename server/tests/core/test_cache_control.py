from tests.support.accounts import sign_in


async def test_response_may_not_be_stored_in_an_http_cache(client, driver_client):
    response = await sign_in(client, driver_client.email)

    assert response.headers["Cache-Control"] == "no-store"
