from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select

from seamline.enums import Role
from seamline.locks import STAFF_LOCK_ID
from tests.assertions import assert_error, read_json
from tests.concurrency import wait_for_blocked_queries

REMOVALS_OF_ADMIN_ROLE = [{"role": "manager"}, {"role": None}, {"active": False}]


def post_user(admin_client, **fields):
    defaults = {"displayName": "Ines", "email": "ines@example.com", "role": "manager"}
    return admin_client.post("/users", json=defaults | fields)


def patch_user(admin_client, user, **fields):
    return admin_client.patch(f"/users/{user.id}", json={"baseVersion": 1, **fields})


def test_admin_adds_a_user_with_a_lower_case_address(admin_client):
    user = read_json(post_user(admin_client, email=" Ines@Example.com"))

    assert user["email"] == "ines@example.com"
    assert user in read_json(admin_client.get("/users"))


def test_address_in_use_is_refused(admin_client, factory):
    factory.create_user(email="ines@example.com")

    creation = post_user(admin_client, email="INES@example.com")
    edit = patch_user(admin_client, factory.create_user(), email="INES@example.com")

    assert_error(creation, 409, "email_taken", "email")
    assert_error(edit, 409, "email_taken", "email")


def test_supervisor_always_has_a_department(admin_client, factory):
    responses = [
        post_user(admin_client, role="supervisor"),
        patch_user(admin_client, factory.create_user(), role="supervisor"),
        patch_user(admin_client, factory.create_user(role=Role.SUPERVISOR), departmentId=None),
    ]

    for response in responses:
        assert_error(response, 422, "invalid_input", "departmentId")


def test_null_clears_role_and_department_but_no_other_field(admin_client, factory):
    user = factory.create_user(role=Role.SUPERVISOR, display_name="Ines")

    result = read_json(
        patch_user(admin_client, user, role=None, departmentId=None, displayName=None)
    )

    assert (result["role"], result["departmentId"], result["displayName"]) == (None, None, "Ines")


def test_absent_fields_keep_their_values(admin_client, factory):
    user = factory.create_user(role=Role.SUPERVISOR)

    result = read_json(patch_user(admin_client, user, displayName="Ines"))

    assert (result["role"], result["departmentId"]) == ("supervisor", str(user.department_id))


def test_deactivation_revokes_sessions_for_good(admin_client, factory, create_client):
    user = factory.create_user()
    user_client = create_client(user)

    read_json(patch_user(admin_client, user, active=False))
    assert_error(user_client.get("/auth/me"), 403, "no_access")

    read_json(patch_user(admin_client, user, active=True))
    assert_error(user_client.get("/auth/me"), 401, "unauthenticated")


def test_admin_signs_a_user_out_on_all_devices(admin_client, factory, create_client):
    user = factory.create_user()
    user_clients = [create_client(user), create_client(user)]

    assert admin_client.delete(f"/users/{user.id}/sessions").status_code == 204

    assert [client.get("/auth/me").status_code for client in user_clients] == [401, 401]
    assert admin_client.get("/auth/me").status_code == 200


@pytest.mark.parametrize("change", REMOVALS_OF_ADMIN_ROLE)
def test_last_active_admin_is_protected(factory, create_client, change):
    admin = factory.create_user(role=Role.ADMIN)
    factory.create_user(role=Role.ADMIN, active=False)

    assert_error(patch_user(create_client(admin), admin, **change), 409, "last_admin")


@pytest.mark.parametrize("change", REMOVALS_OF_ADMIN_ROLE)
def test_concurrent_removals_leave_one_admin(factory, create_client, database, engine, change):
    admins = [factory.create_user(role=Role.ADMIN) for _ in range(2)]
    clients = [create_client(admin) for admin in admins]
    # Holding the lock lets both requests pass authorization before either makes its change.
    database.execute(select(func.pg_advisory_xact_lock(STAFF_LOCK_ID)))

    with ThreadPoolExecutor() as executor:
        requests = [
            executor.submit(patch_user, client, other_admin, **change)
            for client, other_admin in zip(clients, reversed(admins), strict=True)
        ]
        wait_for_blocked_queries(engine, 2)
        database.commit()

    assert sorted(request.result().status_code for request in requests) == [200, 409]
