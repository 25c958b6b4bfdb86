import re

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEGABYTE = 1024 * 1024
MAX_JSON_MEGABYTES = 1
MAX_PHOTO_MEGABYTES = 20
MAX_PHOTO_COUNT = 12
MAX_UPLOAD_MEGABYTES = MAX_PHOTO_COUNT * MAX_PHOTO_MEGABYTES + MAX_JSON_MEGABYTES

UPLOAD_PATH = re.compile(r"/worker/jobs/[^/]+/form$")


class BodyLimitMiddleware:
    """Stops reading a request body at its limit, with or without a Content-Length.

    FastAPI's own `max_body_size` answers without an `ErrorBody` and does not name the limit.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        is_upload = UPLOAD_PATH.search(scope["path"]) is not None
        max_megabytes = MAX_UPLOAD_MEGABYTES if is_upload else MAX_JSON_MEGABYTES
        received_size = 0

        def check_size(size: int) -> None:
            if size > max_megabytes * MEGABYTE:
                # FastAPI turns any other exception raised while it reads a body into a 400.
                raise HTTPException(413, f"The request body must be at most {max_megabytes} MB.")

        async def receive_within_limit() -> Message:
            nonlocal received_size
            check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_size += len(message.get("body", b""))
            check_size(received_size)
            return message

        await self.app(scope, receive_within_limit, send)
