"""Builds the records of one job, step by step, as the server's services would write them."""

from datetime import datetime
from random import Random
from typing import Any
from uuid import uuid4

from dev.demo import catalogue
from dev.demo.staff import DepartmentStaff
from seamline.database import Base
from seamline.enums import Decision, JobStatus, PauseReason, RejectionReason
from seamline.forms.models import Review, TailoringForm
from seamline.jobs.models import Job, StatusEvent
from seamline.products.models import Product
from seamline.staff.models import Employee, Team, User

TEAM_JOB_SHARE = 0.12
# Unequal weights give the workload bars different lengths.
TAILOR_WEIGHTS = [5, 4, 3, 3, 2, 1]


class JobHistory:
    """Each public method is one step at the time `at`. `assign` comes first."""

    def __init__(
        self, product: Product, garment: catalogue.Garment, staff: DepartmentStaff, random: Random
    ) -> None:
        self.product = product
        self.garment = garment
        self.staff = staff
        self.random = random
        self.job = Job(
            id=uuid4(),
            product_id=product.id,
            department_id=product.department_id,
            assigned_by_id=staff.supervisor.id,
            rework_count=0,
            version=0,
        )
        self.records: list[Base] = [self.job]
        self.forms: list[TailoringForm] = []
        self.workers: list[Employee] = []
        self.faulty_measurement_name: str | None = None

    def assign(self, at: datetime) -> None:
        self.product.current_job_id = self.job.id
        self.job.assigned_at = at
        if self.random.random() < TEAM_JOB_SHARE:
            self._set_assignee(self.random.choice(list(self.staff.members_by_team)))
        else:
            self._set_assignee(self.random.choices(self.staff.tailors, TAILOR_WEIGHTS)[0])
        self._record_write(at, self.staff.supervisor, JobStatus.IN_PROGRESS)

    def reassign(self, at: datetime) -> None:
        previous = {
            "previous_employee_id": self.job.employee_id,
            "previous_team_id": self.job.team_id,
        }
        others = [tailor for tailor in self.staff.tailors if tailor not in self.workers]
        self._set_assignee(self.random.choice(others))
        self._record_write(at, self.staff.supervisor, self.job.status, **previous)

    def pause(self, at: datetime) -> None:
        reason = self.random.choices(list(PauseReason), [5, 4, 2, 2, 1, 1])[0]
        self.job.pause_reason = reason
        self._record_write(at, self.workers[0], JobStatus.PAUSED, pause_reason=reason)

    def resume(self, at: datetime) -> None:
        self.job.pause_reason = None
        self._record_write(at, self.workers[0], JobStatus.IN_PROGRESS)

    def submit(self, at: datetime) -> None:
        self.faulty_measurement_name = None
        self._submit_form(at)

    def submit_out_of_tolerance(self, at: datetime) -> None:
        self.faulty_measurement_name = self.random.choice(self.product.targets)["name"]
        self._submit_form(at)

    def approve(self, at: datetime) -> None:
        comment = self.random.choice(catalogue.APPROVAL_COMMENTS)
        self.job.approved_at = self.product.approved_at = at
        self._review_form(at, Decision.APPROVED, comment, [])

    def reject(self, at: datetime) -> None:
        if self.faulty_measurement_name:
            reason = RejectionReason.MEASUREMENT
            comment = f"{self.faulty_measurement_name} is out of tolerance. Please bring it in."
        else:
            reasons = list(catalogue.REJECTION_COMMENTS)
            reason = self.random.choices(reasons, [6, 1, 2, 3, 3, 2])[0]
            comment = catalogue.REJECTION_COMMENTS[reason]
        self._review_form(at, Decision.REJECTED, comment, [reason])
        self._record_event(at, self.staff.supervisor, JobStatus.IN_PROGRESS)
        self.job.completed_at = None
        self.job.rework_count += 1

    def _set_assignee(self, assignee: Employee | Team) -> None:
        if isinstance(assignee, Team):
            self.job.employee_id, self.job.team_id = None, assignee.id
            self.workers = self.staff.members_by_team[assignee]
        else:
            self.job.employee_id, self.job.team_id = assignee.id, None
            self.workers = [assignee]

    def _build_measurement(self, target: dict[str, Any]) -> dict[str, Any]:
        is_faulty = target["name"] == self.faulty_measurement_name
        factor = self.random.uniform(1.6, 2.4) if is_faulty else self.random.uniform(-0.7, 0.7)
        value = round(target["value"] + factor * target["tolerance"], 1)
        return {"name": target["name"], "value": value, "unit": target["unit"]}

    def _build_measurements(self) -> list[dict[str, Any]]:
        measurements = [self._build_measurement(target) for target in self.product.targets]
        if not self.forms:
            return measurements
        # A rework changes only what was, or now is, out of tolerance.
        return [
            new
            if new["name"] == self.faulty_measurement_name
            or abs(old["value"] - target["value"]) > target["tolerance"]
            else old
            for target, old, new in zip(
                self.product.targets, self.forms[-1].measurements, measurements, strict=True
            )
        ]

    def _submit_form(self, at: datetime) -> None:
        form = TailoringForm(
            id=uuid4(),
            job_id=self.job.id,
            attempt=len(self.forms) + 1,
            submitted_by_id=self.workers[0].id,
            submitted_at=at,
            measurements=self._build_measurements(),
            alterations=self.random.sample(self.garment.alterations, self.random.randint(1, 2)),
            notes=catalogue.REWORK_NOTE if self.forms else self.random.choice(catalogue.FORM_NOTES),
        )
        self.forms.append(form)
        self.records.append(form)
        self.job.credited_employee_ids = sorted(worker.id for worker in self.workers)
        self.job.completed_at = at
        self.job.pending_form_id = form.id
        self._record_write(at, self.workers[0], JobStatus.COMPLETED, form_id=form.id)

    def _review_form(
        self, at: datetime, decision: Decision, comment: str, reasons: list[RejectionReason]
    ) -> None:
        reviewer = self.staff.supervisor
        form_id = self.forms[-1].id
        self.records.append(
            Review(
                job_id=self.job.id,
                form_id=form_id,
                decision=decision,
                comment=comment,
                reasons=reasons,
                reviewer_id=reviewer.id,
                at=at,
            )
        )
        self.job.pending_form_id = None
        status = JobStatus(decision.value)
        self._record_write(at, reviewer, status, form_id=form_id, comment=comment or None)

    def _record_write(
        self, at: datetime, actor: User | Employee, status: JobStatus, **details: object
    ) -> None:
        self.job.version += 1
        self.job.updated_at = at
        if status != self.job.status:
            self.job.status_version = self.job.version
        self._record_event(at, actor, status, **details)

    def _record_event(
        self, at: datetime, actor: User | Employee, status: JobStatus, **details: object
    ) -> None:
        self.records.append(
            StatusEvent(
                job_id=self.job.id,
                from_status=self.job.status,
                to_status=status,
                at=at,
                actor_user_id=actor.id if isinstance(actor, User) else None,
                actor_employee_id=actor.id if isinstance(actor, Employee) else None,
                employee_id=self.job.employee_id,
                team_id=self.job.team_id,
                **details,
            )
        )
        self.job.status = status
