import secrets

import pytest
from pydantic import ValidationError

from seamline.main import create_app


@pytest.fixture(autouse=True)
def environment(monkeypatch, tmp_path):
    variables = {
        "DATABASE_URL": "postgresql:///unused",
        "CELERY_BROKER_URL": "memory://",
        "JWT_SECRET": secrets.token_hex(32),
        "SMTP_HOST": "localhost",
        "SMTP_SENDER": "seamline@example.com",
        "SMTP_SECURITY": "",
        "PHOTO_DIRECTORY": str(tmp_path),
        "WORKSHOP_TIME_ZONE": "America/Denver",
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)


def test_settings_come_from_the_environment():
    settings = create_app().state.settings

    assert settings.workshop_time_zone.key == "America/Denver"
    assert settings.smtp_security == "starttls"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET", ""),
        ("JWT_SECRET", "short"),
        ("JWT_SECRET", "x" * 64),
        ("JWT_SECRET", "CHANGE-ME-to-a-long-random-value-0123456789"),
        ("WORKSHOP_TIME_ZONE", "Nowhere/Town"),
        ("DATABASE_URL", "sqlite://"),
    ],
)
def test_server_refuses_to_start_with_an_invalid_setting(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()):
        create_app()


def test_start_up_error_does_not_repeat_the_secret(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "hunter2")

    with pytest.raises(ValidationError) as error:
        create_app()

    assert "hunter2" not in str(error.value)
