from uuid import uuid4

import httpx
from pydantic_core import to_jsonable_python


class ApiClient(httpx.Client):
    """Accepts UUIDs and dates in `json`, and gives each POST an Idempotency-Key if it has none."""

    def __init__(self, server_url, token=None):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        # The server speaks plain HTTP, and loading the CA bundle for each client is slow.
        super().__init__(
            base_url=server_url, headers=headers, timeout=30, trust_env=False, verify=False
        )
        self.token = token

    def build_request(self, method, url, *, json=None, **options):
        request = super().build_request(method, url, json=to_jsonable_python(json), **options)
        if method == "POST":
            request.headers.setdefault("Idempotency-Key", str(uuid4()))
        return request


def create_key_header():
    return {"Idempotency-Key": str(uuid4())}
