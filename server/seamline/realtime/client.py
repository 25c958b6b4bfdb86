"""One WebSocket connection, with a send queue of its own so that it cannot block another."""

import asyncio
from contextlib import suppress
from datetime import UTC, datetime
from enum import IntEnum

from fastapi import WebSocket, WebSocketDisconnect

from seamline.auth.tokens import TokenClaims
from seamline.realtime.schemas import ReadyMessage

MAX_QUEUED_MESSAGES = 512
CLOSE_TIMEOUT_SECONDS = 5
READY_MESSAGE = ReadyMessage(type="ready").model_dump_json()


class CloseCode(IntEnum):
    NORMAL = 1000
    RESYNCHRONIZE = 1012
    TOO_SLOW = 1013
    UNAUTHENTICATED = 4401
    NO_ACCESS = 4403


class Client:
    def __init__(self, claims: TokenClaims) -> None:
        self.claims = claims
        self._is_ready = False
        self._messages: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_MESSAGES)
        self._close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()

    def mark_ready(self) -> None:
        """Send `ready`. Nothing is sent before it."""
        self._is_ready = True
        self.send(READY_MESSAGE)

    def send(self, message: str) -> None:
        """Queue `message` without waiting. A client whose queue is full is closed."""
        if not self._is_ready or self._close_code.done():
            return
        try:
            self._messages.put_nowait(message)
        except asyncio.QueueFull:
            self.close(CloseCode.TOO_SLOW)

    def close(self, code: CloseCode) -> None:
        if not self._close_code.done():
            self._close_code.set_result(code)

    async def serve(self, websocket: WebSocket) -> None:
        """Forward queued messages until either side closes or the token expires."""
        lifetime_seconds = (self.claims.expires_at - datetime.now(UTC)).total_seconds()
        async with asyncio.TaskGroup() as task_group:
            tasks = [
                task_group.create_task(self._forward_messages(websocket)),
                task_group.create_task(self._wait_for_disconnect(websocket)),
            ]
            await asyncio.wait([self._close_code], timeout=lifetime_seconds)
            # Takes effect only if the wait timed out, that is, when the token has expired.
            self.close(CloseCode.UNAUTHENTICATED)
            for task in tasks:
                task.cancel()
        await close_websocket(websocket, self._close_code.result())

    async def _forward_messages(self, websocket: WebSocket) -> None:
        # uvicorn raises RuntimeError for a send on a connection that it has already closed.
        with suppress(WebSocketDisconnect, RuntimeError):
            while True:
                await websocket.send_text(await self._messages.get())
        self.close(CloseCode.NORMAL)

    async def _wait_for_disconnect(self, websocket: WebSocket) -> None:
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
        self.close(CloseCode.NORMAL)


async def close_websocket(websocket: WebSocket, code: CloseCode) -> None:
    """Send a close frame, unless the peer has disconnected or has stopped reading."""
    with suppress(WebSocketDisconnect, RuntimeError, TimeoutError):
        async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
            await websocket.close(code)
