from typing import Annotated

from fastapi import APIRouter, Query

from seamline.auth.dependencies import ManagerUser
from seamline.config import AppSettings
from seamline.database import DatabaseSession
from seamline.errors import describe_errors
from seamline.reports.approvals import build_approval_report
from seamline.reports.pending import build_pending_report
from seamline.reports.schemas import ApprovalReport, PendingReport, ReportQuery

router = APIRouter(prefix="/reports", tags=["reports"], responses=describe_errors(401, 403, 404))

ReportParameters = Annotated[ReportQuery, Query()]


@router.get("/approvals")
async def get_approval_report(
    session: DatabaseSession, settings: AppSettings, user: ManagerUser, query: ReportParameters
) -> ApprovalReport:
    """Employee output, turnaround and quality of the jobs that were approved in the range."""
    return await build_approval_report(session, user, query, settings.workshop_time_zone)


@router.get("/pending")
async def get_pending_report(
    session: DatabaseSession, settings: AppSettings, user: ManagerUser, query: ReportParameters
) -> PendingReport:
    """The jobs that were open at the end of the range, whenever they began."""
    return await build_pending_report(session, user, query, settings.workshop_time_zone)
