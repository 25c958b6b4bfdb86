"""Turns uploads into upright JPEG images without metadata."""

import asyncio
from collections.abc import Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from seamline.enums import PhotoSize
from seamline.errors import ApiError, ErrorCode

# WebP is left out: decoding 50 megapixels of it takes about 800 MB.
ACCEPTED_FORMATS = ("JPEG", "PNG")
MAX_MEGAPIXELS = 50
JPEG_QUALITY = 85

# Largest first: each size is scaled down from the one before.
MAX_EDGE_PIXELS = {PhotoSize.FULL: 2000, PhotoSize.THUMBNAIL: 400}

EncodedPhoto = dict[PhotoSize, bytes]

# One thread, so that a process never holds more than one decoded image in memory.
_decoder = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photo-decoder")


async def process_photos(files: Sequence[BinaryIO]) -> list[EncodedPhoto]:
    """Check every file's header first, so that an oversized image is refused without decoding."""
    for index, file in enumerate(files):
        await asyncio.to_thread(_check_header, index, file)
    loop = asyncio.get_running_loop()
    return [
        await loop.run_in_executor(_decoder, _encode_photo, index, file)
        for index, file in enumerate(files)
    ]


def _check_header(index: int, file: BinaryIO) -> None:
    with _open_image(index, file) as image:
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError


def _encode_photo(index: int, file: BinaryIO) -> EncodedPhoto:
    with _open_image(index, file) as image:
        max_edge = MAX_EDGE_PIXELS[PhotoSize.FULL]
        # A `reducing_gap` of 1 lets the JPEG decoder scale down as it reads.
        image.thumbnail((max_edge, max_edge), reducing_gap=1)
        upright_image = ImageOps.exif_transpose(image).convert("RGBA")

    # A new image has no metadata, and its white background replaces any transparency.
    clean_image = Image.new("RGB", upright_image.size, "white")
    clean_image.paste(upright_image, mask=upright_image)
    photo = {}
    for size, max_edge in MAX_EDGE_PIXELS.items():
        clean_image.thumbnail((max_edge, max_edge))
        buffer = BytesIO()
        clean_image.save(buffer, "JPEG", quality=JPEG_QUALITY)
        photo[size] = buffer.getvalue()
    return photo


@contextmanager
def _open_image(index: int, file: BinaryIO) -> Iterator[Image.Image]:
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as image:
            yield image
    except Image.DecompressionBombError:
        raise _build_error(index, f"must have at most {MAX_MEGAPIXELS} megapixels") from None
    # Pillow's decoders raise many unrelated exception types for corrupt data.
    except Exception as error:
        raise _build_error(index, "must be a complete JPEG or PNG image") from error


def _build_error(index: int, reason: str) -> ApiError:
    field = f"photos.{index}"
    return ApiError(ErrorCode.INVALID_INPUT, f"{field}: {reason}", field=field)
