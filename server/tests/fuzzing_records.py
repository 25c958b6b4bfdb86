"""Replaces generated references with real ones, so that fuzzed requests get past the look-ups."""

from functools import cached_property

from seamline.auth.models import SignInCode
from seamline.auth.tokens import hash_code
from seamline.enums import JobStatus
from tests.submissions import encode_image

SIGN_IN_CODE = "123456"

JOB_STATUS_BY_OPERATION = {
    "resume_job": JobStatus.PAUSED,
    "resume_worker_job": JobStatus.PAUSED,
    "approve_job": JobStatus.COMPLETED,
    "reject_job": JobStatus.COMPLETED,
    "get_form": JobStatus.COMPLETED,
    "get_photo": JobStatus.COMPLETED,
}


class FuzzingRecords:
    """The records of one request. Each is created when a parameter first refers to it."""

    def __init__(self, factory, admin_client, operation_id):
        self.factory = factory
        self.admin_client = admin_client
        self.operation_id = operation_id

    @cached_property
    def employee(self):
        return self.factory.create_employee()

    @cached_property
    def product(self):
        return self.factory.create_product()

    @cached_property
    def job(self):
        status = JOB_STATUS_BY_OPERATION.get(self.operation_id, JobStatus.IN_PROGRESS)
        return self.factory.create_job(self.product, self.employee, status)

    def replace_references(self, values):
        """Replace the references in the dictionary `values`, and leave other fields as they are."""
        factory = self.factory
        getters = {
            "id": lambda: self.product.id,
            "productId": lambda: self.product.id,
            "orderId": lambda: str(self.product.order_id),
            "jobId": lambda: str(self.job.id),
            "formId": lambda: str(self.job.pending_form_id),
            "key": lambda: factory.create_photo(self.job.pending_form_id).key,
            "departmentId": lambda: str(factory.department.id),
            "employeeId": lambda: str(self.employee.id),
            "assigneeId": lambda: str(factory.create_employee().id),
            "assigneeType": lambda: "employee",
            "memberIds": lambda: [str(self.employee.id)],
            "teamId": lambda: str(factory.create_team([self.employee]).id),
            "userId": lambda: str(factory.create_user().id),
            "startDate": factory.today.isoformat,
            "endDate": factory.today.isoformat,
        }
        match self.operation_id:
            case "assign_job":
                del getters["jobId"]
                getters["previousJobId"] = lambda: None
            case "create_products" if not values.get("newOrder"):
                values.setdefault("orderId", None)
            case "get_labels":
                values.pop("orderId", None)
                values.setdefault("productId", None)
            case "submit_form":
                getters["photos"] = lambda: [encode_image()]
            case "pair_worker":
                getters["code"] = self.create_pairing_code
            case "verify_code":
                getters |= {"email": self.create_address_with_code, "code": lambda: SIGN_IN_CODE}
        values.update({name: getters[name]() for name in values if name in getters})

    def create_pairing_code(self):
        return self.admin_client.post(f"/employees/{self.employee.id}/pairing-code").json()["code"]

    def create_address_with_code(self):
        email = self.factory.create_user().email
        code_hash = hash_code(SIGN_IN_CODE, email, self.factory.settings.jwt_secret)
        return self.factory.save(SignInCode(email=email, code_hash=code_hash)).email
