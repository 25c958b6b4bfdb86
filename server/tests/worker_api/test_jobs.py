from datetime import timedelta

import pytest

from seamline.clock import get_current_time
from seamline.enums import JobStatus
from tests.api_client import create_key_header
from tests.assertions import assert_error, read_json
from tests.submissions import post_form


def post_action(worker_client, job, action, headers=None, **fields):
    if action == "form":
        return post_form(worker_client, job, headers=headers, **fields)
    body = {"baseVersion": job.version, **fields}
    return worker_client.post(f"/worker/jobs/{job.id}/{action}", json=body, headers=headers)


def test_list_holds_own_and_team_jobs_by_due_date(worker_client, factory, employee, job):
    team = factory.create_team([employee, factory.create_employee()], name="Hems")
    team_job = factory.create_job(
        factory.create_product(due_date=factory.today + timedelta(days=1)), team
    )

    jobs = read_json(worker_client.get("/worker/jobs"))

    assert [(item["id"], item["teamName"]) for item in jobs] == [
        (str(team_job.id), "Hems"),
        (str(job.id), None),
    ]


def test_list_leaves_out_other_approved_and_cancelled_jobs(worker_client, factory, employee):
    factory.create_job()
    factory.create_job(assignee=factory.create_team([factory.create_employee()]))
    factory.create_job(assignee=employee, status=JobStatus.APPROVED)
    factory.create_job(factory.create_product(cancelled_at=get_current_time()), employee)

    assert read_json(worker_client.get("/worker/jobs")) == []


def test_job_has_instructions_and_targets_but_no_customer(worker_client, factory, employee):
    targets = [{"name": "Collar", "value": 39.5, "tolerance": 0.6, "unit": "cm"}]
    factory.create_job(factory.create_product(instructions="Add darts", targets=targets), employee)

    [job] = read_json(worker_client.get("/worker/jobs"))

    assert (job["instructions"], job["targets"]) == ("Add darts", targets)
    assert "customerRef" not in job


def test_rejected_job_returns_with_its_comment(worker_client, manager_client, factory, employee):
    job = factory.create_job(assignee=employee, status=JobStatus.COMPLETED)
    body = {
        "baseVersion": 1,
        "formId": job.pending_form_id,
        "comment": "The hem is uneven",
        "reasons": ["stitching"],
    }
    read_json(manager_client.post(f"/jobs/{job.id}/reject", json=body))

    [listed_job] = read_json(worker_client.get("/worker/jobs"))

    assert (listed_job["status"], listed_job["reworkCount"]) == ("in_progress", 1)
    [rejection] = listed_job["rejections"]
    assert (rejection["comment"], rejection["reasons"]) == ("The hem is uneven", ["stitching"])


def test_worker_pauses_with_a_reason_and_resumes(worker_client, job):
    read_json(post_action(worker_client, job, "pause", reason="machine_fault"))
    [paused_job] = read_json(worker_client.get("/worker/jobs"))
    assert (paused_job["status"], paused_job["pauseReason"]) == ("paused", "machine_fault")

    result = read_json(post_action(worker_client, job, "resume", baseVersion=2))

    assert result == {"id": str(job.id), "version": 3, "status": "in_progress"}


@pytest.mark.parametrize("action", ["pause", "resume", "form"])
def test_only_a_current_assignee_may_act(worker_client, factory, action):
    status = JobStatus.PAUSED if action == "resume" else JobStatus.IN_PROGRESS
    colleague_job = factory.create_job(status=status)

    assert_error(post_action(worker_client, colleague_job, action), 404, "not_found")


@pytest.mark.parametrize("action", ["pause", "resume", "form"])
def test_cancelled_product_takes_no_writes(worker_client, factory, employee, action):
    job = factory.create_job(factory.create_product(cancelled_at=get_current_time()), employee)

    assert_error(post_action(worker_client, job, action), 409, "product_cancelled")


def test_write_after_an_unseen_status_move_conflicts(worker_client, manager_client, job):
    read_json(manager_client.post(f"/jobs/{job.id}/pause", json={"baseVersion": 1}))

    assert_error(post_action(worker_client, job, "resume"), 409, "job_conflict")


def test_repeated_pause_is_applied_once(worker_client, job):
    headers = create_key_header()

    results = [read_json(post_action(worker_client, job, "pause", headers)) for _ in range(2)]

    assert [result["version"] for result in results] == [2, 2]
