"""Each pytest process runs the real application on its own port and its own database."""

import os
import secrets
from uuid import uuid4

import psycopg
import pytest
from sqlalchemy import text
from sqlalchemy.orm import Session

from seamline.config import Settings
from seamline.database import create_sync_engine, parse_database_url
from seamline.enums import Role
from seamline.main import create_app
from seamline.migrations import upgrade_database
from seamline.models import metadata
from tests.api_client import ApiClient
from tests.factories import Factory
from tests.live_server import run_server

pytest.register_assert_rewrite("tests.assertions")


@pytest.fixture(scope="session")
def database_url():
    """A new, migrated database on the server that DATABASE_URL names."""
    server_url = parse_database_url(os.environ.get("DATABASE_URL") or "postgresql://")
    name = f"seamline_test_{uuid4().hex}"

    def build_url(database):
        return server_url.set(drivername="postgresql", database=database).render_as_string(False)

    with psycopg.connect(build_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name}")
        try:
            connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
            upgrade_database(build_url(name))
            yield build_url(name)
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_sync_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    """The running server's settings. Change one for a test with `monkeypatch.setattr`."""
    return Settings(
        database_url=database_url,
        celery_broker_url="memory://",
        jwt_secret=secrets.token_hex(32),
        smtp_host="127.0.0.1",
        # No server can listen on port 0. Tests that read mail set their own server's port.
        smtp_port=0,
        smtp_username=None,
        smtp_password=None,
        smtp_security="none",
        smtp_sender="seamline@example.com",
        photo_directory=tmp_path_factory.mktemp("photos"),
        workshop_time_zone="Europe/Berlin",
        push_relay_url=None,
    )


@pytest.fixture(scope="session")
def app(settings):
    return create_app(settings)


@pytest.fixture(scope="session")
def server_url(app):
    with run_server(app) as url:
        yield url


@pytest.fixture
def database(engine):
    """A session on the test database, which is emptied after the test."""
    with Session(engine, expire_on_commit=False) as session:
        yield session
    with engine.begin() as connection:
        # Far faster than TRUNCATE on small tables.
        tables = reversed(metadata.sorted_tables)
        connection.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))


@pytest.fixture
def factory(database, settings):
    return Factory(database, settings)


@pytest.fixture
def create_client(server_url, factory):
    """Return a function that creates a client, signed in as a user or an employee if given one."""
    clients = []

    def create(actor=None):
        clients.append(ApiClient(server_url, factory.create_token(actor) if actor else None))
        return clients[-1]

    yield create
    for client in clients:
        client.close()


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def supervisor_client(create_client, factory):
    """A supervisor of `factory.department`."""
    return create_client(factory.create_user(role=Role.SUPERVISOR))


@pytest.fixture
def manager_client(create_client, factory):
    return create_client(factory.create_user(role=Role.MANAGER))


@pytest.fixture
def admin_client(create_client, factory):
    return create_client(factory.create_user(role=Role.ADMIN))
