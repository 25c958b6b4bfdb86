from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from seamline.database import DatabaseSession
from seamline.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: DatabaseSession) -> Health:
    """Succeeds if this process can reach the database."""
    await session.execute(select(1))
    return Health(status="ok")
