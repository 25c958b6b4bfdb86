from collections.abc import Callable
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, true

from seamline.enums import Role
from seamline.staff.models import User

Statement = TypeVar("Statement")


def has_global_scope(user: User) -> bool:
    return user.role in (Role.MANAGER, Role.ADMIN)


def build_scope_condition(
    user: User, department_id_column: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Match the rows that `user` may see: every department, or only a supervisor's own."""
    return true() if has_global_scope(user) else department_id_column == user.department_id


def covers_department(user: User, department_id: UUID) -> bool:
    """Apply the rule of `build_scope_condition` to a record that is already loaded."""
    return has_global_scope(user) or user.department_id == department_id


def cache_by_scope(build_statement: Callable[[User], Statement]) -> Callable[[User], Statement]:
    """Build a statement once for each scope. It must depend on nothing else about the user.

    SQLAlchemy takes longer to build and identify a large statement than PostgreSQL to run it.
    """
    statements: dict[tuple[bool, UUID | None], Statement] = {}

    def get_statement(user: User) -> Statement:
        scope = (has_global_scope(user), user.department_id)
        if scope not in statements:
            statements[scope] = build_statement(user)
        return statements[scope]

    return get_statement
