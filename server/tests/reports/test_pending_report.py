from datetime import date, timedelta

import pytest


@pytest.fixture
def ana(factory):
    return factory.create_employee(name="Ana")


def list_values(workshop, day, field="status", **params):
    return [row[field] for row in workshop.get_report("pending", day, day, **params)["rows"]]


def test_row_describes_a_job_that_began_before_the_range(workshop, factory, ana):
    product = factory.create_product(id="SU-1", garment_type="Suit", due_date=date(2025, 4, 4))
    job = workshop.assign(ana, "2023-06-01 08:00", product)

    assert workshop.get_report("pending", "2025-03-01", "2025-03-31") == {
        "asOfDate": "2025-03-31",
        "rows": [
            {
                "jobId": job["job"]["id"],
                "productId": "SU-1",
                "garmentType": "Suit",
                "orderNumber": factory.order.order_number,
                "departmentName": factory.department.name,
                "assigneeName": "Ana",
                "status": "in_progress",
                "assignedAt": "2023-06-01T06:00:00.000Z",
                "dueDate": "2025-04-04",
                "isOverdue": False,
            }
        ],
    }


def test_status_at_a_past_date_is_rebuilt_from_events(workshop, ana):
    job = workshop.assign(ana, "2025-03-02 09:00")
    workshop.pause(job, "2025-03-03 09:00")
    workshop.resume(job, "2025-03-04 09:00")
    workshop.submit(job, ana, "2025-03-05 09:00")
    workshop.reject(job, "2025-03-06 09:00")
    workshop.submit(job, ana, "2025-03-07 09:00")
    workshop.approve(job, "2025-03-08 09:00")

    assert [list_values(workshop, f"2025-03-0{day}") for day in range(1, 9)] == [
        [],
        ["in_progress"],
        ["paused"],
        ["in_progress"],
        ["completed"],
        ["in_progress"],
        ["completed"],
        [],
    ]


def test_assignee_is_the_one_at_that_date(workshop, factory, ana):
    job = workshop.assign(ana, "2025-03-02 09:00")
    workshop.reassign(job, factory.create_team([ana], name="Coats"), "2025-03-03 09:00")

    assert list_values(workshop, "2025-03-02", "assigneeName") == ["Ana"]
    assert list_values(workshop, "2025-03-03", "assigneeName") == ["Coats"]


def test_day_ends_at_the_workshop_midnight_after_a_daylight_saving_change(workshop, ana):
    last_moment, midnight = "2025-03-30 23:59:59.999", "2025-03-31 00:00"
    assigned_in_time = workshop.assign(ana, last_moment)
    workshop.assign(ana, midnight)
    workshop.finish_job(ana, last_moment, assigned_at="2025-03-01 09:00")
    approved_later = workshop.finish_job(ana, midnight, assigned_at="2025-03-01 09:00")

    expected = [assigned_in_time["id"], approved_later["id"]]
    assert list_values(workshop, "2025-03-30", "productId") == expected


def test_cancelled_job_is_pending_only_before_its_cancellation(workshop, factory, ana):
    job = workshop.assign(ana, "2025-03-02 09:00")
    workshop.cancel(job, "2025-03-05 00:00")

    assert list_values(workshop, "2025-03-04") == ["in_progress"]
    assert list_values(workshop, "2025-03-05") == []
    assert list_values(workshop, factory.today) == []


def test_cancelling_a_new_job_keeps_the_earlier_approval(workshop, factory, ana):
    product = factory.create_product()
    first_job = workshop.assign(ana, "2025-03-02 09:00", product)
    workshop.submit(first_job, ana, "2025-03-02 10:00")
    workshop.approve(first_job, "2025-03-02 11:00")
    expected = workshop.get_report("approvals")

    second_job = workshop.assign(ana, "2025-03-03 09:00", product, first_job["job"]["id"])
    workshop.cancel(second_job, "2025-03-04 09:00")

    assert expected["total"]["approvedCount"] == 1
    assert workshop.get_report("approvals") == expected


def test_unassigned_product_is_not_a_pending_job(workshop, factory):
    factory.create_product()

    assert list_values(workshop, factory.today) == []


def test_job_is_overdue_from_the_day_after_its_due_date(workshop, factory, ana):
    workshop.assign(ana, "2025-03-02 09:00", factory.create_product(due_date=date(2025, 3, 10)))

    assert list_values(workshop, "2025-03-10", "isOverdue") == [False]
    assert list_values(workshop, "2025-03-11", "isOverdue") == [True]


def test_range_that_ends_in_the_future_reports_the_present(workshop, factory, ana):
    workshop.assign(ana, "2025-03-02 09:00")

    report = workshop.get_report("pending", factory.today, factory.today + timedelta(days=30))

    assert report["asOfDate"] == factory.today.isoformat()
    assert [row["isOverdue"] for row in report["rows"]] == [False]


def test_department_filter_leaves_out_other_departments(workshop, factory, ana):
    other = factory.create_department()
    workshop.assign(ana, "2025-03-02 09:00")
    workshop.assign(factory.create_employee(name="Dua", department_id=other.id), "2025-03-02 09:00")

    assert list_values(workshop, "2025-03-02", "assigneeName", departmentId=other.id) == ["Dua"]
