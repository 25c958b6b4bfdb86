import pytest

from seamline.enums import JobStatus
from tests.assertions import assert_error, read_json
from tests.job_requests import get_detail, list_moves, write_job
from tests.product_requests import cancel_product

RESTING_STATUSES = ["in_progress", "paused", "completed", "approved"]
ACTIONS = ["reassign", "pause", "resume", "approve", "reject"]
MOVES_BY_VALID_WRITE = {
    ("in_progress", "reassign"): [("in_progress", "in_progress")],
    ("in_progress", "pause"): [("in_progress", "paused")],
    ("paused", "reassign"): [("paused", "paused")],
    ("paused", "resume"): [("paused", "in_progress")],
    ("completed", "approve"): [("completed", "approved")],
    ("completed", "reject"): [("completed", "rejected"), ("rejected", "in_progress")],
}
INVALID_WRITES = [
    (status, action)
    for status in RESTING_STATUSES
    for action in ACTIONS
    if (status, action) not in MOVES_BY_VALID_WRITE
]


@pytest.mark.parametrize(("status", "action"), MOVES_BY_VALID_WRITE)
def test_valid_write_records_its_moves_and_raises_the_version_by_one(
    factory, supervisor_client, status, action
):
    job = factory.create_job(status=JobStatus(status))
    expected_moves = MOVES_BY_VALID_WRITE[status, action]
    row_before = get_detail(supervisor_client, job.product_id)["row"]

    result = read_json(write_job(supervisor_client, job, action))

    assert result["row"]["job"]["status"] == expected_moves[-1][1]
    assert result["jobVersion"] == result["row"]["job"]["version"] == 2
    assert result["row"]["rowVersion"] > row_before["rowVersion"]
    assert list_moves(supervisor_client, job.product_id) == expected_moves


@pytest.mark.parametrize(("status", "action"), INVALID_WRITES)
def test_invalid_write_conflicts_and_changes_nothing(factory, supervisor_client, status, action):
    job = factory.create_job(status=JobStatus(status))
    detail_before = get_detail(supervisor_client, job.product_id)

    response = write_job(supervisor_client, job, action)

    assert_error(response, 409, "job_conflict")
    assert response.json()["current"] == detail_before["row"]
    assert get_detail(supervisor_client, job.product_id) == detail_before


@pytest.mark.parametrize(("status", "action"), MOVES_BY_VALID_WRITE)
def test_job_of_a_cancelled_product_takes_no_writes(factory, manager_client, status, action):
    job = factory.create_job(status=JobStatus(status))
    cancel_product(manager_client, job.product_id)

    response = write_job(manager_client, job, action)

    assert_error(response, 409, "product_cancelled")
    assert response.json()["current"]["job"]["status"] == status


def test_pause_reason_shows_on_the_job_and_in_the_history(factory, manager_client):
    job = factory.create_job()

    write_job(manager_client, job, "pause", reason="machine_fault")

    detail = get_detail(manager_client, job.product_id)
    assert detail["row"]["job"]["pauseReason"] == "machine_fault"
    assert detail["events"][0]["pauseReason"] == "machine_fault"


def test_resuming_clears_the_pause_reason(factory, manager_client):
    job = factory.create_job(status=JobStatus.PAUSED, pause_reason="tailor_away")

    assert read_json(write_job(manager_client, job, "resume"))["row"]["job"]["pauseReason"] is None


def test_approval_records_its_time_and_clears_the_pending_form(factory, manager_client):
    job = factory.create_job(status=JobStatus.COMPLETED)

    write_job(manager_client, job, "approve", comment=" Neat work ")

    detail = get_detail(manager_client, job.product_id)
    [event] = detail["events"]
    assert detail["row"]["job"]["approvedAt"] == event["at"]
    assert detail["row"]["job"]["pendingFormId"] is None
    assert event["comment"] == "Neat work"


def test_rejection_counts_a_rework_and_records_comment_and_reasons(factory, create_client):
    client = create_client(factory.create_user(display_name="Reviewer"))
    job = factory.create_job(status=JobStatus.COMPLETED)

    write_job(client, job, "reject", comment="Redo it", reasons=["stain", "pressing", "stain"])

    detail = get_detail(client, job.product_id)
    assert detail["row"]["job"]["reworkCount"] == 1
    assert detail["row"]["job"]["completedAt"] is None
    rejection, restart = detail["events"]
    assert rejection["actorName"] == "Reviewer"
    assert rejection["comment"] == "Redo it"
    assert rejection["rejectionReasons"] == ["stain", "pressing"]
    assert (rejection["formId"], rejection["attempt"]) == (str(job.pending_form_id), 1)
    assert restart["rejectionReasons"] == []


@pytest.mark.parametrize("comment", ["", "four", "  four \n ", "x" * 501, None])
def test_rejection_refuses_a_comment_outside_5_to_500_characters(factory, manager_client, comment):
    job = factory.create_job(status=JobStatus.COMPLETED)

    response = write_job(manager_client, job, "reject", comment=comment)

    assert_error(response, 422, "invalid_input", "comment")


@pytest.mark.parametrize("comment", ["x" * 5, f" {'x' * 500} ", "🧵" * 500])
def test_rejection_accepts_a_comment_at_the_limits(factory, manager_client, comment):
    job = factory.create_job(status=JobStatus.COMPLETED)

    assert write_job(manager_client, job, "reject", comment=comment).status_code == 200


@pytest.mark.parametrize("action", ["approve", "reject"])
def test_review_of_an_earlier_form_conflicts(factory, manager_client, action):
    job = factory.create_job(status=JobStatus.COMPLETED)
    earlier_form_id = job.pending_form_id
    job.pending_form_id = factory.create_form(job, attempt=2).id
    factory.save(job)

    response = write_job(manager_client, job, action, formId=earlier_form_id)

    assert_error(response, 409, "job_conflict")
