"""Reports cover March 2025 unless a test names another range."""

import pytest

from tests.assertions import read_json

NOON = "2025-03-10 12:00"


@pytest.fixture
def ana(factory):
    return factory.create_employee(name="Ana")


@pytest.fixture
def ben(factory):
    return factory.create_employee(name="Ben")


def get_column(report, field):
    return {row["employeeName"]: row[field] for row in report["rows"]}


def test_empty_range_has_no_rows_and_no_rates(workshop, ana):
    report = workshop.get_report("approvals")

    assert report["rows"] == report["reasons"] == []
    assert report["total"] == {
        "approvedCount": 0,
        "teamJobCount": 0,
        "reworkedCount": 0,
        "averageHours": None,
        "qualityRate": None,
    }


def test_output_counts_only_approved_jobs(workshop, ana, ben):
    workshop.finish_job(ana, NOON)
    workshop.finish_job(ana, NOON)
    workshop.assign(ana, NOON)
    workshop.submit(workshop.assign(ben, NOON), ben, NOON)

    assert get_column(workshop.get_report("approvals"), "approvedCount") == {"Ana": 2}


def test_team_job_counts_for_each_active_member_and_once_in_the_total(workshop, factory, ana, ben):
    team = factory.create_team([ana, ben, factory.create_employee(name="Cem", active=False)])
    workshop.finish_job(ana, NOON, assigned_at="2025-03-10 02:00", team=team)
    workshop.finish_job(ana, NOON, assigned_at="2025-03-10 10:00")

    report = workshop.get_report("approvals")

    assert get_column(report, "approvedCount") == {"Ana": 2, "Ben": 1}
    assert get_column(report, "teamJobCount") == {"Ana": 1, "Ben": 1}
    assert get_column(report, "averageHours") == {"Ana": 6.0, "Ben": 10.0}
    assert (report["total"]["approvedCount"], report["total"]["averageHours"]) == (2, 6.0)


def test_staff_changes_after_approval_leave_the_report_unchanged(
    workshop, factory, admin_client, ana, ben
):
    team = factory.create_team([ana, ben])
    workshop.finish_job(ana, NOON, team=team)
    expected = workshop.get_report("approvals", departmentId=factory.department.id)

    team_change = {"baseVersion": 1, "memberIds": [factory.create_employee().id]}
    read_json(admin_client.patch(f"/teams/{team.id}", json=team_change))
    read_json(admin_client.patch(f"/employees/{ana.id}", json={"baseVersion": 1, "active": False}))
    move = {"baseVersion": 1, "departmentId": factory.create_department().id}
    read_json(admin_client.patch(f"/employees/{ben.id}", json=move))

    assert get_column(expected, "approvedCount") == {"Ana": 1, "Ben": 1}
    assert workshop.get_report("approvals", departmentId=factory.department.id) == expected


def test_credit_is_fixed_at_submission_not_at_approval(workshop, factory, admin_client, ana, ben):
    team = factory.create_team([ana])
    job = workshop.assign(team, NOON)
    workshop.submit(job, ana, NOON)
    read_json(
        admin_client.patch(f"/teams/{team.id}", json={"baseVersion": 1, "memberIds": [ben.id]})
    )
    workshop.approve(job, NOON)

    assert get_column(workshop.get_report("approvals"), "approvedCount") == {"Ana": 1}


def test_reassigned_job_credits_the_last_assignee_from_the_first_assignment(workshop, ana, ben):
    job = workshop.assign(ana, "2025-03-10 08:00")
    workshop.submit(job, ana, "2025-03-10 15:00")
    workshop.reject(job, "2025-03-10 16:00")
    workshop.reassign(job, ben, "2025-03-11 08:00")
    workshop.submit(job, ben, "2025-03-11 12:00")
    workshop.approve(job, "2025-03-11 14:30")

    report = workshop.get_report("approvals")

    assert get_column(report, "averageHours") == {"Ben": 30.5}
    assert get_column(report, "reworkedCount") == {"Ben": 1}


def test_job_reworked_twice_counts_as_one_reworked_job(workshop, ana, ben):
    workshop.finish_job(ana, NOON)
    workshop.finish_job(ana, NOON, rejections=[[], []])
    workshop.finish_job(ben, NOON)

    report = workshop.get_report("approvals")

    assert get_column(report, "qualityRate") == {"Ana": 50.0, "Ben": 100.0}
    assert (report["total"]["reworkedCount"], report["total"]["qualityRate"]) == (1, 66.7)


