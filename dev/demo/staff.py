"""The departments, tailors, teams and logins of the demo workshop."""

from dataclasses import dataclass
from uuid import uuid4

from seamline.database import Base
from seamline.enums import Role
from seamline.staff.models import Department, Employee, Team, TeamMember, User

SKILLS_BY_TAILOR_BY_DEPARTMENT = {
    "Shirts": {
        "Amina Diallo": ["Shirts", "Collars"],
        "José Muñoz": ["Shirts", "Buttonholes"],
        "Mei Lin Chen": ["Shirts", "Embroidery", "Collars"],
        "Tomasz Wójcik": ["Uniforms", "Cutting"],
        "Priya Nair": ["Uniforms", "Shirts"],
        "Kwame Mensah": ["Uniforms", "Pressing"],
    },
    "Suits": {
        "Giulia Romano": ["Jackets", "Canvas", "Hand finishing"],
        "Yusuf Demir": ["Jackets", "Linings"],
        "Hiroshi Sato": ["Trousers", "Cutting"],
        "Olena Kovalenko": ["Trousers", "Alterations"],
        "Samuel Adeyemi": ["Jackets", "Trousers"],
        "Nguyễn Thị Lan": ["Hand finishing", "Buttonholes"],
    },
    "Dresses": {
        "Fatima Zahra": ["Dresses", "Embroidery"],
        "Chloé Lefèvre": ["Dresses", "Draping"],
        "Eleni Nikolaou": ["Bridal", "Beading"],
        "Ana Souza": ["Dresses", "Alterations"],
        "Siobhán Murphy": ["Bridal", "Linings"],
        "Arjun Mehta": ["Cutting", "Zips"],
    },
}
# The members are a slice of the department's tailors.
TEAMS = [
    ("Uniform line", "Shirts", slice(3, 6)),
    ("Jacket bench", "Suits", slice(0, 2)),
    ("Trouser bench", "Suits", slice(2, 5)),
    ("Bridal room", "Dresses", slice(2, 5)),
]
SUPERVISORS = {
    "Shirts": ("Leila Haddad", "supervisor@workshop.example"),
    "Suits": ("Marco Bianchi", "suits@workshop.example"),
    "Dresses": ("Ingrid Larsen", "dresses@workshop.example"),
}


@dataclass(frozen=True)
class DepartmentStaff:
    department: Department
    supervisor: User
    tailors: list[Employee]
    members_by_team: dict[Team, list[Employee]]


def build_user(name: str, email: str, role: Role, *, active: bool = True) -> User:
    return User(id=uuid4(), display_name=name, email=email, role=role, active=active)


def build_admin() -> User:
    return build_user("Nadia Rahman", "admin@workshop.example", Role.ADMIN)


def build_manager() -> User:
    return build_user("Daniel Osei", "manager@workshop.example", Role.MANAGER)


def build_inactive_manager() -> User:
    return build_user("Victor Petrov", "inactive@workshop.example", Role.MANAGER, active=False)


def build_department_staff(department_name: str) -> DepartmentStaff:
    department = Department(id=uuid4(), name=department_name)
    supervisor = build_user(*SUPERVISORS[department_name], Role.SUPERVISOR)
    supervisor.department_id = department.id
    tailors = [
        Employee(id=uuid4(), name=name, department_id=department.id, skills=skills)
        for name, skills in SKILLS_BY_TAILOR_BY_DEPARTMENT[department_name].items()
    ]
    members_by_team = {
        Team(id=uuid4(), name=name, department_id=department.id): tailors[member_slice]
        for name, team_department_name, member_slice in TEAMS
        if team_department_name == department_name
    }
    return DepartmentStaff(department, supervisor, tailors, members_by_team)


def list_staff_records(staff: DepartmentStaff) -> list[Base]:
    memberships = [
        TeamMember(team_id=team.id, employee_id=member.id)
        for team, members in staff.members_by_team.items()
        for member in members
    ]
    return [
        staff.department,
        staff.supervisor,
        *staff.tailors,
        *staff.members_by_team,
        *memberships,
    ]
