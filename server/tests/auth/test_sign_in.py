from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from seamline.auth.models import SignInCode, UserSession
from seamline.enums import Role
from tests.assertions import assert_error, read_json
from tests.concurrency import run_concurrently


@pytest.fixture
def user(factory):
    return factory.create_user(email="ines@example.com")


def verify_code(client, email, code):
    return client.post("/auth/verify", json={"email": email, "code": code})


def create_wrong_code(code):
    return str((int(code) + 1) % 1_000_000).zfill(6)


def backdate_codes(database, **duration):
    database.execute(
        update(SignInCode).values(created_at=SignInCode.created_at - timedelta(**duration))
    )
    database.commit()


def fail_attempts(client, email, code, attempt_count):
    for _ in range(attempt_count):
        assert_error(verify_code(client, email, create_wrong_code(code)), 400, "invalid_code")


@pytest.mark.parametrize("role", list(Role))
def test_emailed_code_signs_each_role_in(client, factory, request_code, role):
    user = factory.create_user(role=role)

    result = read_json(verify_code(client, user.email, request_code(user.email)))

    assert result["user"]["role"] == role
    headers = {"Authorization": f"Bearer {result['token']}"}
    assert read_json(client.get("/auth/me", headers=headers)) == result["user"]


def test_address_matches_regardless_of_case_and_spaces(client, user, request_code):
    code = request_code("  Ines@Example.COM ")

    assert verify_code(client, "INES@example.com", code).status_code == 200


def test_address_may_hold_the_invisible_marks_of_a_paste(client, user, request_code):
    code = request_code("\u202aines@example.com\u202c\u200b")

    assert verify_code(client, user.email, code).status_code == 200


def test_code_reaches_an_international_domain_without_smtputf8(client, factory, mailbox):
    user = factory.create_user(email="ines@müller.example")

    client.post("/auth/code", json={"email": user.email})

    assert mailbox.receive_message()["To"] == "ines@xn--mller-kva.example"


@pytest.mark.parametrize("digits", ["0123456789", "٠١٢٣٤٥٦٧٨٩"])
def test_code_may_hold_spaces_and_digits_of_any_script(client, user, request_code, digits):
    code = request_code(user.email).translate(str.maketrans("0123456789", digits))

    assert verify_code(client, user.email, f" {code[:3]} {code[3:]}\n").status_code == 200


@pytest.mark.parametrize(
    "email", ["", "ines", "a@b@c.com", "ines@example.com\r\nBcc: x@example.com", "a\x00@b.com"]
)
def test_malformed_address_is_refused(client, email):
    assert_error(client.post("/auth/code", json={"email": email}), 422, "invalid_input", "email")


def test_unknown_address_gets_the_same_response_and_no_email(client, user, mailbox):
    responses = [
        client.post("/auth/code", json={"email": email})
        for email in ("nobody@example.com", user.email)
    ]

    assert [(item.status_code, item.content) for item in responses] == [(202, b"")] * 2
    assert mailbox.receive_message()["To"] == user.email
    assert mailbox.messages.empty()


def test_unknown_address_and_wrong_code_get_the_same_error(client, user, request_code):
    wrong_code = create_wrong_code(request_code(user.email))

    known_response = verify_code(client, user.email, wrong_code)

    assert_error(known_response, 400, "invalid_code")
    assert verify_code(client, "nobody@example.com", wrong_code).json() == known_response.json()


@pytest.mark.parametrize("columns", [{"active": False}, {"role": None}])
def test_only_a_correct_code_reveals_missing_access(client, factory, request_code, columns):
    user = factory.create_user(**columns)
    code = request_code(user.email)

    fail_attempts(client, user.email, code, 1)
    assert_error(verify_code(client, user.email, code), 403, "no_access")


def test_code_works_once(client, user, request_code):
    code = request_code(user.email)
    read_json(verify_code(client, user.email, code))

    assert_error(verify_code(client, user.email, code), 400, "invalid_code")


@pytest.mark.parametrize(("age_minutes", "status_code"), [(9, 200), (10, 400)])
def test_code_lasts_ten_minutes(client, database, user, request_code, age_minutes, status_code):
    code = request_code(user.email)
    backdate_codes(database, minutes=age_minutes)

    assert verify_code(client, user.email, code).status_code == status_code


def test_new_code_supersedes_the_previous_one(client, user, request_code):
    first_code = request_code(user.email)
    second_code = request_code(user.email)

    assert_error(verify_code(client, user.email, first_code), 400, "invalid_code")
    assert verify_code(client, user.email, second_code).status_code == 200


def test_stored_hash_is_bound_to_its_address(client, database, factory, user, request_code):
    other_user = factory.create_user()
    code = request_code(user.email)
    stored_code = database.scalar(select(SignInCode))
    stored_code.email = other_user.email
    database.commit()

    assert stored_code.code_hash != code
    assert_error(verify_code(client, other_user.email, code), 400, "invalid_code")


def test_fifth_attempt_may_succeed(client, user, request_code):
    code = request_code(user.email)
    fail_attempts(client, user.email, code, 4)

    assert verify_code(client, user.email, code).status_code == 200


def test_sixth_attempt_is_refused_even_with_the_correct_code(client, user, request_code):
    code = request_code(user.email)
    fail_attempts(client, user.email, code, 5)

    assert_error(verify_code(client, user.email, code), 429, "rate_limited", "code")


def test_unknown_address_has_the_same_attempt_limit(client):
    client.post("/auth/code", json={"email": "nobody@example.com"})

    responses = [verify_code(client, "nobody@example.com", "1") for _ in range(6)]

    assert [response.status_code for response in responses] == [400] * 5 + [429]


@pytest.mark.parametrize("email", ["ines@example.com", "nobody@example.com"])
def test_address_gets_five_codes_an_hour(client, database, user, mailbox, email):
    def post_request():
        return client.post("/auth/code", json={"email": email}).status_code

    assert Counter(run_concurrently(*[post_request] * 8)) == {202: 5, 429: 3}
    assert client.post("/auth/code", json={"email": "other@example.com"}).status_code == 202
    backdate_codes(database, hours=1)
    assert post_request() == 202


def test_address_gets_twenty_failed_attempts_a_day(client, database, user, request_code):
    for _ in range(4):
        fail_attempts(client, user.email, request_code(user.email), 5)
    backdate_codes(database, hours=23)

    response = verify_code(client, user.email, request_code(user.email))

    assert_error(response, 429, "rate_limited", "email")
    backdate_codes(database, hours=2)
    assert verify_code(client, user.email, request_code(user.email)).status_code == 200


def test_fifty_concurrent_wrong_attempts_test_only_five(client, user, request_code):
    wrong_code = create_wrong_code(request_code(user.email))

    responses = run_concurrently(*[lambda: verify_code(client, user.email, wrong_code)] * 50)

    assert Counter(response.status_code for response in responses) == {400: 5, 429: 45}


def test_fifty_concurrent_correct_attempts_create_one_session(client, database, user, request_code):
    code = request_code(user.email)

    responses = run_concurrently(*[lambda: verify_code(client, user.email, code)] * 50)

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 49}
    assert database.scalar(select(func.count()).select_from(UserSession)) == 1
