"""Imports every domain's models, so that `metadata` describes the whole database."""

from importlib import import_module

from seamline.database import Base

MODEL_MODULES = (
    "auth.models",
    "forms.models",
    "idempotency",
    "jobs.models",
    "notifications.models",
    "orders.models",
    "products.models",
    "staff.models",
    "worker_api.models",
)

for module_name in MODEL_MODULES:
    import_module(f"seamline.{module_name}")

metadata = Base.metadata
