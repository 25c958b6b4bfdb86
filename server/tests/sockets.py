import json
from contextlib import contextmanager

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

RECEIVE_TIMEOUT_SECONDS = 30


def connect_socket(server_url, path="/ws", **options):
    url = server_url.replace("http", "ws", 1) + path
    return connect(url, proxy=None, max_size=None, **options)


@contextmanager
def open_socket(server_url, token, path="/ws", **options):
    with connect_socket(server_url, path, **options) as socket:
        socket.send(json.dumps({"type": "authenticate", "token": token}))
        yield socket


@contextmanager
def open_subscription(server_url, token, path="/ws", **options):
    with open_socket(server_url, token, path, **options) as socket:
        assert receive_message(socket) == {"type": "ready"}
        yield socket


def receive_frame(socket):
    return json.loads(socket.recv(RECEIVE_TIMEOUT_SECONDS))


def receive_message(socket):
    """Return the next message other than a heartbeat."""
    for _ in range(3):
        message = receive_frame(socket)
        if message["type"] != "heartbeat":
            return message
    pytest.fail("The socket sent only heartbeats")


def receive_close_code(socket):
    """Discard messages until the server closes the socket."""
    try:
        while True:
            receive_message(socket)
    except ConnectionClosed as closure:
        return closure.rcvd and closure.rcvd.code
