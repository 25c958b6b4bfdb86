"""No route's query count grows with the rows that it reads or writes."""

from uuid import uuid4

import pytest
from sqlalchemy import event

from seamline.enums import Decision, JobStatus, Role
from seamline.forms.models import Review
from seamline.jobs.models import StatusEvent
from seamline.notifications.models import Notification
from tests.job_requests import assign_job, write_job
from tests.product_requests import create_products
from tests.submissions import encode_image, post_form

CANCELLATION = {"baseVersion": 1, "reason": "Withdrawn"}


class Workshop:
    """An order and a team, with `row_count` rows of every kind that a route lists."""

    def __init__(self, factory, create_client, row_count):
        self.factory = factory
        self.row_count = row_count
        self.user = factory.create_user(Role.ADMIN)
        self.admin = create_client(self.user)
        self.members = [factory.create_employee() for _ in range(row_count)]
        self.worker = create_client(self.members[0])
        self.team = factory.create_team(self.members)
        self.order = factory.create_order()
        self.job = self.create_job(JobStatus.IN_PROGRESS)
        self.form = factory.create_form(self.job, attempt=2)
        self.notification_ids = []
        for member in self.members:
            self.add_rows(member)

    def create_job(self, status):
        product = self.factory.create_product(order_id=self.order.id, garment_type=uuid4().hex)
        return self.factory.create_job(product, self.team, status)

    def add_rows(self, member):
        factory = self.factory
        factory.create_department()
        factory.create_token(factory.create_user())
        factory.create_token(self.user)
        factory.create_team([member])
        factory.create_photo(self.form.id)
        factory.create_product(order_id=factory.create_order().id)
        factory.create_job(
            assignee=member, status=JobStatus.APPROVED, credited_employee_ids=[member.id]
        )
        job = self.create_job(JobStatus.COMPLETED)
        form = {"job_id": job.id, "form_id": job.pending_form_id}
        notification = factory.save(Notification(user_id=self.user.id, **form))
        self.notification_ids.append(notification.id)
        factory.save(
            Review(decision=Decision.REJECTED, comment="Uneven", reviewer_id=self.user.id, **form)
        )
        for job_id in (self.job.id, job.id):
            factory.save(
                StatusEvent(
                    job_id=job_id,
                    to_status=JobStatus.IN_PROGRESS,
                    actor_employee_id=member.id,
                    team_id=self.team.id,
                )
            )

    def get_report(self, name):
        today = self.factory.today
        return self.admin.get(f"/reports/{name}", params={"startDate": today, "endDate": today})

    def build_team_fields(self, members):
        return {"name": uuid4().hex, "memberIds": [member.id for member in members]}

    def create_employees(self):
        return [self.factory.create_employee() for _ in range(self.row_count)]


REQUESTS = {
    "get_working_set": lambda shop: shop.admin.get("/working-set"),
    "search_products": lambda shop: shop.admin.get("/products?query=P-0"),
    "get_product": lambda shop: shop.admin.get(f"/product?id={shop.job.product_id}"),
    "create_products": lambda shop: create_products(
        shop.admin, shop.factory, [uuid4().hex for _ in range(shop.row_count)]
    ),
    "list_garment_types": lambda shop: shop.admin.get("/garment-types"),
    "list_orders": lambda shop: shop.admin.get("/orders"),
    "get_order": lambda shop: shop.admin.get(f"/orders/{shop.order.id}"),
    "update_order": lambda shop: shop.admin.patch(
        f"/orders/{shop.order.id}", json={"baseVersion": 1, "customerRef": "Hotel"}
    ),
    "cancel_order": lambda shop: shop.admin.post(
        f"/orders/{shop.order.id}/cancel", json=CANCELLATION
    ),
    "assign_job": lambda shop: assign_job(shop.admin, shop.factory.create_product(), shop.team),
    "reassign_job": lambda shop: write_job(
        shop.admin, shop.job, "reassign", assigneeType="team", assigneeId=shop.team.id
    ),
    "get_form": lambda shop: shop.admin.get(f"/forms/{shop.form.id}"),
    "get_staff": lambda shop: shop.admin.get("/staff"),
    "update_employee": lambda shop: shop.admin.patch(
        f"/employees/{shop.members[0].id}", json={"baseVersion": 1, "active": False}
    ),
    "create_team": lambda shop: shop.admin.post(
        "/teams",
        json=shop.build_team_fields(shop.members) | {"departmentId": shop.team.department_id},
    ),
    "update_team": lambda shop: shop.admin.patch(
        f"/teams/{shop.team.id}",
        json=shop.build_team_fields(shop.create_employees()) | {"baseVersion": 1},
    ),
    "list_users": lambda shop: shop.admin.get("/users"),
    "revoke_user_sessions": lambda shop: shop.admin.delete(f"/users/{shop.user.id}/sessions"),
    "list_notifications": lambda shop: shop.admin.get("/notifications"),
    "mark_notifications_read": lambda shop: shop.admin.post(
        "/notifications/read", json={"ids": shop.notification_ids}
    ),
    "list_worker_jobs": lambda shop: shop.worker.get("/worker/jobs"),
    "submit_form": lambda shop: post_form(shop.worker, shop.job, [encode_image()] * shop.row_count),
    "get_labels": lambda shop: shop.admin.get(f"/labels?orderId={shop.order.id}&layout=a4"),
    "get_approval_report": lambda shop: shop.get_report("approvals"),
    "get_pending_report": lambda shop: shop.get_report("pending"),
}

SINGLE_RECORD_ROUTES = {
    *("get_health", "request_code", "verify_code", "get_current_user", "sign_out"),
    *("update_product", "delete_product", "cancel_product", "get_target_template", "create_order"),
    *("pause_job", "resume_job", "approve_job", "reject_job", "get_photo"),
    *("create_department", "update_department", "create_employee", "create_user", "update_user"),
    *("create_pairing_code", "revoke_pairing", "pair_worker", "get_current_worker"),
    *("register_push_token", "pause_worker_job", "resume_worker_job"),
}


def count_queries(app, send_request, workshop):
    engine = app.state.session_factory.kw["bind"].sync_engine
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        send_request(workshop).raise_for_status()
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_every_route_is_counted_or_handles_one_record(app):
    operation_ids = {
        operation["operationId"]
        for operations in app.openapi()["paths"].values()
        for operation in operations.values()
    }

    assert operation_ids == REQUESTS.keys() | SINGLE_RECORD_ROUTES


@pytest.mark.parametrize("route", REQUESTS)
def test_query_count_does_not_grow_with_the_rows(app, factory, create_client, route):
    small_count, large_count = (
        count_queries(app, REQUESTS[route], Workshop(factory, create_client, row_count))
        for row_count in (2, 5)
    )

    assert large_count == small_count > 0
