"""Error codes, the error body, and the exceptions that services raise."""

from collections.abc import Iterator
from contextlib import contextmanager
from enum import StrEnum
from typing import Any, Self

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError

from seamline.products.schemas import ProductRow
from seamline.schemas import ApiModel


class ErrorCode(StrEnum):
    """The stable code of an error response. Each code has one HTTP status."""

    status_code: int

    def __new__(cls, value: str, status_code: int) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status_code = status_code
        return member

    INVALID_CODE = "invalid_code", 400
    UNAUTHENTICATED = "unauthenticated", 401
    NO_ACCESS = "no_access", 403
    FORBIDDEN = "forbidden", 403
    NOT_FOUND = "not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    JOB_CONFLICT = "job_conflict", 409
    PRODUCT_CANCELLED = "product_cancelled", 409
    PRODUCT_APPROVED = "product_approved", 409
    PRODUCT_ID_TAKEN = "product_id_taken", 409
    PRODUCT_HAS_JOBS = "product_has_jobs", 409
    ORDER_NUMBER_TAKEN = "order_number_taken", 409
    HAS_OPEN_JOBS = "has_open_jobs", 409
    DEPARTMENT_NAME_TAKEN = "department_name_taken", 409
    EMAIL_TAKEN = "email_taken", 409
    LAST_ADMIN = "last_admin", 409
    EMPLOYEE_INACTIVE = "employee_inactive", 409
    PAYLOAD_TOO_LARGE = "payload_too_large", 413
    INVALID_INPUT = "invalid_input", 422
    ASSIGNEE_UNAVAILABLE = "assignee_unavailable", 422
    IDEMPOTENCY_KEY_REUSED = "idempotency_key_reused", 422
    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    UNAVAILABLE = "unavailable", 503


class ErrorBody(ApiModel):
    code: ErrorCode
    message: str
    field: str | None
    current: ProductRow | None


class ApiError(Exception):
    """Rolls the request's transaction back and is sent as an `ErrorBody`."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        field: str | None = None,
        current: ProductRow | None = None,
    ) -> None:
        super().__init__(message)
        self.body = ErrorBody(code=code, message=message, field=field, current=current)


class NotFoundError(ApiError):
    """The record is missing or outside the caller's scope. The two are indistinguishable."""

    def __init__(self, record_type: str, *, field: str | None = None) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{record_type} not found.", field=field)


class InvalidFieldError(ApiError):
    def __init__(self, field: str, reason: str) -> None:
        super().__init__(ErrorCode.INVALID_INPUT, f"{field}: {reason}", field=field)


@contextmanager
def convert_unique_violation(constraint_name: str, api_error: ApiError) -> Iterator[None]:
    """Raise `api_error` if a statement in the block violates the unique `constraint_name`."""
    try:
        yield
    except IntegrityError as error:
        cause = error.orig
        if isinstance(cause, UniqueViolation) and cause.diag.constraint_name == constraint_name:
            raise api_error from error
        raise


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Build the OpenAPI `responses` of a route or router that can fail with `status_codes`."""
    return {
        status_code: {
            "model": ErrorBody,
            "description": ", ".join(code for code in ErrorCode if code.status_code == status_code),
        }
        for status_code in status_codes
    }
