from uuid import uuid4

import pytest

from tests.assertions import assert_error

pytestmark = pytest.mark.parametrize("path", ["/reports/approvals", "/reports/pending"])

LEAP_YEAR = {"startDate": "2024-01-01", "endDate": "2024-12-31"}


def test_manager_and_admin_may_read_366_days(manager_client, admin_client, path):
    assert manager_client.get(path, params=LEAP_YEAR).status_code == 200
    assert admin_client.get(path, params=LEAP_YEAR).status_code == 200


def test_supervisor_is_forbidden(supervisor_client, path):
    assert_error(supervisor_client.get(path, params=LEAP_YEAR), 403, "forbidden")


def test_worker_token_is_refused(create_client, factory, path):
    worker_client = create_client(factory.create_employee())

    assert_error(worker_client.get(path, params=LEAP_YEAR), 401, "unauthenticated")


def test_range_of_367_days_is_refused_with_the_limit(manager_client, path):
    response = manager_client.get(path, params=LEAP_YEAR | {"endDate": "2025-01-01"})

    assert_error(response, 422, "invalid_input", "endDate")
    assert "366" in response.json()["message"]


@pytest.mark.parametrize(
    ("field", "value"),
    [("endDate", "2023-12-31"), ("endDate", "9999-12-31"), ("startDate", "2024-02-30")],
)
def test_invalid_date_is_refused(manager_client, path, field, value):
    response = manager_client.get(path, params=LEAP_YEAR | {field: value})

    assert_error(response, 422, "invalid_input", field)


def test_unknown_department_is_not_found(manager_client, path):
    response = manager_client.get(path, params=LEAP_YEAR | {"departmentId": uuid4()})

    assert_error(response, 404, "not_found", "departmentId")
