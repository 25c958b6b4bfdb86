from uuid import uuid4

import pytest

from tests.assertions import assert_error, read_json


def patch_team(admin_client, team, **fields):
    return admin_client.patch(f"/teams/{team.id}", json={"baseVersion": 1, **fields})


def test_admin_creates_a_team_with_each_member_once(admin_client, factory):
    member_id = str(factory.create_employee().id)
    body = {"name": "Hems", "departmentId": factory.department.id, "memberIds": [member_id] * 2}

    team = read_json(admin_client.post("/teams", json=body))

    assert (team["name"], team["memberIds"]) == ("Hems", [member_id])
    assert read_json(admin_client.get("/staff"))["teams"] == [team]


@pytest.mark.parametrize("is_missing", [False, True])
def test_members_must_belong_to_the_department(admin_client, factory, is_missing):
    outsider = factory.create_employee(department_id=factory.create_department().id)
    member_id = uuid4() if is_missing else outsider.id
    body = {"name": "Hems", "departmentId": factory.department.id, "memberIds": [member_id]}

    assert_error(admin_client.post("/teams", json=body), 422, "invalid_input", "memberIds")
    assert read_json(admin_client.get("/staff"))["teams"] == []


def test_rename_keeps_the_members(admin_client, factory):
    member = factory.create_employee()

    team = read_json(patch_team(admin_client, factory.create_team([member]), name="Cuffs"))

    assert (team["name"], team["memberIds"], team["version"]) == ("Cuffs", [str(member.id)], 2)


@pytest.mark.parametrize("member_count", [0, 2])
def test_member_list_is_replaced(admin_client, factory, member_count):
    team = factory.create_team([factory.create_employee()])
    member_ids = sorted(str(factory.create_employee().id) for _ in range(member_count))

    result = read_json(patch_team(admin_client, team, memberIds=member_ids))

    assert result["memberIds"] == member_ids


def test_department_change_needs_members_of_the_new_department(admin_client, factory):
    team = factory.create_team([factory.create_employee()])
    department = factory.create_department()
    new_member = factory.create_employee(department_id=department.id)

    refusal = patch_team(admin_client, team, departmentId=department.id)
    success = patch_team(admin_client, team, departmentId=department.id, memberIds=[new_member.id])

    assert_error(refusal, 422, "invalid_input", "memberIds")
    assert read_json(success)["departmentId"] == str(department.id)


def test_open_job_blocks_a_department_change(admin_client, factory):
    team = factory.create_team([factory.create_employee()])
    factory.create_job(assignee=team)

    response = patch_team(
        admin_client, team, departmentId=factory.create_department().id, memberIds=[]
    )

    assert_error(response, 409, "has_open_jobs", "departmentId")
