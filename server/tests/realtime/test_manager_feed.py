from unittest.mock import Mock

import pytest

from seamline.enums import Role
from seamline.main import create_app
from seamline.notifications.completions import notify_completions
from seamline.realtime import manager_feed
from seamline.realtime.publisher import publish_product_changes, publish_staff_change
from tests.assertions import read_json
from tests.live_server import run_server
from tests.sockets import open_subscription, receive_message
from tests.submissions import post_form
from tests.transactions import run_in_transaction


@pytest.fixture
def outsider(factory):
    return factory.create_user(role=Role.SUPERVISOR, department_id=factory.create_department().id)


@pytest.fixture
def assert_no_message(settings):
    """Messages arrive in order, so a marker that arrives next proves that nothing preceded it."""

    def assert_marker_is_next(socket):
        run_in_transaction(settings, publish_staff_change)
        assert receive_message(socket) == {"type": "staffChanged"}

    return assert_marker_is_next


def pause_job(client, job):
    return read_json(client.post(f"/jobs/{job.id}/pause", json={"baseVersion": 1}))["row"]


def test_job_write_reaches_only_the_scopes_that_cover_it(
    factory, subscribe, manager_client, outsider, assert_no_message
):
    sockets = [subscribe(factory.create_user(role=role)) for role in Role]
    outsider_socket = subscribe(outsider)

    row = pause_job(manager_client, factory.create_job())

    for socket in sockets:
        assert receive_message(socket) == {"type": "rows", "rows": [row], "removedIds": []}
    assert_no_message(outsider_socket)


def test_write_reaches_the_clients_of_another_api_instance(factory, settings, manager_client):
    with (
        run_server(create_app(settings)) as other_url,
        open_subscription(other_url, manager_client.token) as socket,
    ):
        row = pause_job(manager_client, factory.create_job())

        assert receive_message(socket)["rows"] == [row]


def test_deletion_is_announced_only_to_scopes_that_held_the_product(
    factory, subscribe, manager_client, outsider, assert_no_message
):
    product = factory.create_product()
    sockets = [subscribe(factory.create_user(role=role)) for role in Role]
    outsider_socket = subscribe(outsider)

    manager_client.delete("/product", params={"id": product.id, "baseVersion": 1})

    for socket in sockets:
        assert receive_message(socket) == {"type": "rows", "rows": [], "removedIds": [product.id]}
    assert_no_message(outsider_socket)


def test_department_change_moves_the_row_between_scopes(
    factory, subscribe, manager_client, outsider
):
    product = factory.create_product()
    old_socket = subscribe(factory.create_user(role=Role.SUPERVISOR))
    sockets = [subscribe(outsider), subscribe(factory.create_user())]
    body = {"baseVersion": 1, "departmentId": outsider.department_id}

    row = read_json(manager_client.patch("/product", params={"id": product.id}, json=body))

    assert receive_message(old_socket) == {"type": "rows", "rows": [], "removedIds": [product.id]}
    for socket in sockets:
        assert receive_message(socket) == {"type": "rows", "rows": [row], "removedIds": []}


def test_thousand_longest_ids_fit_the_notify_payload_limit(factory, subscribe, manager_client):
    socket = subscribe(factory.create_user())
    product_ids = {"🧵" * 61 + f"{index:03}" for index in range(1000)}
    body = {
        "ids": sorted(product_ids),
        "orderId": factory.order.id,
        "garmentType": "Shirt",
        "instructions": "",
        "priority": "normal",
        "dueDate": factory.today,
        "departmentId": factory.department.id,
    }

    read_json(manager_client.post("/products", json=body))

    received_ids = []
    while len(received_ids) < len(product_ids):
        received_ids += [row["id"] for row in receive_message(socket)["rows"]]
    assert set(received_ids) == product_ids


def test_rolled_back_change_is_not_announced(factory, subscribe, settings, assert_no_message):
    async def publish_and_roll_back(session):
        await publish_product_changes(session, ["P-1"])
        await session.rollback()

    socket = subscribe(factory.create_user())

    run_in_transaction(settings, publish_and_roll_back)

    assert_no_message(socket)


def test_rows_are_loaded_once_and_serialized_once_per_scope(
    factory, subscribe, manager_client, monkeypatch
):
    sockets = [subscribe(factory.create_user(role=role)) for role in Role for _ in range(3)]
    load_rows = Mock(wraps=manager_feed.load_product_rows)
    build_message = Mock(wraps=manager_feed.RowsMessage)
    monkeypatch.setattr(manager_feed, "load_product_rows", load_rows)
    monkeypatch.setattr(manager_feed, "RowsMessage", build_message)

    pause_job(manager_client, factory.create_job())

    assert {receive_message(socket)["type"] for socket in sockets} == {"rows"}
    assert (load_rows.call_count, build_message.call_count) == (1, 2)


def test_notification_reaches_only_its_recipient(
    factory, subscribe, settings, create_client, outsider, assert_no_message
):
    employee, user = factory.create_employee(), factory.create_user()
    # A second recipient, whose notification must not reach `user`.
    factory.create_user()
    socket, outsider_socket = subscribe(user), subscribe(outsider)
    read_json(post_form(create_client(employee), factory.create_job(assignee=employee)))
    assert receive_message(socket)["type"] == "rows"

    run_in_transaction(settings, notify_completions)

    [notification] = read_json(create_client(user).get("/notifications"))
    assert receive_message(socket) == {"type": "notification", "notification": notification}
    assert_no_message(socket)
    assert receive_message(outsider_socket) == {"type": "staffChanged"}
