import pytest

from tests.reports.workshop import Workshop


@pytest.fixture
def workshop(factory, create_client, manager_client, monkeypatch):
    return Workshop(factory, create_client, manager_client, monkeypatch)
