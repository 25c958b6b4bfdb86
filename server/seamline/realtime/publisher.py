"""Announces changes to every API process through PostgreSQL NOTIFY.

PostgreSQL delivers a notification when its transaction commits and discards it on rollback,
so services publish inside the write's own transaction.
"""

from collections.abc import Iterable
from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

CHANNEL = "seamline_changes"

# NOTIFY refuses payloads of 8,000 bytes or more. The longest ID is a product ID of 64 four-byte
# characters, so 25 IDs take at most 6,475 bytes.
MAX_IDS_PER_PAYLOAD = 25

_NOTIFY_STATEMENT = text(
    "SELECT pg_notify(:channel, payload) FROM unnest(CAST(:payloads AS text[])) AS payload"
)

ChangeKind = Literal["products", "staff", "team_members", "access", "notifications", "outbox"]


class Change(BaseModel):
    """A NOTIFY payload. It holds IDs only; the receiver loads the current records."""

    kind: ChangeKind
    ids: list[str] = []
    removed_from_department_id: UUID | None = None


async def publish_product_changes(
    session: AsyncSession,
    product_ids: Iterable[str],
    removed_from_department_id: UUID | None = None,
) -> None:
    """Announce changed product rows.

    After a deletion or a department change, `removed_from_department_id` names the department
    that held the products. Only its supervisors are told of the removal.
    """
    await _publish_ids(session, "products", product_ids, removed_from_department_id)


async def publish_staff_change(session: AsyncSession) -> None:
    await _publish(session, [Change(kind="staff")])


async def publish_team_change(session: AsyncSession, employee_ids: Iterable[UUID]) -> None:
    """Refresh the job lists of `employee_ids`: an edited team's former and current members."""
    await _publish_ids(session, "team_members", employee_ids)


async def publish_access_change(session: AsyncSession, subject_id: UUID) -> None:
    """Have the WebSockets of the user or employee `subject_id` authorized again."""
    await _publish_ids(session, "access", [subject_id])


async def publish_notifications(session: AsyncSession, notification_ids: Iterable[UUID]) -> None:
    await _publish_ids(session, "notifications", notification_ids)


async def publish_outbox_change(session: AsyncSession) -> None:
    await _publish(session, [Change(kind="outbox")])


async def _publish_ids(
    session: AsyncSession,
    kind: ChangeKind,
    record_ids: Iterable[str | UUID],
    removed_from_department_id: UUID | None = None,
) -> None:
    ids = [str(record_id) for record_id in record_ids]
    changes = [
        Change(
            kind=kind,
            ids=ids[start : start + MAX_IDS_PER_PAYLOAD],
            removed_from_department_id=removed_from_department_id,
        )
        for start in range(0, len(ids), MAX_IDS_PER_PAYLOAD)
    ]
    await _publish(session, changes)


async def _publish(session: AsyncSession, changes: list[Change]) -> None:
    payloads = [change.model_dump_json(exclude_defaults=True) for change in changes]
    await session.execute(_NOTIFY_STATEMENT, {"channel": CHANNEL, "payloads": payloads})
