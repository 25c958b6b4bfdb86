"""Photo files in PHOTO_DIRECTORY."""

import asyncio
import logging
import os
import secrets
from collections.abc import Mapping
from contextlib import suppress
from pathlib import Path

from seamline.enums import PhotoSize
from seamline.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

EncodedPhoto = dict[PhotoSize, bytes]


def create_photo_key() -> str:
    return secrets.token_hex(16)


def get_photo_path(directory: Path, key: str, size: PhotoSize) -> Path:
    # The key's prefix spreads the files over 256 subdirectories.
    return directory / key[:2] / f"{key}.{size}.jpg"


async def store_photos(directory: Path, photos_by_key: Mapping[str, EncodedPhoto]) -> None:
    """Write every file durably, or none."""
    contents_by_path = {
        get_photo_path(directory, key, size): content
        for key, photo in photos_by_key.items()
        for size, content in photo.items()
    }
    try:
        await asyncio.to_thread(_write_files, contents_by_path)
    except OSError as error:
        raise report_storage_failure(error) from error


def report_storage_failure(error: OSError) -> ApiError:
    """Log `error` for the operator, and return the error for the client."""
    logger.error("The photo storage failed: %s", error)
    return ApiError(ErrorCode.UNAVAILABLE, "The photo storage is unavailable.")


def _write_files(contents_by_path: dict[Path, bytes]) -> None:
    try:
        for path, content in contents_by_path.items():
            path.parent.mkdir(parents=True, exist_ok=True)
            with path.open("xb") as file:
                file.write(content)
                file.flush()
                os.fsync(file.fileno())
    except OSError:
        for path in contents_by_path:
            with suppress(OSError):
                path.unlink()
        raise
