from typing import Annotated
from uuid import UUID

from email_validator import ValidatedEmail, validate_email
from pydantic import AfterValidator, Field, StrictBool

from seamline.enums import Role
from seamline.schemas import (
    MAX_BATCH_SIZE,
    ApiModel,
    Name,
    PatchRequest,
    RequestModel,
    Timestamp,
    VersionedRequest,
    constrain_text,
)
from seamline.text_normalization import normalize_characters

MAX_EMAIL_LENGTH = 254
MAX_SKILL_COUNT = 50


def parse_email(text: str) -> ValidatedEmail:
    # `test_environment` turns the DNS look-up off and admits the reserved domain ".test".
    return validate_email(normalize_characters(text), test_environment=True)


def normalize_email(text: str) -> str:
    return parse_email(text).normalized.lower()


def remove_duplicate_skills(skills: list[str]) -> list[str]:
    """Keep the first spelling of skills that differ only in case."""
    skills_by_key: dict[str, str] = {}
    for skill in skills:
        skills_by_key.setdefault(skill.casefold(), skill)
    return list(skills_by_key.values())


Email = Annotated[
    str,
    constrain_text(1, MAX_EMAIL_LENGTH),
    AfterValidator(normalize_email),
    Field(json_schema_extra={"format": "email"}),
]
Skills = Annotated[
    list[Name], Field(max_length=MAX_SKILL_COUNT), AfterValidator(remove_duplicate_skills)
]
MemberIds = Annotated[list[UUID], Field(max_length=MAX_BATCH_SIZE)]


class User(ApiModel):
    id: UUID
    display_name: str
    email: str
    role: Role | None
    department_id: UUID | None
    active: bool
    version: int


class Department(ApiModel):
    id: UUID
    name: str
    version: int


class Employee(ApiModel):
    id: UUID
    name: str
    department_id: UUID
    skills: list[str]
    active: bool
    version: int
    is_paired: bool


class Team(ApiModel):
    id: UUID
    name: str
    department_id: UUID
    member_ids: list[UUID]
    version: int


class Staff(ApiModel):
    departments: list[Department]
    employees: list[Employee]
    teams: list[Team]


class PairingCode(ApiModel):
    code: str
    expires_at: Timestamp


class DepartmentCreate(RequestModel):
    name: Name


class DepartmentUpdate(VersionedRequest):
    name: Name


class EmployeeCreate(RequestModel):
    name: Name
    department_id: UUID
    skills: Skills = Field(default_factory=list)


class EmployeeUpdate(PatchRequest):
    name: Name | None = None
    department_id: UUID | None = None
    skills: Skills | None = None
    active: StrictBool | None = None


class TeamCreate(RequestModel):
    name: Name
    department_id: UUID
    member_ids: MemberIds = Field(default_factory=list)


class TeamUpdate(PatchRequest):
    name: Name | None = None
    department_id: UUID | None = None
    member_ids: MemberIds | None = None


class UserCreate(RequestModel):
    display_name: Name
    email: Email
    role: Role | None
    department_id: UUID | None = None


class UserUpdate(VersionedRequest):
    """An absent field keeps its value. Null clears `role` and `departmentId` and keeps the rest."""

    display_name: Name | None = None
    email: Email | None = None
    role: Role | None = None
    department_id: UUID | None = None
    active: StrictBool | None = None
