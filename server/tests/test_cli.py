import json
import re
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


@pytest.fixture
def service_environment(settings, monkeypatch):
    for name, value in settings.model_dump(exclude_none=True).items():
        monkeypatch.setenv(name.upper(), str(value))
    monkeypatch.setenv("JWT_SECRET", settings.jwt_secret.get_secret_value())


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


@pytest.mark.usefixtures("service_environment")
def test_check_accepts_a_complete_installation(capsys):
    main(["check"])

    assert "valid" in capsys.readouterr().out


@pytest.mark.usefixtures("service_environment")
@pytest.mark.parametrize("name", ["JWT_SECRET", "PHOTO_DIRECTORY", "WORKSHOP_TIME_ZONE"])
def test_check_names_an_invalid_setting(monkeypatch, name):
    monkeypatch.setenv(name, "missing")

    with pytest.raises(SystemExit, match=f"(?i){name}"):
        main(["check"])


@pytest.mark.usefixtures("service_environment")
def test_check_refuses_a_database_that_is_not_migrated(database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", re.sub(r"seamline_test_\w+", "postgres", database_url))

    with pytest.raises(SystemExit, match="seamline migrate"):
        main(["check"])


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
