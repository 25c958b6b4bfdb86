from datetime import timedelta
from functools import cached_property
from itertools import count
from uuid import uuid4

from seamline.auth.models import UserSession
from seamline.auth.tokens import Audience, TokenClaims, encode_token
from seamline.clock import get_current_time, get_workshop_date
from seamline.enums import JobStatus, PhotoSize, Role
from seamline.forms.models import Photo, TailoringForm
from seamline.jobs.models import Job
from seamline.orders.models import Order
from seamline.photos.storage import create_photo_key, get_photo_path
from seamline.products.models import Product
from seamline.staff.models import Department, Employee, Team, TeamMember, User
from seamline.worker_api.models import WorkerSession


class Factory:
    """Creates committed records. Keyword arguments set columns.

    Unless told otherwise, records belong to `department` and products to `order`.
    """

    def __init__(self, session, settings):
        self.session = session
        self.settings = settings
        self.numbers = count(1)

    @cached_property
    def department(self):
        return self.create_department()

    @cached_property
    def order(self):
        return self.create_order()

    @cached_property
    def assigner(self):
        """The assigner of factory jobs. Inactive, so that it receives no notifications."""
        return self.create_user(active=False)

    @property
    def today(self):
        return get_workshop_date(self.settings.workshop_time_zone)

    def save(self, record):
        self.session.add(record)
        self.session.commit()
        return record

    def create_department(self, **values):
        return self.save(Department(**{"name": f"Department {next(self.numbers)}", **values}))

    def create_user(self, role=Role.MANAGER, **values):
        number = next(self.numbers)
        defaults = {"display_name": f"User {number}", "email": f"user{number}@example.com"}
        if role == Role.SUPERVISOR:
            defaults["department_id"] = self.department.id
        return self.save(User(role=role, **defaults | values))

    def create_employee(self, **values):
        defaults = {"name": f"Employee {next(self.numbers)}", "department_id": self.department.id}
        return self.save(Employee(**defaults | values))

    def create_team(self, members=(), **values):
        defaults = {"name": f"Team {next(self.numbers)}", "department_id": self.department.id}
        team = self.save(Team(**defaults | values))
        for member in members:
            self.save(TeamMember(team_id=team.id, employee_id=member.id))
        return team

    def create_order(self, **values):
        defaults = {
            "order_number": f"ORDER-{next(self.numbers):04}",
            "customer_ref": "Customer",
            "due_date": self.today + timedelta(days=14),
        }
        return self.save(Order(**defaults | values))

    def create_product(self, **values):
        defaults = {
            "id": f"P-{next(self.numbers):04}",
            "order_id": values.get("order_id") or self.order.id,
            "department_id": self.department.id,
            "garment_type": "Shirt",
            "due_date": self.today + timedelta(days=7),
        }
        if values.get("cancelled_at"):
            defaults["cancellation_reason"] = "Withdrawn"
        return self.save(Product(**defaults | values))

    def create_job(self, product=None, assignee=None, status=JobStatus.IN_PROGRESS, **values):
        """Create the product's current job, without events. A completed job gets a form."""
        product = product or self.create_product()
        assignee = assignee or self.create_employee(department_id=product.department_id)
        assignee_column = "team_id" if isinstance(assignee, Team) else "employee_id"
        job = self.save(
            Job(
                product_id=product.id,
                department_id=product.department_id,
                assigned_by_id=self.assigner.id,
                **{assignee_column: assignee.id},
            )
        )
        if status == JobStatus.COMPLETED:
            job.pending_form_id = self.create_form(job).id
        if status in (JobStatus.COMPLETED, JobStatus.APPROVED):
            job.completed_at = get_current_time()
        if status == JobStatus.APPROVED:
            job.approved_at = get_current_time()
        job.status = status
        for column, value in values.items():
            setattr(job, column, value)
        product.current_job_id = job.id
        product.approved_at = job.approved_at
        return self.save(job)

    def create_form(self, job, **values):
        defaults = {
            "attempt": job.rework_count + 1,
            "submitted_by_id": job.employee_id or self.create_employee().id,
        }
        return self.save(TailoringForm(job_id=job.id, **defaults | values))

    def create_photo(self, form_id):
        """Create a photo whose files hold the name of their size."""
        key = create_photo_key()
        for size in PhotoSize:
            path = get_photo_path(self.settings.photo_directory, key, size)
            path.parent.mkdir(exist_ok=True)
            path.write_text(size)
        return self.save(Photo(key=key, form_id=form_id, position=next(self.numbers)))

    def create_token(self, actor):
        """Create a session for a user or an employee, and return its token."""
        claims = TokenClaims(actor.id, uuid4(), get_current_time() + timedelta(hours=1))
        columns = {"id": claims.session_id, "expires_at": claims.expires_at}
        if isinstance(actor, Employee):
            self.save(WorkerSession(employee_id=actor.id, **columns))
            return encode_token(claims, Audience.WORKER, self.settings.jwt_secret)
        self.save(UserSession(user_id=actor.id, **columns))
        return encode_token(claims, Audience.MANAGER, self.settings.jwt_secret)
