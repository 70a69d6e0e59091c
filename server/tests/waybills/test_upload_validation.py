from uuid import uuid4

import pytest

from tests.support.media import make_image, make_jpeg
from tests.support.responses import get_invalid_fields
from tests.support.waybills import WaybillUpload
from winchline.core.photos import MAX_PHOTO_BYTES
from winchline.waybills.rules import MAX_WAYBILL_PHOTO_COUNT

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}


@pytest.mark.parametrize(
    ("name", "value"),
    [
        pytest.param("clientId", "not-a-uuid", id="malformed client id"),
        pytest.param("capturedAt", "2027-01-12T14:55:00", id="time without an offset"),
        pytest.param("photoIds", [], id="no photos"),
        pytest.param("photoIds", [str(uuid4())] * 2, id="repeated photo id"),
        pytest.param(
            "photoIds",
            [str(uuid4()) for _ in range(MAX_WAYBILL_PHOTO_COUNT + 1)],
            id="too many photos",
        ),
    ],
)
async def test_invalid_field_is_named(driver_client, job, name, value):
    response = await WaybillUpload(job).post(driver_client, sent_ids=[], **{name: value})

    assert get_invalid_fields(response) == [name]


async def test_png_with_a_jpeg_name_is_refused_by_photo_id(driver_client, job):
    upload = WaybillUpload(job, photo_count=2)
    upload.photos[upload.photo_ids[1]] = make_image("PNG")

    error = (await upload.post(driver_client)).json()

    assert error["code"] == "invalid_photo"
    assert list(error["fields"]) == [f"photos.{upload.photo_ids[1]}"]


async def test_file_of_an_undeclared_photo_is_refused(driver_client, job):
    upload = WaybillUpload(job, photo_count=2)

    response = await upload.post(driver_client, photoIds=upload.photo_ids[:1])

    assert get_invalid_fields(response) == ["photos"]


@pytest.mark.parametrize(
    ("size_bytes", "expected_status"), [(MAX_PHOTO_BYTES, 201), (MAX_PHOTO_BYTES + 1, 413)]
)
async def test_photo_size_limit_is_inclusive(driver_client, job, size_bytes, expected_status):
    upload = WaybillUpload(job)
    upload.photos[upload.photo_ids[0]] = make_jpeg().ljust(size_bytes, b"\0")

    assert (await upload.post(driver_client)).status_code == expected_status


async def test_malformed_multipart_body_is_refused(driver_client):
    response = await driver_client.post("/waybills", content=b"text", headers=MULTIPART_HEADERS)

    assert response.status_code == 422


async def test_body_is_not_read_before_authentication(client):
    read_chunks = []

    async def stream_body():
        read_chunks.append(b"--boundary")
        yield read_chunks[0]

    response = await client.post("/waybills", content=stream_body(), headers=MULTIPART_HEADERS)

    assert (response.status_code, read_chunks) == (401, [])


async def test_slow_upload_holds_no_database_connection(app, driver_client):
    connection_counts = []

    async def stream_body():
        connection_counts.append(app.state.engine.pool.checkedout())
        yield b"--boundary--"

    await driver_client.post("/waybills", content=stream_body(), headers=MULTIPART_HEADERS)

    assert connection_counts == [0]
