import pytest

from winchline.core.errors import NotFoundError
from winchline.core.storage import StorageUnavailableError, generate_media_key


async def test_write_leaves_only_the_complete_file(media_storage):
    key = generate_media_key("jpg")

    await media_storage.write_file(key, b"content")

    assert await media_storage.read_file(key) == b"content"
    assert [path.name for path in media_storage.iterate_paths()] == [key]


async def test_unwritable_directory_is_a_storage_error(media_storage, media_directory):
    media_directory.write_text("a file in place of the directory")

    with pytest.raises(StorageUnavailableError):
        await media_storage.write_file(generate_media_key("jpg"), b"content")


@pytest.mark.parametrize("key", ["", "..", "../outside.jpg", f"{'a' * 32}.jpg/../../outside.jpg"])
def test_key_cannot_name_a_path_outside_the_directory(media_storage, key):
    with pytest.raises(NotFoundError):
        media_storage.get_path(key)
