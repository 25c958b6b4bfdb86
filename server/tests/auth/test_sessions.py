from dataclasses import replace
from datetime import timedelta

import pytest
from pydantic import SecretStr
from sqlalchemy import Engine, event

from seamline.auth.tokens import Audience, decode_token, encode_token
from seamline.clock import get_current_time
from seamline.enums import Role
from tests.assertions import assert_error, read_json


def get_profile(client, token):
    return client.get("/auth/me", headers={"Authorization": f"Bearer {token}"})


@pytest.fixture
def claims(factory, settings):
    token = factory.create_token(factory.create_user())
    return decode_token(token, Audience.MANAGER, settings.jwt_secret)


def test_token_lasts_thirty_days(client, factory, settings, request_code):
    email = factory.create_user().email
    body = {"email": email, "code": request_code(email)}

    token = read_json(client.post("/auth/verify", json=body))["token"]

    expires_at = decode_token(token, Audience.MANAGER, settings.jwt_secret).expires_at
    assert round((expires_at - get_current_time()) / timedelta(hours=1)) == 30 * 24


@pytest.mark.parametrize("header", [b"", b"Bearer", b"Bearer a.b.c", b"Basic YQ==", b"Bearer \xe9"])
def test_malformed_authorization_header_is_refused(client, header):
    assert_error(client.get("/auth/me", headers={"Authorization": header}), 401, "unauthenticated")


def test_expired_token_is_refused(client, settings, claims):
    expired_claims = replace(claims, expires_at=get_current_time() - timedelta(seconds=1))
    token = encode_token(expired_claims, Audience.MANAGER, settings.jwt_secret)

    assert_error(get_profile(client, token), 401, "unauthenticated")


def test_token_that_was_accepted_is_refused_once_it_expires(client, settings, claims, monkeypatch):
    token = encode_token(claims, Audience.MANAGER, settings.jwt_secret)
    read_json(get_profile(client, token))

    monkeypatch.setattr("seamline.auth.tokens.get_current_time", lambda: claims.expires_at)

    assert_error(get_profile(client, token), 401, "unauthenticated")


def test_token_signed_with_another_secret_is_refused(client, claims):
    token = encode_token(claims, Audience.MANAGER, SecretStr("0123456789abcdef" * 4))

    assert_error(get_profile(client, token), 401, "unauthenticated")


def test_token_for_the_worker_audience_is_refused(client, settings, claims):
    token = encode_token(claims, Audience.WORKER, settings.jwt_secret)

    assert_error(get_profile(client, token), 401, "unauthenticated")


def test_sign_out_revokes_only_its_own_session(factory, create_client):
    user = factory.create_user()
    first_client, second_client = create_client(user), create_client(user)

    assert first_client.post("/auth/sign-out").status_code == 204

    assert_error(first_client.get("/auth/me"), 401, "unauthenticated")
    assert second_client.get("/auth/me").status_code == 200


def test_each_request_uses_the_current_role(factory, create_client):
    user = factory.create_user(role=Role.ADMIN)
    user_client = create_client(user)
    assert user_client.get("/users").status_code == 200

    user.role = Role.MANAGER
    factory.save(user)

    assert_error(user_client.get("/users"), 403, "forbidden")


def test_authentication_takes_one_query(manager_client):
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        read_json(manager_client.get("/auth/me"))
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)

    assert len(statements) == 1
