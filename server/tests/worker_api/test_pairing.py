from collections import Counter
from datetime import datetime, timedelta

import pytest
from sqlalchemy import update

from seamline.clock import get_current_time
from seamline.worker_api.models import PairingCode
from tests.assertions import assert_error, read_json
from tests.concurrency import run_concurrently


def issue_code(admin_client, employee):
    return read_json(admin_client.post(f"/employees/{employee.id}/pairing-code"))["code"]


def redeem_code(client, code):
    return client.post("/worker/pair", json={"code": code})


def register_push_token(worker_client, token):
    assert worker_client.post("/worker/push-token", json={"token": token}).status_code == 204


def test_pairing_code_is_exchanged_for_a_worker_token(client, admin_client, employee):
    result = read_json(redeem_code(client, issue_code(admin_client, employee)))

    profile = client.get("/worker/me", headers={"Authorization": f"Bearer {result['token']}"})
    assert read_json(profile) == result["employee"]
    assert result["employee"]["id"] == str(employee.id)
    assert read_json(admin_client.get("/staff"))["employees"][0]["isPaired"] is True


def test_code_may_be_typed_in_any_case_with_look_alike_letters(client, admin_client, employee):
    code = issue_code(admin_client, employee)

    typed_code = code.lower().translate(str.maketrans("-01", " Ol"))

    assert redeem_code(client, typed_code).status_code == 200


def test_code_works_once_under_concurrency(client, admin_client, employee):
    code = issue_code(admin_client, employee)

    responses = run_concurrently(*[lambda: redeem_code(client, code)] * 10)

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 9}


def test_code_lasts_24_hours(client, admin_client, database, employee):
    pairing_code = read_json(admin_client.post(f"/employees/{employee.id}/pairing-code"))
    lifetime = datetime.fromisoformat(pairing_code["expiresAt"]) - get_current_time()
    database.execute(update(PairingCode).values(expires_at=PairingCode.expires_at - timedelta(1)))
    database.commit()

    assert round(lifetime / timedelta(hours=1)) == 24
    assert_error(redeem_code(client, pairing_code["code"]), 400, "invalid_code")


def test_new_code_replaces_the_unused_one(client, admin_client, employee):
    first_code = issue_code(admin_client, employee)
    second_code = issue_code(admin_client, employee)

    assert_error(redeem_code(client, first_code), 400, "invalid_code")
    assert redeem_code(client, second_code).status_code == 200


def test_inactive_employee_gets_no_code(admin_client, factory):
    employee = factory.create_employee(active=False)

    response = admin_client.post(f"/employees/{employee.id}/pairing-code")

    assert_error(response, 409, "employee_inactive")


@pytest.mark.parametrize("is_deactivation", [False, True])
def test_revocation_ends_token_code_and_push_tokens(
    client, admin_client, worker_client, database, employee, is_deactivation
):
    code = issue_code(admin_client, employee)
    register_push_token(worker_client, "device")
    path = f"/employees/{employee.id}"

    if is_deactivation:
        read_json(admin_client.patch(path, json={"baseVersion": 1, "active": False}))
        read_json(admin_client.patch(path, json={"baseVersion": 2, "active": True}))
    else:
        assert admin_client.delete(f"{path}/pairing").status_code == 204

    assert_error(worker_client.get("/worker/jobs"), 401, "unauthenticated")
    assert_error(redeem_code(client, code), 400, "invalid_code")
    database.refresh(employee)
    assert employee.push_tokens == []


def test_employee_keeps_the_ten_newest_distinct_push_tokens(worker_client, database, employee):
    for index in [*range(11), 5]:
        register_push_token(worker_client, f"token-{index}")

    database.refresh(employee)
    assert employee.push_tokens == [f"token-{index}" for index in (1, 2, 3, 4, 6, 7, 8, 9, 10, 5)]


def test_push_token_leaves_its_previous_owner(worker_client, database, factory):
    previous_owner = factory.create_employee(push_tokens=["shared", "personal"])

    register_push_token(worker_client, "shared")

    database.refresh(previous_owner)
    assert previous_owner.push_tokens == ["personal"]
