"""The Pending jobs report: the open jobs at the end of a day, rebuilt from their events."""

from zoneinfo import ZoneInfo

from sqlalchemy import func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from seamline.clock import get_workshop_date
from seamline.jobs.models import OPEN_PERIOD, Job, StatusEvent
from seamline.orders.models import Order
from seamline.products.models import Product
from seamline.reports.periods import get_day_end
from seamline.reports.schemas import PendingJob, PendingReport, ReportQuery
from seamline.reports.scope import build_job_condition
from seamline.staff.models import Department, Employee, Team, User


async def build_pending_report(
    session: AsyncSession, user: User, query: ReportQuery, time_zone: ZoneInfo
) -> PendingReport:
    as_of_date = min(query.end_date, get_workshop_date(time_zone))
    cutoff = get_day_end(as_of_date, time_zone)
    last_event = (
        select(StatusEvent.to_status, StatusEvent.employee_id, StatusEvent.team_id)
        .where(StatusEvent.job_id == Job.id, StatusEvent.at < cutoff)
        .order_by(StatusEvent.sequence_number.desc())
        .limit(1)
        .lateral()
    )
    result = await session.execute(
        select(
            Job.id.label("job_id"),
            Job.product_id,
            Product.garment_type,
            Order.order_number,
            Department.name.label("department_name"),
            func.coalesce(Employee.name, Team.name).label("assignee_name"),
            last_event.c.to_status.label("status"),
            Job.assigned_at,
            Product.due_date,
            (Product.due_date < as_of_date).label("is_overdue"),
        )
        .select_from(Job)
        .join(Product, Product.id == Job.product_id)
        .join(Order, Order.id == Product.order_id)
        .join(Department, Department.id == Job.department_id)
        .join(last_event, true())
        .outerjoin(Employee, Employee.id == last_event.c.employee_id)
        .outerjoin(Team, Team.id == last_event.c.team_id)
        .where(
            await build_job_condition(session, user, query),
            Job.assigned_at < cutoff,
            OPEN_PERIOD.contains(cutoff),
            or_(Product.cancelled_at.is_(None), Product.cancelled_at >= cutoff),
        )
        .order_by(Product.due_date, Product.id)
    )
    rows = [PendingJob.model_validate(row._asdict()) for row in result]
    return PendingReport(as_of_date=as_of_date, rows=rows)
