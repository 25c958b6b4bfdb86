"""Schemathesis sends generated requests to every operation of the OpenAPI document.

For a longer run: FUZZ_EXAMPLE_COUNT=200 FUZZ_SEED=2 pytest tests/test_openapi_conformance.py
"""

import os

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import (
    content_type_conformance,
    not_a_server_error,
    response_schema_conformance,
    status_code_conformance,
)

from seamline.enums import Role
from seamline.main import build_openapi_schema
from seamline.schemas import MAX_DATE, MIN_DATE
from tests.fuzzing_records import FuzzingRecords

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

# JSON Schema cannot state the accepted range of dates, and few arbitrary dates are inside it.
schemathesis.openapi.format("date", strategies.dates(MIN_DATE, MAX_DATE).map(str))

SCHEMA = schemathesis.openapi.from_dict(build_openapi_schema())
OPERATIONS = {
    result.ok().definition.raw["operationId"]: result.ok() for result in SCHEMA.get_all_operations()
}
OPERATIONS_WITH_INPUT = [
    operation_id
    for operation_id, operation in OPERATIONS.items()
    if {"parameters", "requestBody"} & operation.definition.raw.keys()
]


@pytest.fixture
def fuzz_operation(server_url, factory, admin_client):
    """Return a function that checks one operation's responses and returns their status codes."""
    status_codes = set()

    def check_case(operation_id, case, uses_real_records):
        records = FuzzingRecords(factory, admin_client, operation_id)
        if uses_real_records:
            for values in (case.path_parameters, case.query, case.body):
                if isinstance(values, dict):
                    records.replace_references(values)
        is_worker_route = case.path.startswith("/worker/")
        actor = records.employee if is_worker_route else factory.create_user(role=Role.ADMIN)
        headers = {"Authorization": f"Bearer {factory.create_token(actor)}"}
        response = case.call_and_validate(server_url, session, headers, checks=CHECKS)
        status_codes.add(response.status_code)

    def fuzz(operation_id, mode):
        @seed(SEED)
        @settings(
            max_examples=EXAMPLE_COUNT,
            deadline=None,
            database=None,
            # Requests change the database, so a failure cannot be replayed for shrinking.
            phases=[Phase.generate],
            suppress_health_check=list(HealthCheck),
        )
        @given(
            OPERATIONS[operation_id].as_strategy(mode),
            strategies.sampled_from([True, True, True, False]),
        )
        def run_example(case, uses_real_records):
            check_case(operation_id, case, uses_real_records)

        run_example()
        return status_codes

    with requests.Session() as session:
        session.trust_env = False
        yield fuzz


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_valid_requests_get_documented_responses(fuzz_operation, operation_id):
    status_codes = fuzz_operation(operation_id, GenerationMode.POSITIVE)

    assert min(status_codes) < 300, "No request succeeded: extend FuzzingRecords"


@pytest.mark.parametrize("operation_id", OPERATIONS_WITH_INPUT)
def test_invalid_requests_get_documented_responses(fuzz_operation, operation_id):
    status_codes = fuzz_operation(operation_id, GenerationMode.NEGATIVE)

    assert status_codes != {401}, "No request was authenticated"
