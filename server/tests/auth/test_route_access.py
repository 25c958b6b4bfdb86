"""Checks every route in the OpenAPI document, so that a new route cannot be left unprotected."""

import re
from uuid import uuid4

import pytest

from seamline.enums import Role
from seamline.main import build_openapi_schema
from tests.assertions import assert_error

PUBLIC_PATHS = {"/health", "/auth/code", "/auth/verify", "/worker/pair"}
ADMIN_PREFIXES = ("/departments", "/employees", "/teams", "/users")

ROUTES = [
    (method.upper(), path)
    for path, operations in build_openapi_schema()["paths"].items()
    for method in operations
    if path not in PUBLIC_PATHS
]
WORKER_ROUTES = [route for route in ROUTES if route[1].startswith("/worker/")]
MANAGER_ROUTES = [route for route in ROUTES if route not in WORKER_ROUTES]
ADMIN_ROUTES = [route for route in ROUTES if route[1].startswith(ADMIN_PREFIXES)]


def call_route(client, method, path):
    return client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))


@pytest.mark.parametrize(("method", "path"), ROUTES)
def test_route_needs_a_token(client, method, path):
    assert_error(call_route(client, method, path), 401, "unauthenticated")


@pytest.mark.parametrize(("method", "path"), MANAGER_ROUTES)
def test_worker_token_opens_no_manager_route(factory, create_client, method, path):
    worker_client = create_client(factory.create_employee())

    assert_error(call_route(worker_client, method, path), 401, "unauthenticated")


@pytest.mark.parametrize(("method", "path"), WORKER_ROUTES)
def test_manager_token_opens_no_worker_route(admin_client, method, path):
    assert_error(call_route(admin_client, method, path), 401, "unauthenticated")


@pytest.mark.parametrize("columns", [{"role": Role.ADMIN, "active": False}, {"role": None}])
def test_user_without_access_can_only_sign_out(factory, create_client, columns):
    user_client = create_client(factory.create_user(**columns))

    allowed_paths = [
        path
        for method, path in MANAGER_ROUTES
        if "no_access" not in call_route(user_client, method, path).text
    ]

    assert allowed_paths == ["/auth/sign-out"]


@pytest.mark.parametrize("role", [Role.SUPERVISOR, Role.MANAGER])
@pytest.mark.parametrize(("method", "path"), ADMIN_ROUTES)
def test_staff_administration_needs_the_admin_role(factory, create_client, role, method, path):
    user_client = create_client(factory.create_user(role=role))

    assert_error(call_route(user_client, method, path), 403, "forbidden")
