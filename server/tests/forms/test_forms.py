import pytest

from seamline.enums import JobStatus
from tests.assertions import assert_error, read_json
from tests.job_requests import write_job

SLEEVE = {"name": "Sleeve", "value": 25.0625, "unit": "in"}


def test_form_shows_what_was_submitted(factory, supervisor_client):
    employee = factory.create_employee()
    job = factory.create_job(assignee=employee)
    form = factory.create_form(job, measurements=[SLEEVE], alterations=["Hem"], notes="Pressed")
    photo_keys = [factory.create_photo(form.id).key for _ in range(3)]

    detail = read_json(supervisor_client.get(f"/forms/{form.id}"))

    assert detail["previousForm"] is None
    assert detail["form"] == {
        "id": str(form.id),
        "jobId": str(job.id),
        "productId": job.product_id,
        "attempt": 1,
        "submittedAt": detail["form"]["submittedAt"],
        "submittedByName": employee.name,
        "measurements": [SLEEVE],
        "alterations": ["Hem"],
        "photoKeys": photo_keys,
        "notes": "Pressed",
        "review": None,
    }


def test_rework_comes_with_the_previous_form_and_its_review(factory, create_client):
    reviewer = factory.create_user()
    client, job = create_client(reviewer), factory.create_job(status=JobStatus.COMPLETED)
    write_job(client, job, "reject", comment="Too short", reasons=["measurement"])
    second_form = factory.create_form(job, attempt=2)
    factory.create_form(job, attempt=3)

    detail = read_json(client.get(f"/forms/{second_form.id}"))

    review = detail["previousForm"]["review"]
    assert (detail["form"]["attempt"], detail["previousForm"]["attempt"]) == (2, 1)
    assert (review["decision"], review["comment"]) == ("rejected", "Too short")
    assert review["reasons"] == ["measurement"]
    assert (review["reviewerId"], review["reviewerName"]) == (
        str(reviewer.id),
        reviewer.display_name,
    )


@pytest.mark.parametrize(
    ("parameters", "expected_content"), [({}, b"full"), ({"size": "thumbnail"}, b"thumbnail")]
)
def test_photo_is_served_in_the_requested_size(
    factory, supervisor_client, parameters, expected_content
):
    photo = factory.create_photo(factory.create_form(factory.create_job()).id)

    response = supervisor_client.get(f"/photos/{photo.key}", params=parameters)

    assert response.content == expected_content
    assert response.headers["Content-Type"] == "image/jpeg"
    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("key", ["0" * 32, "%2E%2E", "..%2F..%2Fphoto"])
def test_unknown_photo_key_is_not_found(manager_client, key):
    assert_error(manager_client.get(f"/photos/{key}"), 404, "not_found")


def test_unreadable_photo_storage_is_unavailable(
    factory, manager_client, settings, monkeypatch, tmp_path
):
    photo = factory.create_photo(factory.create_form(factory.create_job()).id)
    monkeypatch.setattr(settings, "photo_directory", tmp_path)

    assert_error(manager_client.get(f"/photos/{photo.key}"), 503, "unavailable")
