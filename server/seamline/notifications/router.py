from fastapi import APIRouter

from seamline.auth.dependencies import CurrentUser
from seamline.database import DatabaseSession
from seamline.errors import describe_errors
from seamline.notifications import service
from seamline.notifications.schemas import MarkReadRequest, Notification

router = APIRouter(
    prefix="/notifications", tags=["notifications"], responses=describe_errors(401, 403)
)


@router.get("")
async def list_notifications(user: CurrentUser, session: DatabaseSession) -> list[Notification]:
    """The caller's newest 200 notifications within their current scope, newest first."""
    return await service.list_notifications(session, user)


@router.post("/read", status_code=204)
async def mark_notifications_read(
    body: MarkReadRequest, user: CurrentUser, session: DatabaseSession
) -> None:
    """IDs that are not the caller's notifications are ignored."""
    await service.mark_read(session, user, body.ids)
