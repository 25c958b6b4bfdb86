"""Turns uploads into upright sRGB JPEG images without metadata."""

import asyncio
import logging
import struct
from collections.abc import Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from io import BytesIO
from math import ceil
from typing import BinaryIO

from PIL import ExifTags, Image, ImageCms, ImageOps

from seamline.enums import PhotoSize
from seamline.errors import ApiError, ErrorCode, InvalidFieldError
from seamline.photos.storage import EncodedPhoto

logger = logging.getLogger(__name__)

# WebP is left out: decoding 50 megapixels of it takes about 800 MB.
ACCEPTED_FORMATS = ("JPEG", "PNG")
MAX_MEGAPIXELS = 50
# JPEG's own limit. Each row has a memory overhead, so a PNG of 1 x 50,000,000 would take 600 MB.
MAX_UPLOAD_EDGE_PIXELS = 65_535
JPEG_QUALITY = 85
REDUCED_STRIP_HEIGHT = 16

# Largest first: each size is scaled down from the one before.
MAX_EDGE_PIXELS = {PhotoSize.FULL: 2000, PhotoSize.THUMBNAIL: 400}

# glibc keeps freed blocks of up to 32 MiB, and returns larger ones to the operating system.
Image.core.set_block_size(64 * 1024 * 1024)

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
    if max(image.size) > MAX_UPLOAD_EDGE_PIXELS:
        raise _build_error(index, f"must have at most {MAX_UPLOAD_EDGE_PIXELS} pixels on an edge")


def _encode_photo(index: int, file: BinaryIO) -> EncodedPhoto:
    with _open_image(index, file) as image:
        clean_image = _copy_reduced_pixels(image)
        # A photo with unreadable EXIF data is accepted, and keeps its stored orientation.
        with suppress(SyntaxError, struct.error):
            orientation = image.getexif().get(ExifTags.Base.Orientation)
            clean_image.getexif()[ExifTags.Base.Orientation] = orientation
        # Leaving the block closes only the file, and would keep the decoded pixels.
        image.close()
        ImageOps.exif_transpose(clean_image, in_place=True)

    photo = {}
    for size, max_edge in MAX_EDGE_PIXELS.items():
        clean_image.thumbnail((max_edge, max_edge))
        if size is PhotoSize.FULL and (profile := image.info.get("icc_profile")):
            _convert_to_srgb(clean_image, profile)
        buffer = BytesIO()
        clean_image.save(buffer, "JPEG", quality=JPEG_QUALITY)
        photo[size] = buffer.getvalue()
    return photo


def _copy_reduced_pixels(image: Image.Image) -> Image.Image:
    """Return an RGB image without metadata, on white, at less than twice the full size.

    It works in strips, because converting or scaling a whole image makes a full-size copy.
    """
    max_edge = MAX_EDGE_PIXELS[PhotoSize.FULL]
    # The JPEG decoder can scale down as it reads.
    draft_factor = max(1, max(image.size) // max_edge)
    image.draft(None, (max(1, image.width // draft_factor), max(1, image.height // draft_factor)))

    width, height = image.size
    factor = max(1, max(width, height) // max_edge)
    reduced_image = Image.new("RGB", (ceil(width / factor), ceil(height / factor)), "white")
    strip_height = factor * REDUCED_STRIP_HEIGHT
    for top in range(0, height, strip_height):
        strip = image.crop((0, top, width, min(top + strip_height, height)))
        if strip.mode == "I;16":
            # `convert` would clip 16-bit greys to white instead of scaling them.
            strip = strip.point(lambda value: value / 256)
        strip = strip.convert("RGBA").reduce(factor)
        reduced_image.paste(strip, (0, top // factor), mask=strip)
    return reduced_image


def _convert_to_srgb(image: Image.Image, profile: bytes) -> None:
    """Convert `image` in place. Phones save in Display P3, which looks dull without its profile."""
    # A `profile` that is corrupt, or is not for RGB, is ignored.
    with suppress(ImageCms.PyCMSError):
        srgb_profile = ImageCms.createProfile("sRGB")
        ImageCms.profileToProfile(image, BytesIO(profile), srgb_profile, inPlace=True)


@contextmanager
def _open_image(index: int, file: BinaryIO) -> Iterator[Image.Image]:
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as image:
            yield image
    except Image.DecompressionBombError:
        raise _build_error(index, f"must have at most {MAX_MEGAPIXELS} megapixels") from None
    except MemoryError:
        logger.error("Decoding a photo failed: out of memory")
        raise ApiError(ErrorCode.UNAVAILABLE, "The server is out of memory.") from None
    # Pillow's decoders raise many unrelated exception types for corrupt data.
    except Exception as error:
        raise _build_error(index, "must be a complete JPEG or PNG image") from error


def _build_error(index: int, reason: str) -> ApiError:
    return InvalidFieldError(f"photos.{index}", reason)
