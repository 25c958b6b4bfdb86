from fastapi import APIRouter, BackgroundTasks, Response

from seamline.auth import codes, service
from seamline.auth.dependencies import CurrentUser, UserClaims
from seamline.auth.mail import send_sign_in_code
from seamline.auth.schemas import CodeRequest, SignInResult, VerifyRequest
from seamline.config import AppSettings
from seamline.database import DatabaseSession
from seamline.errors import ApiError, ErrorCode, describe_errors
from seamline.staff.schemas import User
from seamline.staff.users import find_user_by_email

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=202, response_class=Response, responses=describe_errors(429))
async def request_code(
    body: CodeRequest,
    session: DatabaseSession,
    settings: AppSettings,
    background_tasks: BackgroundTasks,
) -> None:
    """E-mail a sign-in code. The response is the same whether or not the address is known."""
    code = await codes.issue_code(session, settings, body.email)
    if await find_user_by_email(session, body.email):
        background_tasks.add_task(send_sign_in_code, settings, body.email, code)


@router.post("/verify", responses=describe_errors(400, 403, 429))
async def verify_code(
    body: VerifyRequest, session: DatabaseSession, settings: AppSettings
) -> SignInResult:
    is_redeemed = await codes.redeem_code(session, settings, body.email, body.code)
    # The attempt must count even if an error below rolls the request back.
    await session.commit()
    user = await find_user_by_email(session, body.email)
    if not is_redeemed or user is None:
        raise ApiError(ErrorCode.INVALID_CODE, "The code is wrong or has expired.", field="code")
    service.check_access(user)
    token = await service.create_session(session, settings, user)
    return SignInResult(token=token, user=User.model_validate(user))


@router.get("/me", responses=describe_errors(401, 403))
async def get_current_user(user: CurrentUser) -> User:
    return User.model_validate(user)


@router.post("/sign-out", status_code=204, responses=describe_errors(401))
async def sign_out(claims: UserClaims, session: DatabaseSession) -> None:
    """Revoke this session. A user who has lost access can still sign out."""
    await service.revoke_session(session, claims)
