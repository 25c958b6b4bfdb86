from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from seamline.auth.service import authenticate_user
from seamline.auth.tokens import Audience, TokenClaims, decode_token
from seamline.config import AppSettings
from seamline.database import DatabaseSession
from seamline.enums import Role
from seamline.errors import ApiError, ErrorCode
from seamline.staff.models import User

_bearer_scheme = HTTPBearer(scheme_name="ManagerToken", bearerFormat="JWT")


async def read_user_claims(
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(_bearer_scheme)],
    settings: AppSettings,
) -> TokenClaims:
    return decode_token(credentials.credentials, Audience.MANAGER, settings.jwt_secret)


UserClaims = Annotated[TokenClaims, Depends(read_user_claims)]


async def load_current_user(claims: UserClaims, session: DatabaseSession) -> User:
    return await authenticate_user(session, claims)


CurrentUser = Annotated[User, Depends(load_current_user)]


async def require_manager(user: CurrentUser) -> User:
    if user.role not in (Role.MANAGER, Role.ADMIN):
        raise ApiError(ErrorCode.FORBIDDEN, "This needs the manager or admin role.")
    return user


async def require_admin(user: CurrentUser) -> User:
    if user.role is not Role.ADMIN:
        raise ApiError(ErrorCode.FORBIDDEN, "This needs the admin role.")
    return user


ManagerUser = Annotated[User, Depends(require_manager)]
AdminUser = Annotated[User, Depends(require_admin)]
