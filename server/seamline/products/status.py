from datetime import date

from sqlalchemy import ColumnElement, and_

from seamline.enums import JobStatus
from seamline.jobs.models import Job
from seamline.products.models import IS_APPROVED, IS_CANCELLED, IS_OPEN, Product
from seamline.products.schemas import ProductStatusFilter


def build_status_condition(status: ProductStatusFilter, today: date) -> ColumnElement[bool]:
    """Match products in `status`. The statement must outer-join each product's open job."""
    match status:
        case ProductStatusFilter.OPEN:
            return IS_OPEN
        case ProductStatusFilter.UNASSIGNED:
            return and_(IS_OPEN, Product.current_job_id.is_(None))
        case ProductStatusFilter.OVERDUE:
            return and_(IS_OPEN, Product.due_date < today)
        case ProductStatusFilter.APPROVED:
            return IS_APPROVED
        case ProductStatusFilter.CANCELLED:
            return IS_CANCELLED
        case _:
            # The test of `approved_at` is redundant, but selects the partial index of open jobs.
            return and_(IS_OPEN, Job.approved_at.is_(None), Job.status == JobStatus(status))
