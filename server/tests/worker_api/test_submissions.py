from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Event

import pytest
from sqlalchemy import func, select

from seamline.enums import JobStatus
from seamline.forms.models import TailoringForm
from seamline.notifications.models import OutboxMessage
from seamline.worker_api import router
from tests.api_client import create_key_header
from tests.assertions import assert_error, read_json
from tests.concurrency import run_concurrently
from tests.submissions import encode_image, post_form

MEASUREMENT = {"name": "Collar", "value": 39.5, "unit": "cm"}


def count_rows(database, model):
    return database.scalar(select(func.count()).select_from(model))


def count_photos(photo_directory):
    return len(list(photo_directory.rglob("*.full.jpg")))


def test_submission_completes_the_job_with_its_form(worker_client, manager_client, database, job):
    fields = {"measurements": [MEASUREMENT], "alterations": ["Hem"], "notes": "Pressed"}

    result = read_json(post_form(worker_client, job, [encode_image()] * 2, **fields))

    assert result["status"] == "completed"
    database.refresh(job)
    form = read_json(manager_client.get(f"/forms/{job.pending_form_id}"))["form"]
    assert {name: form[name] for name in fields} == fields
    assert len(set(form["photoKeys"])) == 2


def test_paused_job_cannot_be_submitted(worker_client, factory, employee, photo_directory):
    job = factory.create_job(assignee=employee, status=JobStatus.PAUSED)

    assert_error(post_form(worker_client, job, [encode_image()]), 409, "job_conflict")
    assert count_photos(photo_directory) == 0


def test_first_submission_for_a_team_job_wins(create_client, factory, database, photo_directory):
    members = [factory.create_employee() for _ in range(4)]
    job = factory.create_job(assignee=factory.create_team(members))

    responses = run_concurrently(
        *[partial(post_form, create_client(member), job, [encode_image()]) for member in members]
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert count_rows(database, TailoringForm) == count_photos(photo_directory) == 1


def test_repeated_submission_stores_nothing_twice(worker_client, database, job, photo_directory):
    headers = create_key_header()

    for _ in range(2):
        read_json(post_form(worker_client, job, [encode_image()], headers))

    assert count_rows(database, TailoringForm) == count_rows(database, OutboxMessage) == 1
    assert count_photos(photo_directory) == 1


def test_unwritable_directory_stores_nothing_and_allows_a_retry(
    worker_client, database, job, photo_directory, monkeypatch
):
    # A file where the second photo's subdirectory belongs fails the write, even for root.
    photo_keys = iter(prefix * 16 for prefix in ("aa", "bb", "cc", "dd"))
    monkeypatch.setattr(router, "create_photo_key", lambda: next(photo_keys))
    (photo_directory / "bb").touch()
    submit_form = partial(post_form, worker_client, job, [encode_image()] * 2, create_key_header())

    assert_error(submit_form(), 503, "unavailable")

    assert count_rows(database, TailoringForm) == count_rows(database, OutboxMessage) == 0
    assert list(photo_directory.rglob("*.jpg")) == []
    assert read_json(submit_form())["version"] == 2
    assert count_photos(photo_directory) == 2


def test_upload_holds_no_connection_and_honours_a_revocation(
    app, worker_client, admin_client, employee, job, monkeypatch
):
    has_started, may_finish = Event(), Event()
    read_submission = router.read_submission

    async def read_and_signal(request):
        has_started.set()
        return await read_submission(request)

    def generate_body():
        yield b'--x\r\nContent-Disposition: form-data; name="form"\r\n\r\n{"baseVersion": 1}'
        may_finish.wait(20)
        yield b"\r\n--x--\r\n"

    monkeypatch.setattr(router, "read_submission", read_and_signal)
    with ThreadPoolExecutor() as executor:
        upload = executor.submit(
            worker_client.post,
            f"/worker/jobs/{job.id}/form",
            content=generate_body(),
            headers={"Content-Type": "multipart/form-data; boundary=x"},
        )
        assert has_started.wait(20)
        connection_count = app.state.session_factory.kw["bind"].pool.checkedout()
        admin_client.delete(f"/employees/{employee.id}/pairing")
        may_finish.set()

    assert connection_count == 0
    assert_error(upload.result(), 401, "unauthenticated")


@pytest.mark.parametrize(
    ("fields", "field"),
    [
        ({"measurements": [MEASUREMENT] * 101}, "measurements"),
        ({"measurements": [MEASUREMENT | {"unit": "mm"}]}, "measurements.0.unit"),
        ({"alterations": ["Hem"] * 51}, "alterations"),
        ({"notes": "x" * 5001}, "notes"),
        ({"notes": "a\x00b"}, "notes"),
        ({"baseVersion": None}, "baseVersion"),
    ],
)
def test_invalid_form_names_its_field(worker_client, job, fields, field):
    assert_error(post_form(worker_client, job, **fields), 422, "invalid_input", field)


@pytest.mark.parametrize(
    "request_options",
    [
        {},
        {"json": {"baseVersion": 1}},
        {"content": b"x", "headers": {"Content-Type": "multipart/form-data"}},
        {
            "content": b"not multipart",
            "headers": {"Content-Type": "multipart/form-data;boundary=x"},
        },
        {"files": {"form": (None, "{not json")}},
        {"files": {"form": ("form.json", '{"baseVersion": 1}')}},
        {"files": {"photos": ("photo.jpg", encode_image())}},
        {"files": {"form": (None, '{"baseVersion": 1}'), "photo": ("a.jpg", encode_image())}},
        {"files": {"form": (None, '{"baseVersion": 1}'), "photos": (None, "text")}},
    ],
)
def test_malformed_body_is_refused(worker_client, job, request_options):
    response = worker_client.post(f"/worker/jobs/{job.id}/form", **request_options)

    assert_error(response, 422, "invalid_input")


def test_body_cut_off_inside_a_photo_is_refused(worker_client, job):
    body = (
        b'--x\r\nContent-Disposition: form-data; name="form"\r\n\r\n{"baseVersion": 1}\r\n'
        b'--x\r\nContent-Disposition: form-data; name="photos"; filename="a.jpg"\r\n\r\n'
    ) + encode_image()[:100]

    response = worker_client.post(
        f"/worker/jobs/{job.id}/form",
        content=body,
        headers={"Content-Type": "multipart/form-data; boundary=x"},
    )

    assert_error(response, 422, "invalid_input")
