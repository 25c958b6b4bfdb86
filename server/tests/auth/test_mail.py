import logging
import ssl
import subprocess

import pytest
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from tests.assertions import read_json
from tests.concurrency import wait_until
from tests.mail_server import read_code, run_mail_server


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A self-signed certificate for 127.0.0.1, with its private key in key.pem beside it."""
    directory = tmp_path_factory.mktemp("tls")
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost "
        "-addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out certificate.pem"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)
    return directory / "certificate.pem"


@pytest.fixture
def tls_context(certificate_path):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path, certificate_path.with_name("key.pem"))
    return context


@pytest.fixture
def post_code_request(client, factory, settings, monkeypatch):
    """Return a function that overrides settings, then requests a code for a new user."""

    def post_request(**overrides):
        for name, value in overrides.items():
            monkeypatch.setattr(settings, name, value)
        email = factory.create_user().email
        assert client.post("/auth/code", json={"email": email}).status_code == 202
        return email

    return post_request


def wait_for_mail_error(caplog):
    wait_until(lambda: any(record.name == "seamline.auth.mail" for record in caplog.records))


def test_message_has_the_headers_that_mail_servers_require(mailbox, post_code_request):
    email = post_code_request()

    message = mailbox.receive_message()

    assert (message["From"], message["To"]) == ("seamline@example.com", email)
    assert message["Date"].datetime.tzinfo is not None
    assert message["Message-ID"].endswith("@example.com>")


def test_starttls_signs_in_to_the_mail_server(
    post_code_request, tls_context, certificate_path, monkeypatch
):
    def check_credentials(server, session, envelope, mechanism, credentials):
        return AuthResult(success=tuple(credentials) == (b"seamline", b"smtp-password"))

    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    with run_mail_server(
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=check_credentials,
    ) as mailbox:
        email = post_code_request(
            smtp_port=mailbox.port,
            smtp_security="starttls",
            smtp_username="seamline",
            smtp_password=SecretStr("smtp-password"),
        )

        assert mailbox.receive_message()["To"] == email


def test_implicit_tls_delivers(post_code_request, tls_context, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    with run_mail_server(implicit_tls_context=tls_context) as mailbox:
        email = post_code_request(smtp_port=mailbox.port, smtp_security="tls")

        assert mailbox.receive_message()["To"] == email


def test_starttls_never_falls_back_to_plain_text(mailbox, post_code_request, caplog):
    post_code_request(smtp_security="starttls")

    wait_for_mail_error(caplog)
    assert mailbox.messages.empty()


def test_untrusted_certificate_receives_no_mail(post_code_request, tls_context, caplog):
    with run_mail_server(tls_context=tls_context) as mailbox:
        post_code_request(smtp_port=mailbox.port, smtp_security="starttls")

        wait_for_mail_error(caplog)
        assert mailbox.messages.empty()


def test_smtp_outage_is_logged_and_the_server_keeps_serving(client, post_code_request, caplog):
    with run_mail_server() as stopped_mailbox:
        pass

    post_code_request(smtp_port=stopped_mailbox.port)

    wait_for_mail_error(caplog)
    assert client.get("/health").status_code == 200


def test_logs_hold_no_code_or_token(client, mailbox, post_code_request, caplog):
    for logger_name in ("seamline", "uvicorn", "sqlalchemy.engine"):
        caplog.set_level(logging.INFO, logger_name)
    mailbox.is_refusing = True

    email = post_code_request()
    code = read_code(mailbox.receive_message())
    wait_for_mail_error(caplog)
    token = read_json(client.post("/auth/verify", json={"email": email, "code": code}))["token"]
    read_json(client.get("/auth/me", headers={"Authorization": f"Bearer {token}"}))

    assert code not in caplog.text
    assert token not in caplog.text
