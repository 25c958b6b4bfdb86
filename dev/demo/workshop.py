"""Loads the demo workshop. Its content is the same on every run; its dates are relative to now."""

from collections import Counter
from datetime import datetime, timedelta
from random import Random
from typing import Any
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo import catalogue, staff
from dev.demo.job_history import JobHistory
from dev.demo.orders import OrderPlan, plan_orders
from dev.demo.photo_library import SCENE_NAMES, PhotoLibrary, create_photo_library, link_photo
from dev.demo.scenarios import Scenario, plan_steps
from dev.demo.working_hours import HOURS_PER_DAY, subtract_working_hours
from seamline.clock import get_current_time
from seamline.config import Settings
from seamline.database import Base
from seamline.enums import Priority
from seamline.forms.models import Photo
from seamline.models import metadata
from seamline.notifications.models import Notification
from seamline.orders.models import Order
from seamline.products.models import Product
from seamline.worker_api.models import WorkerSession

RANDOM_SEED = 7
FIRST_ORDER_NUMBER = 2401
FIRST_PRODUCT_NUMBER = 1001
NOTIFICATION_PERIOD = timedelta(days=2)
PAIRING_PERIOD = timedelta(days=365)


class WorkshopBuilder:
    def __init__(self, settings: Settings, photo_library: PhotoLibrary) -> None:
        self.photo_directory = settings.photo_directory
        self.photo_library = photo_library
        self.now = get_current_time().astimezone(settings.workshop_time_zone)
        self.random = Random(RANDOM_SEED)
        self.product_counts: Counter[str] = Counter()
        self.admin = staff.build_admin()
        self.manager = staff.build_manager()
        self.staff_by_department = {
            name: staff.build_department_staff(name) for name in staff.SUPERVISORS
        }
        self.records: list[Base] = [self.admin, self.manager, staff.build_inactive_manager()]
        for department_staff in self.staff_by_department.values():
            self.records += staff.list_staff_records(department_staff)
            self.records += [
                WorkerSession(employee_id=tailor.id, expires_at=self.now + PAIRING_PERIOD)
                for tailor in department_staff.tailors
            ]

    def add_order(self, index: int, plan: OrderPlan) -> None:
        order = Order(
            id=uuid4(),
            order_number=f"ORD-{FIRST_ORDER_NUMBER + index}",
            customer_ref=plan.customer_ref,
            due_date=self.now.date() + timedelta(days=plan.due_in_days),
        )
        products = []
        first_activity_time = self.now
        for garment, scenario in plan.items:
            product = self._build_product(order, garment)
            products.append(product)
            start_time = self._add_history(product, garment, scenario, plan)
            first_activity_time = min(first_activity_time, start_time)

        order.created_at = subtract_working_hours(first_activity_time, HOURS_PER_DAY)
        for product in products:
            product.created_at = order.created_at
        self.records += [order, *products]

    def _build_product(self, order: Order, garment: catalogue.Garment) -> Product:
        is_uniform = order.customer_ref == catalogue.UNIFORM_CUSTOMER
        prefix = "UNI" if is_uniform else garment.id_prefix
        number = self.product_counts[prefix]
        self.product_counts[prefix] += 1
        product = Product(
            id=f"UNI-{number + 1:03}"
            if is_uniform
            else f"{prefix}-{FIRST_PRODUCT_NUMBER + number}",
            order_id=order.id,
            department_id=self.staff_by_department[garment.department_name].department.id,
            garment_type=garment.name,
            instructions=catalogue.UNIFORM_INSTRUCTIONS,
            priority=Priority.NORMAL,
            due_date=order.due_date,
            targets=self._build_targets(garment),
        )
        if not is_uniform:
            product.instructions = self.random.choice(garment.instructions)
            product.priority = self.random.choices(list(Priority), [2, 12, 4, 2])[0]
            product.due_date -= timedelta(days=self.random.choice([0, 0, 1]))
        return product

    def _build_targets(self, garment: catalogue.Garment) -> list[dict[str, Any]]:
        size_factor = self.random.choice([0.94, 0.97, 1, 1, 1.03, 1.06])
        return [
            {**target, "value": round(target["value"] * size_factor * 2) / 2}
            for target in catalogue.TARGETS_BY_GARMENT[garment.name]
        ]

    def _add_history(
        self, product: Product, garment: catalogue.Garment, scenario: Scenario, plan: OrderPlan
    ) -> datetime:
        """Return the time of the first step."""
        steps = plan_steps(scenario, self.random)
        if not steps:
            return self.now

        if scenario is Scenario.APPROVED:
            hours_ago = self.random.uniform(*plan.approval_days_ago) * HOURS_PER_DAY
        else:
            hours_ago = self.random.uniform(0.2, 12)
        step_times: list[datetime] = []
        for _ in steps:
            step_times.insert(0, subtract_working_hours(self.now, hours_ago))
            hours_ago += self.random.uniform(2, 12)

        department_staff = self.staff_by_department[garment.department_name]
        history = JobHistory(product, garment, department_staff, self.random)
        for step, at in zip(steps, step_times, strict=True):
            step(history, at)
        self.records += history.records
        self._add_photos(history)
        self._add_notifications(history)

        if scenario is Scenario.CANCELLED:
            product.cancelled_at = subtract_working_hours(self.now, 0.1)
            product.cancelled_by_id = self.manager.id
            product.cancellation_reason = "The role was cut from the production."
            product.version = 2
        return step_times[0]

    def _add_photos(self, history: JobHistory) -> None:
        scene_names = SCENE_NAMES[:1] if history.job.approved_at else SCENE_NAMES
        for form in history.forms:
            for position, scene_name in enumerate(scene_names):
                source_paths = self.photo_library[f"{history.garment.name.lower()}-{scene_name}"]
                key = link_photo(self.photo_directory, source_paths)
                self.records.append(Photo(key=key, form_id=form.id, position=position))

    def _add_notifications(self, history: JobHistory) -> None:
        for form in history.forms:
            is_pending = form.id == history.job.pending_form_id
            if is_pending or self.now - form.submitted_at < NOTIFICATION_PERIOD:
                self.records += [
                    Notification(
                        user_id=user.id,
                        job_id=form.job_id,
                        form_id=form.id,
                        read=not is_pending,
                        at=form.submitted_at,
                    )
                    for user in (self.admin, self.manager, history.staff.supervisor)
                ]


async def load_demo_workshop(session: AsyncSession, settings: Settings) -> None:
    builder = WorkshopBuilder(settings, await create_photo_library(settings.photo_directory))
    for index, plan in enumerate(plan_orders(builder.random)):
        builder.add_order(index, plan)
    # The models have no relationships, so the session does not order inserts by foreign key.
    for table in metadata.sorted_tables:
        session.add_all(record for record in builder.records if record.__table__ is table)
        await session.flush()
