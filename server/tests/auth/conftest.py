import pytest

from tests.mail_server import read_code, run_mail_server


@pytest.fixture
def mailbox(settings, monkeypatch):
    with run_mail_server() as mailbox:
        monkeypatch.setattr(settings, "smtp_port", mailbox.port)
        yield mailbox


@pytest.fixture
def request_code(client, mailbox):
    """Return a function that requests a code for an address and reads it from the e-mail."""

    def request(email):
        assert client.post("/auth/code", json={"email": email}).status_code == 202
        return read_code(mailbox.receive_message())

    return request
