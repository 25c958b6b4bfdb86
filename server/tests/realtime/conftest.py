from contextlib import ExitStack

import pytest

from seamline.staff.models import Employee
from tests.sockets import open_subscription


@pytest.fixture
def subscribe(server_url, factory):
    """Return a function that opens a ready socket for a user or an employee."""
    with ExitStack() as stack:

        def open_actor_socket(actor, **options):
            path = "/worker/ws" if isinstance(actor, Employee) else "/ws"
            token = factory.create_token(actor)
            return stack.enter_context(open_subscription(server_url, token, path, **options))

        yield open_actor_socket
