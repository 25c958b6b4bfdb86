from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from seamline.auth.dependencies import AdminUser, CurrentUser, require_admin
from seamline.auth.service import revoke_all_sessions
from seamline.config import AppSettings
from seamline.database import DatabaseSession
from seamline.errors import describe_errors
from seamline.idempotency import IdempotencyKey, claim_record_id
from seamline.staff import departments, employees, models, queries, teams, users
from seamline.staff.edits import lock_record
from seamline.staff.schemas import (
    Department,
    DepartmentCreate,
    DepartmentUpdate,
    Employee,
    EmployeeCreate,
    EmployeeUpdate,
    PairingCode,
    Staff,
    Team,
    TeamCreate,
    TeamUpdate,
    User,
    UserCreate,
    UserUpdate,
)
from seamline.worker_api import pairing

DepartmentIdPath = Annotated[UUID, Path(alias="departmentId")]
EmployeeIdPath = Annotated[UUID, Path(alias="employeeId")]
TeamIdPath = Annotated[UUID, Path(alias="teamId")]
UserIdPath = Annotated[UUID, Path(alias="userId")]

router = APIRouter(tags=["staff"], responses=describe_errors(401, 403))
admin_router = APIRouter(dependencies=[Depends(require_admin)])


@router.get("/staff")
async def get_staff(user: CurrentUser, session: DatabaseSession) -> Staff:
    """The departments, employees and teams in the caller's scope, inactive employees included."""
    return await queries.load_staff(session, user)


@admin_router.post("/departments", status_code=201, responses=describe_errors(409))
async def create_department(
    body: DepartmentCreate, key: IdempotencyKey, admin: AdminUser, session: DatabaseSession
) -> Department:
    department_id, is_new = await claim_record_id(session, admin.id, key, "create_department")
    if is_new:
        await departments.create_department(session, department_id, body)
    return Department.model_validate(await session.get_one(models.Department, department_id))


@admin_router.patch("/departments/{departmentId}", responses=describe_errors(404, 409))
async def update_department(
    department_id: DepartmentIdPath, body: DepartmentUpdate, session: DatabaseSession
) -> Department:
    department = await departments.update_department(session, department_id, body)
    return Department.model_validate(department)


@admin_router.post("/employees", status_code=201, responses=describe_errors(404))
async def create_employee(
    body: EmployeeCreate, key: IdempotencyKey, admin: AdminUser, session: DatabaseSession
) -> Employee:
    employee_id, is_new = await claim_record_id(session, admin.id, key, "create_employee")
    if is_new:
        await employees.create_employee(session, employee_id, body)
    return await queries.load_employee(session, employee_id)


@admin_router.patch("/employees/{employeeId}", responses=describe_errors(404, 409))
async def update_employee(
    employee_id: EmployeeIdPath, body: EmployeeUpdate, session: DatabaseSession
) -> Employee:
    """A department change removes the employee from their teams. Deactivation unpairs them."""
    await employees.update_employee(session, employee_id, body)
    return await queries.load_employee(session, employee_id)


@admin_router.post(
    "/employees/{employeeId}/pairing-code", status_code=201, responses=describe_errors(404, 409)
)
async def create_pairing_code(
    employee_id: EmployeeIdPath, session: DatabaseSession, settings: AppSettings
) -> PairingCode:
    """Issue a single-use code for the worker app. It replaces the employee's unused code."""
    employee = await lock_record(session, models.Employee, employee_id)
    return await pairing.issue_pairing_code(session, settings, employee)


@admin_router.delete(
    "/employees/{employeeId}/pairing", status_code=204, responses=describe_errors(404)
)
async def revoke_pairing(employee_id: EmployeeIdPath, session: DatabaseSession) -> None:
    """Revoke the employee's worker tokens, push tokens and unused pairing code."""
    await pairing.revoke_pairing(session, await lock_record(session, models.Employee, employee_id))


@admin_router.post("/teams", status_code=201, responses=describe_errors(404))
async def create_team(
    body: TeamCreate, key: IdempotencyKey, admin: AdminUser, session: DatabaseSession
) -> Team:
    team_id, is_new = await claim_record_id(session, admin.id, key, "create_team")
    if is_new:
        await teams.create_team(session, team_id, body)
    return await queries.load_team(session, team_id)


@admin_router.patch("/teams/{teamId}", responses=describe_errors(404, 409))
async def update_team(team_id: TeamIdPath, body: TeamUpdate, session: DatabaseSession) -> Team:
    await teams.update_team(session, team_id, body)
    return await queries.load_team(session, team_id)


@admin_router.get("/users")
async def list_users(session: DatabaseSession) -> list[User]:
    return [User.model_validate(user) for user in await users.list_users(session)]


@admin_router.post("/users", status_code=201, responses=describe_errors(404, 409))
async def create_user(
    body: UserCreate, key: IdempotencyKey, admin: AdminUser, session: DatabaseSession
) -> User:
    user_id, is_new = await claim_record_id(session, admin.id, key, "create_user")
    if is_new:
        await users.create_user(session, user_id, body)
    return User.model_validate(await session.get_one(models.User, user_id))


@admin_router.patch("/users/{userId}", responses=describe_errors(404, 409))
async def update_user(user_id: UserIdPath, body: UserUpdate, session: DatabaseSession) -> User:
    return User.model_validate(await users.update_user(session, user_id, body))


@admin_router.delete("/users/{userId}/sessions", status_code=204, responses=describe_errors(404))
async def revoke_user_sessions(user_id: UserIdPath, session: DatabaseSession) -> None:
    """Sign the user out on all devices."""
    user = await lock_record(session, models.User, user_id)
    await revoke_all_sessions(session, user.id)


router.include_router(admin_router)
