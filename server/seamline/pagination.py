"""Keyset paging. A cursor holds the sort key and the ID of the last row of a page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import UTC, date, datetime
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json

from seamline.errors import InvalidFieldError

DEFAULT_PAGE_SIZE = 50

CursorValues = TypeVar("CursorValues")

# Bounded and converted, so that a forged cursor cannot exceed the range that PostgreSQL accepts.
CursorTime = Annotated[
    AwareDatetime,
    Field(gt=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda time: time.astimezone(UTC)),
]


def encode_cursor(sort_key: date | datetime, record_id: str | UUID) -> str:
    return urlsafe_b64encode(to_json([sort_key, record_id])).decode()


def decode_cursor(cursor: str, adapter: TypeAdapter[CursorValues]) -> CursorValues:
    try:
        return adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidFieldError("cursor", "must be the nextCursor of the previous page") from None
