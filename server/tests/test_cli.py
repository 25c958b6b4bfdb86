import json
import subprocess
import sys

import pytest
from sqlalchemy import select

from seamline.cli import main
from seamline.enums import Role
from seamline.staff.models import User


@pytest.fixture
def database_environment(database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)


def list_users(database):
    return database.execute(select(User.email, User.display_name, User.role, User.active)).all()


@pytest.mark.usefixtures("database_environment")
def test_create_admin_creates_one_admin_however_often_it_runs(database):
    for _ in range(2):
        main(["create-admin", "--email", "Ines@Example.com", "--name", "Ines"])

    assert list_users(database) == [("ines@example.com", "Ines", Role.ADMIN, True)]


@pytest.mark.usefixtures("database_environment")
def test_create_admin_restores_an_existing_user(factory, database):
    user = factory.create_user(role=None, active=False, display_name="Ines")

    main(["create-admin", "--email", user.email, "--name", "Other"])

    assert list_users(database) == [(user.email, "Ines", Role.ADMIN, True)]


@pytest.mark.usefixtures("database_environment")
def test_create_admin_names_an_invalid_argument():
    with pytest.raises(SystemExit, match=r"^email: "):
        main(["create-admin", "--email", "ines", "--name", "Ines"])


@pytest.mark.usefixtures("database_environment")
def test_migrate_keeps_an_up_to_date_database(factory, database):
    factory.create_user()

    main(["migrate"])

    assert len(list_users(database)) == 1


def test_missing_setting_is_named(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    with pytest.raises(SystemExit, match="database_url"):
        main(["migrate"])


def test_missing_database_is_reported(database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url.replace("seamline_test_", "missing_"))

    with pytest.raises(SystemExit, match="DATABASE_URL"):
        main(["migrate"])


def test_exported_document_describes_the_websocket_messages(tmp_path):
    path = tmp_path / "openapi.json"

    main(["export-openapi", str(path)])

    schemas = json.loads(path.read_text())["components"]["schemas"]
    assert "rows" in schemas["ServerMessage"]["discriminator"]["mapping"]
    assert "jobs" in schemas["WorkerMessage"]["discriminator"]["mapping"]


def test_api_starts_without_importing_what_only_other_processes_need():
    script = "import sys, seamline.main; print(*sys.modules)"

    output = subprocess.check_output([sys.executable, "-c", script], text=True)

    assert {"alembic", "celery", "httpx", "redis"}.isdisjoint(output.split())