def test_reasons_count_the_rejections_of_the_jobs_approved_in_the_range(workshop, ana):
    workshop.finish_job(ana, NOON, rejections=[["stain", "pressing"], ["pressing"]])
    workshop.finish_job(ana, NOON, rejections=[[]])
    workshop.finish_job(ana, "2025-04-02 12:00", rejections=[["stitching"]])
    open_job = workshop.assign(ana, NOON)
    workshop.submit(open_job, ana, NOON)
    workshop.reject(open_job, NOON, ["measurement"])

    assert workshop.get_report("approvals")["reasons"] == [
        {"reason": "pressing", "rejectionCount": 2},
        {"reason": "stain", "rejectionCount": 1},
        {"reason": None, "rejectionCount": 1},
    ]


def test_rate_rounds_half_up(workshop, ana):
    workshop.finish_job(ana, NOON)
    for _ in range(15):
        workshop.finish_job(ana, NOON, rejections=[[]])

    # 1 / 16 = 6.25%
    assert workshop.get_report("approvals")["total"]["qualityRate"] == 6.3


@pytest.mark.parametrize(("assigned_at", "expected"), [("09:45:00", 2.3), ("09:45:00.001", 2.2)])
def test_hours_round_half_up(workshop, ana, assigned_at, expected):
    workshop.finish_job(ana, NOON, assigned_at=f"2025-03-10 {assigned_at}")

    assert workshop.get_report("approvals")["total"]["averageHours"] == expected


@pytest.mark.parametrize(
    ("approved_at", "expected_count"),
    [
        ("2025-02-28 23:59:59.999", 0),
        ("2025-03-01 00:00", 1),
        ("2025-03-31 23:59:59.999", 1),
        ("2025-04-01 00:00", 0),
    ],
)
def test_range_includes_both_workshop_dates(workshop, ana, approved_at, expected_count):
    workshop.finish_job(ana, approved_at, assigned_at="2025-01-15 08:00")

    assert workshop.get_report("approvals")["total"]["approvedCount"] == expected_count


@pytest.mark.parametrize(
    ("day", "next_day", "expected_hours"),
    [("2025-03-30", "2025-03-31", 22.5), ("2025-10-26", "2025-10-27", 24.5)],
)
def test_daylight_saving_change_alters_the_length_of_the_day(
    workshop, ana, ben, day, next_day, expected_hours
):
    workshop.finish_job(ana, f"{day} 23:30", assigned_at=f"{day} 00:00")
    workshop.finish_job(ben, f"{next_day} 00:30")

    report = workshop.get_report("approvals", day, day)

    assert get_column(report, "averageHours") == {"Ana": expected_hours}


def test_department_filter_follows_where_the_job_was_done(workshop, factory, manager_client, ana):
    other = factory.create_department()
    job = workshop.finish_job(ana, NOON)
    workshop.finish_job(factory.create_employee(name="Dua", department_id=other.id), NOON)
    move = {"baseVersion": job["version"], "departmentId": other.id}
    read_json(manager_client.patch("/product", params={"id": job["id"]}, json=move))

    reports = [
        workshop.get_report("approvals", departmentId=department.id)
        for department in (factory.department, other)
    ]

    assert [get_column(report, "approvedCount") for report in reports] == [{"Ana": 1}, {"Dua": 1}]


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected"),
    [
        (
            "2025-03-08",
            "2025-03-10",
            [("03-08", "03-08", 0), ("03-09", "03-09", 1), ("03-10", "03-10", 2)],
        ),
        (
            "2025-03-05",
            "2025-03-18",
            [("03-05", "03-09", 1), ("03-10", "03-16", 2), ("03-17", "03-18", 0)],
        ),
        (
            "2025-01-20",
            "2025-03-25",
            [("01-20", "01-31", 0), ("02-01", "02-28", 0), ("03-01", "03-25", 3)],
        ),
    ],
    ids=["days", "weeks", "months"],
)
def test_periods_divide_the_range(workshop, ana, start_date, end_date, expected):
    for approved_at in ("2025-03-09 23:59:59.999", "2025-03-10 00:00", NOON):
        workshop.finish_job(ana, approved_at)

    periods = workshop.get_report("approvals", start_date, end_date)["periods"]

    assert [
        (period["startDate"][5:], period["endDate"][5:], period["approvedCount"])
        for period in periods
    ] == expected
