from uuid import uuid4

import pytest

from seamline.clock import get_current_time
from seamline.enums import JobStatus
from tests.assertions import assert_error, read_json


def patch_employee(admin_client, employee, **fields):
    return admin_client.patch(f"/employees/{employee.id}", json={"baseVersion": 1, **fields})


def test_admin_creates_an_employee_without_duplicate_skills(admin_client, factory):
    body = {
        "name": "José Muñoz",
        "departmentId": factory.department.id,
        "skills": ["Hems", " hems ", "Zips"],
    }

    employee = read_json(admin_client.post("/employees", json=body))

    assert employee == {
        "id": employee["id"],
        "name": "José Muñoz",
        "departmentId": str(factory.department.id),
        "skills": ["Hems", "Zips"],
        "active": True,
        "version": 1,
        "isPaired": False,
    }


def test_employee_needs_an_existing_department(admin_client):
    response = admin_client.post("/employees", json={"name": "Ines", "departmentId": uuid4()})

    assert_error(response, 404, "not_found", "departmentId")


def test_edits_from_one_base_version_merge_by_field(admin_client, factory):
    employee = factory.create_employee()

    read_json(patch_employee(admin_client, employee, name="Ines"))
    result = read_json(patch_employee(admin_client, employee, skills=["Darts"]))

    assert (result["name"], result["skills"], result["version"]) == ("Ines", ["Darts"], 3)


def test_staff_list_holds_inactive_employees_and_no_push_tokens(manager_client, factory):
    factory.create_employee(active=False, push_tokens=["device-token"])

    response = manager_client.get("/staff")

    assert [employee["active"] for employee in read_json(response)["employees"]] == [False]
    assert "device-token" not in response.text


def test_employee_with_open_jobs_can_be_deactivated_and_reactivated(admin_client, factory):
    employee = factory.create_employee()
    factory.create_job(assignee=employee)

    assert read_json(patch_employee(admin_client, employee, active=False))["active"] is False
    assert read_json(patch_employee(admin_client, employee, active=True))["active"] is True


@pytest.mark.parametrize("status", [JobStatus.IN_PROGRESS, JobStatus.PAUSED, JobStatus.COMPLETED])
@pytest.mark.parametrize("is_team_job", [False, True])
def test_open_job_blocks_a_department_change(admin_client, factory, status, is_team_job):
    employee = factory.create_employee()
    assignee = factory.create_team([employee]) if is_team_job else employee
    factory.create_job(assignee=assignee, status=status)

    response = patch_employee(admin_client, employee, departmentId=factory.create_department().id)

    assert_error(response, 409, "has_open_jobs", "departmentId")


def test_approved_and_cancelled_work_does_not_block_a_department_change(admin_client, factory):
    employee = factory.create_employee()
    factory.create_job(assignee=employee, status=JobStatus.APPROVED)
    factory.create_job(factory.create_product(cancelled_at=get_current_time()), employee)
    department = factory.create_department()

    result = read_json(patch_employee(admin_client, employee, departmentId=department.id))

    assert result["departmentId"] == str(department.id)


def test_department_change_removes_the_employee_from_their_teams(admin_client, factory):
    employee, colleague = factory.create_employee(), factory.create_employee()
    factory.create_team([employee, colleague])

    read_json(patch_employee(admin_client, employee, departmentId=factory.create_department().id))

    [team] = read_json(admin_client.get("/staff"))["teams"]
    assert (team["memberIds"], team["version"]) == ([str(colleague.id)], 2)
