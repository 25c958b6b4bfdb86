import socket
from contextlib import contextmanager
from threading import Thread

import uvicorn

from tests.concurrency import wait_until


@contextmanager
def run_server(app):
    """Serve `app` on a free loopback port in a thread, and yield its URL."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=5))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        thread = Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        try:
            wait_until(lambda: server.started or not thread.is_alive())
            assert server.started, "The server failed to start"
            yield url
        finally:
            server.should_exit = True
            thread.join()
