from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from seamline.auth.service import authenticate_user
from seamline.auth.tokens import Audience
from seamline.notifications.service import load_notifications
from seamline.products.rows import load_product_rows
from seamline.products.schemas import ProductRow
from seamline.realtime.batch import ChangeBatch
from seamline.realtime.client import Client, CloseCode
from seamline.realtime.feed import Feed
from seamline.realtime.schemas import NotificationMessage, RowsMessage, StaffChangedMessage
from seamline.scope import has_global_scope
from seamline.staff.models import User

STAFF_CHANGED_MESSAGE = StaffChangedMessage(type="staffChanged").model_dump_json()


class ManagerFeed(Feed):
    audience = Audience.MANAGER

    def __init__(self) -> None:
        super().__init__()
        self._user_by_client: dict[Client, User] = {}

    async def subscribe_client(self, session: AsyncSession, client: Client) -> None:
        self._user_by_client[client] = await authenticate_user(session, client.claims)
        client.mark_ready()

    async def reauthorize_client(self, session: AsyncSession, client: Client) -> None:
        user = await authenticate_user(session, client.claims)
        subscribed_user = self._user_by_client.get(client)
        if (
            subscribed_user is None
            or subscribed_user.role != user.role
            or subscribed_user.department_id != user.department_id
        ):
            client.close(CloseCode.RESYNCHRONIZE)

    def remove_client(self, client: Client) -> None:
        super().remove_client(client)
        self._user_by_client.pop(client, None)

    async def deliver_batch(self, session: AsyncSession, batch: ChangeBatch) -> None:
        if not self._user_by_client:
            return
        if batch.has_staff_change:
            for client in self._user_by_client:
                client.send(STAFF_CHANGED_MESSAGE)
        if batch.product_ids:
            self._send_rows(await load_product_rows(session, list(batch.product_ids)), batch)
        if batch.notification_ids:
            await self._send_notifications(session, batch.notification_ids)

    def _send_rows(self, rows: list[ProductRow], batch: ChangeBatch) -> None:
        message_by_scope: dict[UUID | None, str | None] = {}
        for client, user in self._user_by_client.items():
            department_id = None if has_global_scope(user) else user.department_id
            if department_id not in message_by_scope:
                message_by_scope[department_id] = _serialize_rows(rows, batch, department_id)
            if message := message_by_scope[department_id]:
                client.send(message)

    async def _send_notifications(self, session: AsyncSession, notification_ids: set[UUID]) -> None:
        for user_id, notification in await load_notifications(session, notification_ids):
            message = NotificationMessage(type="notification", notification=notification)
            for client, user in self._user_by_client.items():
                if user.id == user_id:
                    client.send(message.model_dump_json())


def _serialize_rows(
    rows: list[ProductRow], batch: ChangeBatch, department_id: UUID | None
) -> str | None:
    """Build the message for one department, or for all if `department_id` is None.

    Return None if the batch does not concern it.
    """
    if department_id is None:
        removable_ids = batch.product_ids
    else:
        rows = [row for row in rows if row.department_id == department_id]
        removable_ids = batch.removed_ids_by_department[department_id]
    removed_ids = sorted(removable_ids - {row.id for row in rows})
    if not rows and not removed_ids:
        return None
    return RowsMessage(type="rows", rows=rows, removed_ids=removed_ids).model_dump_json()
