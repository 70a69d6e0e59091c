import struct
from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image

from tests.support.media import make_image, make_jpeg
from winchline.core.images import MAX_SCAN_COUNT, InvalidPhotoError, create_thumbnail

ROTATED_CLOCKWISE = 6


def make_rotated_jpeg(size):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_CLOCKWISE
    exif[ExifTags.Base.Make] = "Caprock"
    exif[ExifTags.Base.XResolution] = 72
    return make_jpeg(size, exif=exif)


def declare_size(jpeg, width, height):
    size_offset = jpeg.index(b"\xff\xc0") + 5
    return jpeg[:size_offset] + struct.pack(">HH", height, width) + jpeg[size_offset + 4 :]


async def get_thumbnail_size(content):
    return Image.open(BytesIO(await create_thumbnail(content))).size


@pytest.mark.parametrize("is_progressive", [False, True])
async def test_thumbnail_keeps_the_aspect_ratio(is_progressive):
    photo = make_jpeg((2000, 1500), progressive=is_progressive)

    assert await get_thumbnail_size(photo) == (480, 360)


async def test_thumbnail_applies_the_exif_orientation():
    assert await get_thumbnail_size(make_rotated_jpeg((2000, 1500))) == (360, 480)


@pytest.mark.parametrize(
    "content",
    [b"", b"<html></html>", make_image("PNG"), make_jpeg((800, 600))[:-2000]],
    ids=["empty", "html", "png", "truncated"],
)
async def test_content_that_is_not_a_whole_jpeg_is_refused(content):
    with pytest.raises(InvalidPhotoError, match="cannot be decoded"):
        await create_thumbnail(content)


@pytest.mark.parametrize("edge_px", [5_001, 65_000])
async def test_enormous_image_is_refused_from_its_header(edge_px):
    with pytest.raises(InvalidPhotoError, match=r"samples; expected|exceeds limit"):
        await create_thumbnail(declare_size(make_jpeg(), edge_px, edge_px))


async def test_image_too_thin_for_a_thumbnail_is_refused():
    with pytest.raises(InvalidPhotoError, match="1x2000 px"):
        await create_thumbnail(make_jpeg((1, 2000)))


async def test_image_with_too_many_scans_is_refused():
    jpeg = make_jpeg(progressive=True)
    last_scan = jpeg[jpeg.rindex(b"\xff\xda") : -2]

    with pytest.raises(InvalidPhotoError, match="scans"):
        await create_thumbnail(jpeg[:-2] + last_scan * MAX_SCAN_COUNT + jpeg[-2:])


@pytest.mark.filterwarnings("ignore:::PIL")
@settings(derandomize=True, database=None, deadline=None, max_examples=300)
@given(st.dictionaries(st.integers(0, 300), st.integers(0, 255), min_size=1, max_size=4))
async def test_corrupted_header_gives_a_thumbnail_or_invalid_photo(bytes_by_offset):
    content = bytearray(make_rotated_jpeg((64, 48)))
    for offset, value in bytes_by_offset.items():
        content[offset] = value

    try:
        thumbnail = await create_thumbnail(bytes(content))
    except InvalidPhotoError:
        return
    assert Image.open(BytesIO(thumbnail)).format == "JPEG"
