import pytest


@pytest.fixture
def employee(factory):
    return factory.create_employee()


@pytest.fixture
def worker_client(create_client, employee):
    return create_client(employee)


@pytest.fixture
def job(factory, employee):
    return factory.create_job(assignee=employee)


@pytest.fixture
def photo_directory(settings, monkeypatch, tmp_path):
    monkeypatch.setattr(settings, "photo_directory", tmp_path)
    return tmp_path
