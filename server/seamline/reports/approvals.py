"""The Employee output, Turnaround and Quality figures, which select jobs by approval time."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta
from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, func, literal, select, true, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.enums import Decision
from seamline.forms.models import Review
from seamline.jobs.models import Job
from seamline.reports.periods import Period, get_day_end, get_day_start, split_range
from seamline.reports.schemas import (
    ApprovalFigures,
    ApprovalReport,
    EmployeeFigures,
    PeriodFigures,
    ReasonCount,
    ReportQuery,
)
from seamline.reports.scope import build_job_condition
from seamline.staff.models import Employee, User

MILLISECOND = timedelta(milliseconds=1)
MILLISECONDS_PER_HOUR = 3_600_000


class JobGroup(NamedTuple):
    """Sums over the jobs that share a period and their credited employees."""

    period_index: int
    employee_ids: list[UUID]
    approved_count: int
    team_job_count: int
    reworked_count: int
    total_turnaround: timedelta


async def build_approval_report(
    session: AsyncSession, user: User, query: ReportQuery, time_zone: ZoneInfo
) -> ApprovalReport:
    job_condition = await build_job_condition(session, user, query)

    def build_condition(period: Period) -> ColumnElement[bool]:
        return and_(
            job_condition,
            Job.approved_at >= get_day_start(period.start_date, time_zone),
            Job.approved_at < get_day_end(period.end_date, time_zone),
        )

    periods = split_range(query.start_date, query.end_date)
    groups = await _load_job_groups(session, [build_condition(period) for period in periods])
    return ApprovalReport(
        total=_compute_figures(groups),
        rows=await _build_employee_rows(session, groups),
        periods=_build_period_rows(periods, groups),
        reasons=await _count_rejection_reasons(
            session, build_condition(Period(query.start_date, query.end_date))
        ),
    )


async def _load_job_groups(
    session: AsyncSession, period_conditions: list[ColumnElement[bool]]
) -> list[JobGroup]:
    """Read each job once. Every figure is then a sum over some of the groups."""
    # One branch a period. Grouped by a computed period, PostgreSQL overestimates the number of
    # groups and sorts all the jobs on disk.
    branches = [
        select(
            literal(period_index),
            Job.credited_employee_ids,
            func.count(),
            func.count(Job.team_id),
            func.count().filter(Job.rework_count > 0),
            func.sum(Job.approved_at - Job.assigned_at),
        )
        .where(condition)
        .group_by(Job.credited_employee_ids)
        for period_index, condition in enumerate(period_conditions)
    ]
    return [JobGroup._make(row) for row in await session.execute(union_all(*branches))]


def _build_period_rows(periods: list[Period], groups: list[JobGroup]) -> list[PeriodFigures]:
    return [
        PeriodFigures(
            **period._asdict(),
            **dict(_compute_figures([group for group in groups if group.period_index == index])),
        )
        for index, period in enumerate(periods)
    ]


async def _build_employee_rows(
    session: AsyncSession, groups: list[JobGroup]
) -> list[EmployeeFigures]:
    groups_by_employee_id = defaultdict(list)
    for group in groups:
        for employee_id in group.employee_ids:
            groups_by_employee_id[employee_id].append(group)
    employees = await session.execute(
        select(Employee.id, Employee.name)
        .where(Employee.id.in_(list(groups_by_employee_id)))
        .order_by(Employee.name, Employee.id)
    )
    return [
        EmployeeFigures(
            employee_id=employee_id,
            employee_name=name,
            **dict(_compute_figures(groups_by_employee_id[employee_id])),
        )
        for employee_id, name in employees
    ]


async def _count_rejection_reasons(
    session: AsyncSession, condition: ColumnElement[bool]
) -> list[ReasonCount]:
    reasons = func.unnest(Review.reasons).table_valued("reason").render_derived()
    rejection_count = func.count().label("rejection_count")
    rows = await session.execute(
        select(reasons.c.reason, rejection_count)
        .select_from(Review)
        .join(Job, Job.id == Review.job_id)
        .outerjoin(reasons, true())
        # The test of `rework_count` is redundant, but it keeps most jobs out of the join.
        .where(condition, Job.rework_count > 0, Review.decision == Decision.REJECTED)
        .group_by(reasons.c.reason)
        .order_by(rejection_count.desc(), reasons.c.reason)
    )
    return [ReasonCount.model_validate(row) for row in rows]


def _compute_figures(groups: Sequence[JobGroup]) -> ApprovalFigures:
    approved_count = sum(group.approved_count for group in groups)
    reworked_count = sum(group.reworked_count for group in groups)
    turnaround = sum((group.total_turnaround for group in groups), timedelta())
    return ApprovalFigures(
        approved_count=approved_count,
        team_job_count=sum(group.team_job_count for group in groups),
        reworked_count=reworked_count,
        average_hours=_divide(turnaround // MILLISECOND, approved_count * MILLISECONDS_PER_HOUR),
        quality_rate=_divide(100 * (approved_count - reworked_count), approved_count),
    )


def _divide(numerator: int, denominator: int) -> float | None:
    """Divide to one decimal, rounding half up. `round` would round half to even."""
    if denominator == 0:
        return None
    return float((Decimal(numerator) / denominator).quantize(Decimal("0.1"), ROUND_HALF_UP))
