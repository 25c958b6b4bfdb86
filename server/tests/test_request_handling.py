import json
from concurrent.futures import ThreadPoolExecutor

import pytest
from hypothesis import HealthCheck, given, strategies
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text

from seamline.body_limit import MEGABYTE
from seamline.main import create_app
from tests.api_client import ApiClient
from tests.assertions import assert_error, read_json
from tests.concurrency import wait_for_blocked_queries
from tests.job_requests import get_detail, write_job
from tests.live_server import run_server
from tests.product_requests import CHEST_TARGET, create_products, search_ids, update_product

JSON_HEADERS = {"Content-Type": "application/json"}
NEW_ORDER = {"orderNumber": "N-1", "customerRef": "", "dueDate": "2040-06-01"}


def post_order_content(client, content):
    return client.post("/orders", content=content, headers=JSON_HEADERS)


def test_health_needs_no_token(client):
    assert read_json(client.get("/health")) == {"status": "ok"}


def test_unknown_route_and_method_have_error_bodies(client):
    assert_error(client.get("/nowhere"), 404, "not_found")
    assert_error(client.put("/health"), 405, "method_not_allowed")


def test_body_of_exactly_1_mb_is_accepted(manager_client):
    content = json.dumps(NEW_ORDER).ljust(MEGABYTE)

    assert post_order_content(manager_client, content).status_code == 201


@pytest.mark.parametrize("is_chunked", [False, True])
def test_body_over_1_mb_is_refused(manager_client, is_chunked):
    chunks = [b" " * (MEGABYTE // 2)] * 2 + [b" "]

    response = post_order_content(manager_client, iter(chunks) if is_chunked else b"".join(chunks))

    assert_error(response, 413, "payload_too_large")
    assert "1 MB" in response.json()["message"]


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b"null", b"\xff\xfe\x00", b"[" * 100_000, b"9" * 10_000, b'{"\\ud800": 1}'],
    ids=range(8),
)
def test_malformed_body_is_invalid_input(manager_client, content):
    assert_error(post_order_content(manager_client, content), 422, "invalid_input")


@pytest.mark.parametrize("value", ["a\0b", "a\ud800b"], ids=["NUL", "lone surrogate"])
@pytest.mark.parametrize("field", ["garmentType", "instructions", "priority", "dueDate", "orderId"])
def test_text_that_cannot_be_stored_is_refused(factory, manager_client, field, value):
    response = manager_client.patch(
        "/product",
        params={"id": factory.create_product().id},
        content=json.dumps({"baseVersion": 1, field: value}),
        headers=JSON_HEADERS,
    )

    assert_error(response, 422, "invalid_input", field)


@pytest.mark.parametrize(
    "path",
    [
        "/products?query=",
        "/orders?query=",
        "/product?id=",
        "/target-template?garmentType=",
        "/photos/",
    ],
)
def test_nul_in_a_url_is_refused(manager_client, path):
    assert_error(manager_client.get(f"{path}a%00b"), 422, "invalid_input")


@pytest.mark.parametrize("value", [float("nan"), float("inf"), 10**400], ids=["NaN", "inf", "huge"])
def test_number_that_is_not_finite_is_refused(factory, manager_client, value):
    response = manager_client.patch(
        "/product",
        params={"id": factory.create_product().id},
        content=json.dumps({"baseVersion": 1, "targets": [CHEST_TARGET | {"value": value}]}),
        headers=JSON_HEADERS,
    )

    assert_error(response, 422, "invalid_input", "targets.0.value")


@pytest.mark.parametrize("base_version", [0, 2**31, "1", True, None])
def test_base_version_must_be_a_positive_integer(factory, manager_client, base_version):
    response = update_product(manager_client, factory.create_product().id, baseVersion=base_version)

    assert_error(response, 422, "invalid_input", "baseVersion")


@hypothesis_settings(
    max_examples=50,
    deadline=None,
    derandomize=True,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(typed_id=strategies.text(strategies.characters(exclude_categories=["Cs", "Cn", "Co"])))
def test_any_text_is_refused_as_a_product_id_or_can_be_found(factory, manager_client, typed_id):
    response = create_products(manager_client, factory, [typed_id])

    assert response.status_code in (201, 409, 422)
    if response.is_success:
        [row] = response.json()["rows"]
        assert get_detail(manager_client, row["id"])["row"] == row
        assert row["id"] in search_ids(manager_client, query=row["id"])


def test_large_response_is_compressed(factory, manager_client):
    create_products(manager_client, factory, [f"U-{number}" for number in range(50)])

    assert manager_client.get("/working-set").headers["Content-Encoding"] == "gzip"


def test_failed_commit_is_not_reported_as_a_success(factory, database, manager_client):
    job = factory.create_job()
    database.execute(
        text(
            "CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql AS "
            "$$BEGIN RAISE disk_full; END$$;"
            "CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON status_events "
            "INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail_commit()"
        )
    )
    database.commit()
    try:
        response = write_job(manager_client, job, "pause")
    finally:
        database.execute(text("DROP FUNCTION fail_commit CASCADE"))
        database.commit()

    assert_error(response, 503, "unavailable")
    assert get_detail(manager_client, job.product_id)["row"]["job"]["version"] == 1


def test_request_that_gets_no_connection_in_time_is_unavailable(settings, engine, monkeypatch):
    monkeypatch.setattr("seamline.database.POOL_SIZE", 1)
    monkeypatch.setattr("seamline.database.POOL_TIMEOUT_SECONDS", 1)
    with (
        run_server(create_app(settings)) as url,
        ApiClient(url) as client,
        ThreadPoolExecutor() as executor,
        engine.connect() as connection,
    ):
        connection.execute(text("LOCK TABLE sign_in_codes"))
        executor.submit(client.post, "/auth/verify", json={"email": "a@b.org", "code": "123456"})
        wait_for_blocked_queries(engine)

        assert_error(client.get("/health"), 503, "unavailable")
