"""Reads a form submission from a multipart body.

FastAPI's own form parameters would read the whole body before authentication, and cannot limit
the size of one file.
"""

from typing import Any

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from starlette.datastructures import FormData, UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser
from starlette.requests import ClientDisconnect

from seamline.body_limit import MAX_JSON_MEGABYTES, MAX_PHOTO_COUNT, MAX_PHOTO_MEGABYTES, MEGABYTE
from seamline.errors import ApiError, ErrorCode, InvalidFieldError
from seamline.forms.schemas import FormSubmission
from seamline.photos.storage import EncodedPhoto, report_storage_failure

MEDIA_TYPE = "multipart/form-data"

OPENAPI_REQUEST_BODY: dict[str, Any] = {
    "required": True,
    "content": {
        MEDIA_TYPE: {
            "schema": {
                "type": "object",
                "required": ["form"],
                "additionalProperties": False,
                "properties": {
                    "form": {"$ref": "#/components/schemas/FormSubmission"},
                    "photos": {
                        "type": "array",
                        "maxItems": MAX_PHOTO_COUNT,
                        "items": {"type": "string", "format": "binary"},
                    },
                },
            },
            "encoding": {"form": {"contentType": "application/json"}},
        }
    },
}


class _StrictParser(MultiPartParser):
    """Stops at the first byte past a part's limit. Files are spooled to disk as they arrive."""

    _part_size = 0
    _is_complete = False

    def on_part_begin(self) -> None:
        self._part_size = 0
        super().on_part_begin()

    def on_part_data(self, data: bytes, start: int, end: int) -> None:
        self._part_size += end - start
        is_file = self._current_part.file is not None
        field, max_megabytes = (
            ("photos", MAX_PHOTO_MEGABYTES) if is_file else ("form", MAX_JSON_MEGABYTES)
        )
        if self._part_size > max_megabytes * MEGABYTE:
            message = f"{field}: a part must be at most {max_megabytes} MB"
            raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, message, field=field)
        super().on_part_data(data, start, end)

    def on_end(self) -> None:
        self._is_complete = True

    async def parse(self) -> FormData:
        parts = await super().parse()
        # Starlette drops an unfinished last part, which would submit the form without that photo.
        if not self._is_complete:
            await parts.close()
            raise MultiPartException("The multipart body ends before its closing boundary.")
        return parts


async def read_submission(request: Request) -> tuple[FormSubmission, list[EncodedPhoto]]:
    # Imported here, so a process that receives no forms never loads Pillow.
    from seamline.photos.processing import process_photos

    parts = await _read_parts(request)
    try:
        submission = _parse_form_part(parts)
        files = []
        for name, part in parts.multi_items():
            if isinstance(part, UploadFile):
                if name != "photos":
                    raise InvalidFieldError("photos", "is the only name allowed for a file part")
                files.append(part.file)
        return submission, await process_photos(files)
    finally:
        await parts.close()


async def _read_parts(request: Request) -> FormData:
    if not request.headers.get("content-type", "").lower().startswith(MEDIA_TYPE):
        raise InvalidFieldError("Content-Type", f"must be {MEDIA_TYPE}")
    parser = _StrictParser(
        request.headers, request.stream(), max_files=MAX_PHOTO_COUNT, max_fields=1
    )
    try:
        return await parser.parse()
    except MultiPartException as error:
        raise ApiError(ErrorCode.INVALID_INPUT, error.message) from None
    except ClientDisconnect:
        raise ApiError(ErrorCode.INVALID_INPUT, "The upload was interrupted.") from None
    except OSError as error:
        raise report_storage_failure(error) from error


def _parse_form_part(parts: FormData) -> FormSubmission:
    form_json = parts.get("form")
    if not isinstance(form_json, str):
        raise InvalidFieldError("form", "must be a text part that holds JSON, without a file name")
    try:
        return FormSubmission.model_validate_json(form_json)
    except ValidationError as error:
        details = [{**detail, "loc": ("form", *detail["loc"])} for detail in error.errors()]
        raise RequestValidationError(details) from None
