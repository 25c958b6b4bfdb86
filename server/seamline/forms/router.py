from typing import Annotated
from uuid import UUID

import aiofiles
from fastapi import APIRouter, Path, Response

from seamline.auth.dependencies import CurrentUser
from seamline.config import AppSettings
from seamline.database import DatabaseSession
from seamline.enums import PhotoSize
from seamline.errors import describe_errors
from seamline.forms.queries import check_photo_access, load_form_detail
from seamline.forms.schemas import FormDetail
from seamline.photos.storage import get_photo_path, report_storage_failure
from seamline.schemas import ShortText

router = APIRouter(tags=["forms"], responses=describe_errors(401, 403, 404))

JPEG_RESPONSE = {"content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}}


@router.get("/forms/{formId}")
async def get_form(
    session: DatabaseSession, user: CurrentUser, form_id: Annotated[UUID, Path(alias="formId")]
) -> FormDetail:
    """The form and, after a rejection, the attempt before it."""
    return await load_form_detail(session, user, form_id)


@router.get("/photos/{key}", response_class=Response, responses={200: JPEG_RESPONSE})
async def get_photo(
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentUser,
    key: ShortText,
    size: PhotoSize = PhotoSize.FULL,
) -> Response:
    await check_photo_access(session, user, key)
    try:
        async with aiofiles.open(get_photo_path(settings.photo_directory, key, size), "rb") as file:
            content = await file.read()
    except OSError as error:
        raise report_storage_failure(error) from error
    # The app keeps its own cache and clears it at sign-out. An HTTP cache would outlive that.
    return Response(content, media_type="image/jpeg", headers={"Cache-Control": "no-store"})
