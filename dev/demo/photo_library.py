"""Stores the drawn photos under the keys of the demo forms."""

from io import BytesIO
from pathlib import Path

from seamline.enums import PhotoSize
from seamline.photos.processing import process_photos
from seamline.photos.storage import create_photo_key, get_photo_path

SOURCE_DIRECTORY = Path(__file__).with_name("photos")
SCENE_NAMES = ["front", "seam", "buttons"]

# The stored files of each source photo, by source name ("shirt-front") and size.
PhotoLibrary = dict[str, dict[PhotoSize, Path]]


def read_source_photos() -> dict[str, BytesIO]:
    return {path.stem: BytesIO(path.read_bytes()) for path in SOURCE_DIRECTORY.glob("*.jpg")}


def write_photo_file(directory: Path, key: str, size: PhotoSize, content: bytes) -> Path:
    path = get_photo_path(directory, key, size)
    path.parent.mkdir(exist_ok=True)
    path.write_bytes(content)
    return path


async def create_photo_library(directory: Path) -> PhotoLibrary:
    sources = read_source_photos()
    library: PhotoLibrary = {}
    for name, photo in zip(sources, await process_photos(list(sources.values())), strict=True):
        key = create_photo_key()
        library[name] = {
            size: write_photo_file(directory, key, size, content) for size, content in photo.items()
        }
    return library


def link_photo(directory: Path, source_paths: dict[PhotoSize, Path]) -> str:
    """Return a new photo key. Hard links keep a thousand photos at the disk usage of twelve."""
    key = create_photo_key()
    for size, source_path in source_paths.items():
        path = get_photo_path(directory, key, size)
        path.parent.mkdir(exist_ok=True)
        path.hardlink_to(source_path)
    return key
