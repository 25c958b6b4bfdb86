import asyncio

from sqlalchemy import select

from dev.demo.staff import build_admin
from dev.demo.workshop import load_demo_workshop
from seamline.auth.service import create_session
from seamline.config import Settings
from seamline.database import open_session_factory
from seamline.enums import Role
from seamline.migrations import upgrade_database
from seamline.staff.models import User


async def load_seed_data(settings: Settings, *, loads_demo: bool) -> str:
    async with (
        open_session_factory(settings.database_url) as session_factory,
        session_factory.begin() as session,
    ):
        if await session.scalar(select(User.id).limit(1)) is None:
            if loads_demo:
                await load_demo_workshop(session, settings)
            else:
                session.add(build_admin())
        admins = select(User).where(User.role == Role.ADMIN, User.active).order_by(User.email)
        admin = (await session.scalars(admins.limit(1))).one()
        return await create_session(session, settings, admin)


def seed_database(*, loads_demo: bool) -> str:
    """Migrate the database, seed it if it has no users, and return an admin's session token."""
    settings = Settings()
    upgrade_database(settings.database_url)
    return asyncio.run(load_seed_data(settings, loads_demo=loads_demo))
