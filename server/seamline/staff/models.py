from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from seamline.database import Base
from seamline.enums import Role


class Department(Base):
    __tablename__ = "departments"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    version: Mapped[int] = mapped_column(default=1)


Index("uq_departments_name", func.lower(Department.name), unique=True)


class User(Base):
    """An account of the manager app. Without a role it has no access."""

    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint(
            "role <> 'supervisor' OR department_id IS NOT NULL", name="supervisor_has_department"
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    display_name: Mapped[str]
    # Stored in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role | None]
    department_id: Mapped[UUID | None] = mapped_column(ForeignKey("departments.id"))
    active: Mapped[bool] = mapped_column(default=True)
    version: Mapped[int] = mapped_column(default=1)


class Employee(Base):
    __tablename__ = "employees"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    department_id: Mapped[UUID] = mapped_column(ForeignKey("departments.id"), index=True)
    skills: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    active: Mapped[bool] = mapped_column(default=True)
    push_tokens: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    version: Mapped[int] = mapped_column(default=1)


class Team(Base):
    __tablename__ = "teams"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    department_id: Mapped[UUID] = mapped_column(ForeignKey("departments.id"), index=True)
    version: Mapped[int] = mapped_column(default=1)


class TeamMember(Base):
    __tablename__ = "team_members"

    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"), primary_key=True)
    employee_id: Mapped[UUID] = mapped_column(
        ForeignKey("employees.id"), primary_key=True, index=True
    )
