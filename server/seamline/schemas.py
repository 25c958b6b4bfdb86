"""Base classes and field types of the API's requests and responses."""

from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from seamline.text_normalization import normalize_line, normalize_product_id

MAX_NAME_LENGTH = 120
MAX_TEXT_LENGTH = 5_000
MAX_COMMENT_LENGTH = 500
MAX_PRODUCT_ID_LENGTH = 64
MAX_BATCH_SIZE = 1_000
MAX_MEASUREMENT_COUNT = 100
MAX_MEASUREMENT_VALUE = 100_000
MAX_DECIMAL_PLACES = 4
MAX_VERSION = 2**31 - 1
MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2099, 12, 31)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class RequestModel(ApiModel):
    """Refuses unknown fields, so that a misspelled field is not silently dropped."""

    model_config = ConfigDict(extra="forbid", from_attributes=False)


def reject_nul(text: str) -> str:
    """Refuse NUL, which PostgreSQL cannot store. Pydantic itself refuses lone surrogates."""
    if "\x00" in text:
        raise ValueError("must not contain the NUL character")
    return text


def constrain_text(min_length: int, max_length: int) -> StringConstraints:
    """Trim the text, then check its length."""
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


def parse_short_text(text: str) -> str:
    # Normalization can lengthen the text, so the length is checked again.
    line = normalize_line(text)
    if len(line) > MAX_NAME_LENGTH:
        raise ValueError(f"must have at most {MAX_NAME_LENGTH} characters")
    return line


def parse_name(text: str) -> str:
    name = parse_short_text(text)
    if not name:
        raise ValueError("must not be blank")
    return name


def parse_product_id(text: str) -> str:
    # Upper-casing can lengthen the text ("ß" becomes "SS"), so the length is checked again.
    product_id = normalize_product_id(text)
    if not 1 <= len(product_id) <= MAX_PRODUCT_ID_LENGTH or not product_id.isprintable():
        raise ValueError(f"must have 1 to {MAX_PRODUCT_ID_LENGTH} printable characters")
    return product_id


def check_decimal_places(value: float) -> float:
    decimal = Decimal(repr(value))
    if decimal != round(decimal, MAX_DECIMAL_PLACES):
        raise ValueError(f"must have at most {MAX_DECIMAL_PLACES} decimal places")
    return value


def parse_calendar_date(value: object) -> date:
    """Accept ISO dates only. Pydantic would also read a number as a Unix timestamp."""
    try:
        day = date.fromisoformat(str(value) if isinstance(value, str | date) else "")
    except ValueError:
        raise ValueError("must be a valid date in the format YYYY-MM-DD") from None
    if not MIN_DATE <= day <= MAX_DATE:
        raise ValueError(f"must be between {MIN_DATE} and {MAX_DATE}")
    return day


def format_timestamp(time: datetime) -> str:
    """Use the fixed-width format of JavaScript's `toISOString`, which sorts as text."""
    return time.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


WithoutNul = AfterValidator(reject_nul)

Name = Annotated[str, constrain_text(1, MAX_NAME_LENGTH), WithoutNul, AfterValidator(parse_name)]
ShortText = Annotated[
    str, constrain_text(0, MAX_NAME_LENGTH), WithoutNul, AfterValidator(parse_short_text)
]
LongText = Annotated[str, constrain_text(0, MAX_TEXT_LENGTH), WithoutNul]
Comment = Annotated[str, constrain_text(0, MAX_COMMENT_LENGTH), WithoutNul]
ProductId = Annotated[
    str, constrain_text(1, MAX_PRODUCT_ID_LENGTH), AfterValidator(parse_product_id)
]
CalendarDate = Annotated[date, BeforeValidator(parse_calendar_date)]
Timestamp = Annotated[
    datetime,
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
Version = Annotated[int, Field(ge=1, le=MAX_VERSION)]

# The server stores measurements and never computes with them. A float with this few digits
# round-trips to the same decimal text.
MeasurementValue = Annotated[
    float,
    Field(strict=True, ge=0, le=MAX_MEASUREMENT_VALUE, allow_inf_nan=False),
    AfterValidator(check_decimal_places),
]


class VersionedRequest(RequestModel):
    base_version: Annotated[Version, Field(strict=True)]


class PatchRequest(VersionedRequest):
    """A field that is absent or null keeps its value."""

    def dump_changes(self) -> dict[str, Any]:
        return self.model_dump(by_alias=False, exclude={"base_version"}, exclude_none=True)


class CancellationRequest(VersionedRequest):
    reason: Annotated[str, constrain_text(1, MAX_COMMENT_LENGTH), WithoutNul]
