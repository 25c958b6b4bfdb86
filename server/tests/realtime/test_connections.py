from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import text
from websockets.exceptions import ConnectionClosed

from seamline.auth.tokens import Audience, decode_token, encode_token
from seamline.clock import get_current_time
from seamline.enums import Role
from seamline.main import create_app
from seamline.realtime import client as client_module
from seamline.realtime import hub, manager_feed, router
from seamline.realtime.publisher import publish_product_changes
from tests.api_client import ApiClient
from tests.assertions import read_json
from tests.concurrency import wait_until
from tests.live_server import run_server
from tests.sockets import (
    connect_socket,
    open_socket,
    open_subscription,
    receive_close_code,
    receive_frame,
    receive_message,
)
from tests.transactions import run_in_transaction


@pytest.mark.parametrize("path", ["/ws", "/worker/ws"])
@pytest.mark.parametrize(
    "frame",
    ["", "[]", b"\xff", '{"type":"authenticate"}', '{"type":"authenticate","token":"a.b.c"}'],
)
def test_invalid_first_message_is_unauthenticated(server_url, path, frame):
    with connect_socket(server_url, path) as socket:
        socket.send(frame)

        assert receive_close_code(socket) == 4401


def test_silent_client_is_closed_without_being_signed_out(server_url, monkeypatch):
    monkeypatch.setattr(router, "HANDSHAKE_TIMEOUT_SECONDS", 0.01)

    with connect_socket(server_url) as socket:
        assert receive_close_code(socket) == 1012


@pytest.mark.parametrize("path", ["/ws", "/worker/ws"])
def test_token_of_the_other_audience_is_unauthenticated(server_url, factory, path):
    actor = factory.create_employee() if path == "/ws" else factory.create_user()

    with open_socket(server_url, factory.create_token(actor), path) as socket:
        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize("columns", [{"active": False}, {"role": None}])
def test_user_without_access_is_refused(server_url, factory, columns):
    with open_socket(server_url, factory.create_token(factory.create_user(**columns))) as socket:
        assert receive_close_code(socket) == 4403


def test_sign_out_closes_only_its_own_socket(
    server_url, factory, create_client, subscribe, admin_client
):
    user = factory.create_user()
    user_client = create_client(user)
    other_socket = subscribe(user)

    with open_subscription(server_url, user_client.token) as socket:
        user_client.post("/auth/sign-out")
        assert receive_close_code(socket) == 4401

    read_json(admin_client.post("/departments", json={"name": "Coats"}))
    assert receive_message(other_socket) == {"type": "staffChanged"}


def test_sign_out_on_all_devices_closes_every_socket(factory, subscribe, admin_client):
    user = factory.create_user()
    sockets = [subscribe(user), subscribe(user)]

    admin_client.delete(f"/users/{user.id}/sessions")

    assert [receive_close_code(socket) for socket in sockets] == [4401, 4401]


@pytest.mark.parametrize(
    ("change", "close_code"),
    [({"active": False}, 4403), ({"role": None}, 4403), ({"role": "manager"}, 1012)],
)
def test_access_change_closes_the_socket(factory, subscribe, admin_client, change, close_code):
    user = factory.create_user(role=Role.SUPERVISOR)
    socket = subscribe(user)

    read_json(admin_client.patch(f"/users/{user.id}", json={"baseVersion": 1, **change}))

    assert receive_close_code(socket) == close_code


def test_department_change_closes_the_socket(factory, subscribe, admin_client):
    user = factory.create_user(role=Role.SUPERVISOR)
    socket = subscribe(user)
    body = {"baseVersion": 1, "departmentId": factory.create_department().id}

    read_json(admin_client.patch(f"/users/{user.id}", json=body))

    assert receive_close_code(socket) == 1012


def test_revoked_pairing_closes_the_worker_socket(factory, subscribe, admin_client):
    employee = factory.create_employee()
    socket = subscribe(employee)

    admin_client.delete(f"/employees/{employee.id}/pairing")

    assert receive_close_code(socket) == 4401


def test_token_expiry_closes_the_socket(server_url, factory, settings):
    token = factory.create_token(factory.create_user())
    claims = decode_token(token, Audience.MANAGER, settings.jwt_secret)
    claims = replace(claims, expires_at=get_current_time() + timedelta(seconds=4))
    token = encode_token(claims, Audience.MANAGER, settings.jwt_secret)

    with open_subscription(server_url, token) as socket:
        assert receive_close_code(socket) == 4401


def test_idle_socket_gets_heartbeats(factory, settings, monkeypatch):
    monkeypatch.setattr(hub, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    token = factory.create_token(factory.create_user())

    with run_server(create_app(settings)) as url, open_socket(url, token) as socket:
        message_types = [receive_frame(socket)["type"] for _ in range(3)]

    assert message_types == ["ready", "heartbeat", "heartbeat"]


def test_disconnected_client_is_forgotten(app, factory, subscribe):
    socket = subscribe(factory.create_user())
    assert app.state.hub.manager_feed.clients

    socket.close()

    wait_until(lambda: not app.state.hub.manager_feed.clients)


def test_lost_listen_connection_closes_sockets_and_recovers(
    factory, subscribe, database, admin_client
):
    sockets = [subscribe(factory.create_user()), subscribe(factory.create_employee())]

    database.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND application_name = :name"
        ),
        {"name": hub.LISTENER_APPLICATION_NAME},
    )

    assert [receive_close_code(socket) for socket in sockets] == [1012, 1012]
    new_socket = subscribe(factory.create_user())
    read_json(admin_client.post("/departments", json={"name": "Coats"}))
    assert receive_message(new_socket) == {"type": "staffChanged"}


def test_first_request_after_a_database_restart_succeeds(settings, database):
    start_time = database.scalar(text("SELECT clock_timestamp()"))
    app = create_app(settings)
    with run_server(app) as server_url, ApiClient(server_url) as client:
        wait_until(app.state.hub.is_listening.is_set)
        read_json(client.get("/health"))

        database.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND backend_start > :start_time"
            ),
            {"start_time": start_time},
        )
        wait_until(lambda: not app.state.hub.is_listening.is_set())

        read_json(client.get("/health"))


def test_failed_delivery_makes_clients_catch_up(factory, subscribe, settings, monkeypatch):
    async def fail_to_load(session, product_ids):
        raise RuntimeError("Injected failure")

    monkeypatch.setattr(manager_feed, "load_product_rows", fail_to_load)
    socket = subscribe(factory.create_user())

    run_in_transaction(settings, publish_product_changes, ["P-1"])

    assert receive_close_code(socket) == 1012


def test_client_that_stops_reading_is_dropped_and_stalls_nobody(
    factory, subscribe, settings, monkeypatch
):
    # 40 messages of 1 MB exceed the kernel's socket buffers.
    message_count = 40
    product = factory.create_product(instructions="x" * 1_000_000)
    monkeypatch.setattr(client_module, "MAX_QUEUED_MESSAGES", 2)
    slow_socket = subscribe(factory.create_user(), compression=None, max_queue=1)
    fast_socket = subscribe(factory.create_user())

    for _ in range(message_count):
        run_in_transaction(settings, publish_product_changes, [product.id])
        assert receive_message(fast_socket)["rows"][0]["id"] == product.id

    with pytest.raises(ConnectionClosed):
        [receive_message(slow_socket) for _ in range(message_count)]
