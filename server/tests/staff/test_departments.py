from collections import Counter
from uuid import uuid4

import pytest

from seamline.enums import Role
from tests.api_client import create_key_header
from tests.assertions import assert_error, read_json
from tests.concurrency import run_concurrently


def test_admin_creates_and_renames_a_department(admin_client):
    department = read_json(admin_client.post("/departments", json={"name": "  Fine   shirts "}))
    assert department["name"] == "Fine shirts"

    body = {"baseVersion": 1, "name": "FINE SHIRTS"}
    renamed = read_json(admin_client.patch(f"/departments/{department['id']}", json=body))

    assert renamed == {"id": department["id"], "name": "FINE SHIRTS", "version": 2}
    assert read_json(admin_client.get("/staff"))["departments"] == [renamed]


def test_rename_to_a_name_in_use_is_refused(admin_client, factory):
    factory.create_department(name="Shirts")

    response = admin_client.patch(
        f"/departments/{factory.department.id}", json={"baseVersion": 1, "name": "SHIRTS"}
    )

    assert_error(response, 409, "department_name_taken", "name")


def test_concurrent_creations_of_one_name_create_one_department(admin_client):
    def post_department():
        return admin_client.post("/departments", json={"name": "Shirts"}).status_code

    assert Counter(run_concurrently(*[post_department] * 5)) == {201: 1, 409: 4}


@pytest.mark.parametrize("name", ["", "   ", "x" * 121, "a\x00b", None])
def test_invalid_name_is_refused(admin_client, name):
    response = admin_client.post("/departments", json={"name": name})

    assert_error(response, 422, "invalid_input", "name")


@pytest.mark.parametrize("path", ["/departments", "/employees", "/teams", "/users"])
def test_repeated_creation_returns_the_first_record(admin_client, factory, path):
    body = {
        "/departments": {"name": "Coats"},
        "/employees": {"name": "Ines", "departmentId": factory.department.id},
        "/teams": {"name": "Hems", "departmentId": factory.department.id},
        "/users": {"displayName": "Ines", "email": "ines@example.com", "role": "manager"},
    }[path]
    headers = create_key_header()

    first_record = read_json(admin_client.post(path, json=body, headers=headers))

    assert read_json(admin_client.post(path, json=body, headers=headers)) == first_record


@pytest.mark.parametrize("path", ["/departments", "/employees", "/teams", "/users"])
def test_edit_of_a_missing_record_is_not_found(admin_client, path):
    body = {"baseVersion": 1, "displayName" if path == "/users" else "name": "Name"}

    assert_error(admin_client.patch(f"{path}/{uuid4()}", json=body), 404, "not_found")


@pytest.mark.parametrize(
    ("role", "expected_count"), [(Role.SUPERVISOR, 1), (Role.MANAGER, 2), (Role.ADMIN, 2)]
)
def test_staff_lists_follow_the_department_scope(factory, create_client, role, expected_count):
    for department in (factory.department, factory.create_department()):
        factory.create_employee(department_id=department.id)
        factory.create_team(department_id=department.id)

    staff = read_json(create_client(factory.create_user(role=role)).get("/staff"))

    assert [len(records) for records in staff.values()] == [expected_count] * 3
    assert str(factory.department.id) in {item["departmentId"] for item in staff["employees"]}
