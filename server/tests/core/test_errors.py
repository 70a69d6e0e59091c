import pytest

from winchline.core.rules import MAX_JSON_BODY_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}
CHUNK = b" " * 65_536


class EndlessBody:
    def __init__(self):
        self.sent_byte_count = 0

    async def __aiter__(self):
        while True:
            self.sent_byte_count += len(CHUNK)
            yield CHUNK


@pytest.mark.parametrize(
    ("path", "expected_code"), [("/missing", "not_found"), ("/auth/login", "method_not_allowed")]
)
async def test_routing_error_has_the_common_body(client, path, expected_code):
    assert (await client.get(path)).json()["code"] == expected_code


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 100_000],
    ids=["empty", "truncated", "array", "not UTF-8", "deeply nested", "huge integer"],
)
async def test_malformed_json_is_a_validation_error(client, content):
    response = await client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["body"])


async def test_declared_length_over_the_limit_is_refused_unread(client):
    body = EndlessBody()
    headers = JSON_HEADERS | {"Content-Length": str(MAX_JSON_BODY_BYTES + 1)}

    response = await client.post("/auth/login", content=body, headers=headers)

    assert (response.json()["code"], body.sent_byte_count) == ("payload_too_large", 0)


async def test_chunked_body_is_refused_at_the_limit(client):
    body = EndlessBody()

    response = await client.post("/auth/login", content=body, headers=JSON_HEADERS)

    assert response.json()["code"] == "payload_too_large"
    assert body.sent_byte_count == MAX_JSON_BODY_BYTES + len(CHUNK)


@pytest.mark.parametrize(
    ("role", "path", "field", "value"),
    [
        ("driver", "/signatures", "strokes", [[0] * 1_000] * 100),
        ("driver", "/notifications/read", "ids", [0] * 1_000),
        ("office", "/jobs", "routeStates", [0] * 1_000),
    ],
)
async def test_long_invalid_list_yields_one_error(company, role, path, field, value):
    """An error per item would let a 1 MB body take hundreds of megabytes."""
    response = await getattr(company, role).post(path, json={field: value})

    assert sum(name.startswith(field) for name in response.json()["fields"]) == 1
