from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from seamline.auth.tokens import Audience, TokenClaims, decode_token
from seamline.config import AppSettings
from seamline.database import DatabaseSession
from seamline.staff.models import Employee
from seamline.worker_api.sessions import authenticate_employee

_bearer_scheme = HTTPBearer(scheme_name="WorkerToken", bearerFormat="JWT")


async def read_worker_claims(
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(_bearer_scheme)],
    settings: AppSettings,
) -> TokenClaims:
    return decode_token(credentials.credentials, Audience.WORKER, settings.jwt_secret)


WorkerClaims = Annotated[TokenClaims, Depends(read_worker_claims)]


async def load_current_employee(claims: WorkerClaims, session: DatabaseSession) -> Employee:
    return await authenticate_employee(session, claims)


CurrentEmployee = Annotated[Employee, Depends(load_current_employee)]
