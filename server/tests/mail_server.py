import asyncio
import re
from concurrent.futures import Future
from contextlib import contextmanager
from email import message_from_bytes, policy
from queue import Queue
from threading import Thread

from aiosmtpd.smtp import SMTP

RECEIVE_TIMEOUT_SECONDS = 20


class Mailbox:
    """An aiosmtpd handler. With `is_refusing`, it rejects each message and quotes its code."""

    def __init__(self):
        self.port = None
        self.is_refusing = False
        self.messages = Queue()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        message = message_from_bytes(envelope.content, policy=policy.default)
        self.messages.put(message)
        return f"554 Refused {read_code(message)}" if self.is_refusing else "250 OK"

    def receive_message(self):
        return self.messages.get(timeout=RECEIVE_TIMEOUT_SECONDS)


def read_code(message):
    return re.search(r"\b\d{6}\b", message.get_content())[0]


@contextmanager
def run_mail_server(implicit_tls_context=None, **smtp_options):
    """Serve SMTP on a free loopback port in a thread, and yield its mailbox."""
    mailbox = Mailbox()
    started = Future()
    stop_requested = Future()

    async def serve_smtp():
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(mailbox, hostname="localhost", **smtp_options),
            host="127.0.0.1",
            port=0,
            ssl=implicit_tls_context,
        )
        started.set_result(server.sockets[0].getsockname()[1])
        await asyncio.wrap_future(stop_requested)
        server.close()

    thread = Thread(target=asyncio.run, args=(serve_smtp(),), daemon=True)
    thread.start()
    mailbox.port = started.result(RECEIVE_TIMEOUT_SECONDS)
    try:
        yield mailbox
    finally:
        stop_requested.set_result(None)
        thread.join()
