"""JWTs that name a session row, and keyed hashes of one-time codes."""

import hmac
from dataclasses import dataclass
from datetime import UTC, datetime
from enum import StrEnum
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from seamline.clock import get_current_time
from seamline.errors import ApiError, ErrorCode

_ALGORITHM = "HS256"


class UnauthenticatedError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.UNAUTHENTICATED, "The token is missing, invalid or expired.")


class Audience(StrEnum):
    MANAGER = "seamline-manager"
    WORKER = "seamline-worker"


@dataclass(frozen=True)
class TokenClaims:
    subject_id: UUID
    """The user's ID in a manager token, the employee's in a worker token."""
    session_id: UUID
    expires_at: datetime


def encode_token(claims: TokenClaims, audience: Audience, secret: SecretStr) -> str:
    payload = {
        "aud": audience.value,
        "sub": str(claims.subject_id),
        "sid": str(claims.session_id),
        "exp": claims.expires_at,
    }
    return jwt.encode(payload, _load_key(secret), _ALGORITHM)


def decode_token(token: str, audience: Audience, secret: SecretStr) -> TokenClaims:
    """Refuse a `token` that is malformed, forged, expired or issued for another audience."""
    claims = _verify_token(token, audience, secret)
    if claims.expires_at <= get_current_time():
        raise UnauthenticatedError
    return claims


# A client sends the same token with every request. Refusals are not cached.
@lru_cache(maxsize=1024)
def _verify_token(token: str, audience: Audience, secret: SecretStr) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            _load_key(secret),
            algorithms=[_ALGORITHM],
            audience=audience.value,
            options={"require": ["exp", "sub", "sid"]},
        )
    except jwt.InvalidTokenError:
        raise UnauthenticatedError from None
    return TokenClaims(
        subject_id=UUID(payload["sub"]),
        session_id=UUID(payload["sid"]),
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )


def hash_code(code: str, context: str, secret: SecretStr) -> str:
    """Return the HMAC of `code`, bound to `context` so that it is valid nowhere else."""
    message = f"{context}\n{code}".encode()
    return hmac.new(secret.get_secret_value().encode(), message, "sha256").hexdigest()


def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), _ALGORITHM)
