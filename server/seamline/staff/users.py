from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.auth.service import revoke_all_sessions
from seamline.edits import apply_changes
from seamline.enums import Role
from seamline.errors import ApiError, ErrorCode, InvalidFieldError
from seamline.locks import lock_staff_exclusively
from seamline.realtime.publisher import publish_access_change, publish_staff_change
from seamline.staff.edits import lock_record
from seamline.staff.models import User
from seamline.staff.queries import check_department_exists
from seamline.staff.schemas import UserCreate, UserUpdate

CLEARABLE_FIELDS = {"role", "department_id"}


async def list_users(session: AsyncSession) -> Sequence[User]:
    users = await session.scalars(select(User).order_by(func.lower(User.display_name), User.id))
    return users.all()


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == email))


async def create_user(session: AsyncSession, user_id: UUID, body: UserCreate) -> None:
    await lock_staff_exclusively(session)
    await _check_email_is_unique(session, user_id, body.email)
    await _check_department(session, body.role, body.department_id)
    session.add(User(id=user_id, **body.model_dump(by_alias=False)))
    await publish_staff_change(session)


async def update_user(session: AsyncSession, user_id: UUID, body: UserUpdate) -> User:
    user = await lock_record(session, User, user_id)
    sent_fields = body.model_dump(by_alias=False, exclude={"base_version"}, exclude_unset=True)
    changes = {
        name: value
        for name, value in sent_fields.items()
        if value is not None or name in CLEARABLE_FIELDS
    }
    role = changes.get("role", user.role)
    if body.email:
        await _check_email_is_unique(session, user_id, body.email)
    await _check_department(session, role, changes.get("department_id", user.department_id))
    if user.active and user.role is Role.ADMIN and (role is not Role.ADMIN or body.active is False):
        await _check_another_admin_exists(session, user_id)

    apply_changes(user, changes)
    if body.active is False:
        await revoke_all_sessions(session, user_id)
    await publish_access_change(session, user_id)
    await publish_staff_change(session)
    return user


async def _check_email_is_unique(session: AsyncSession, user_id: UUID, email: str) -> None:
    owner = await find_user_by_email(session, email)
    if owner and owner.id != user_id:
        raise ApiError(ErrorCode.EMAIL_TAKEN, "Another user has this address.", field="email")


async def _check_department(
    session: AsyncSession, role: Role | None, department_id: UUID | None
) -> None:
    if department_id:
        await check_department_exists(session, department_id)
    elif role is Role.SUPERVISOR:
        raise InvalidFieldError("departmentId", "a supervisor must have a department")


async def _check_another_admin_exists(session: AsyncSession, user_id: UUID) -> None:
    has_other_admin = exists().where(User.role == Role.ADMIN, User.active, User.id != user_id)
    if not await session.scalar(select(has_other_admin)):
        raise ApiError(
            ErrorCode.LAST_ADMIN, "The last active admin cannot be demoted or deactivated."
        )
