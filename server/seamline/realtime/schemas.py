from typing import Annotated, Literal

from pydantic import Field, RootModel

from seamline.notifications.schemas import Notification
from seamline.products.schemas import ProductRow
from seamline.schemas import ApiModel, RequestModel
from seamline.worker_api.schemas import WorkerJob


class AuthenticateMessage(RequestModel):
    """The first message of a client, on either WebSocket."""

    type: Literal["authenticate"]
    token: str


class ReadyMessage(ApiModel):
    type: Literal["ready"]


class HeartbeatMessage(ApiModel):
    type: Literal["heartbeat"]


class RowsMessage(ApiModel):
    type: Literal["rows"]
    rows: list[ProductRow]
    removed_ids: list[str]


class StaffChangedMessage(ApiModel):
    type: Literal["staffChanged"]


class NotificationMessage(ApiModel):
    type: Literal["notification"]
    notification: Notification


class JobsMessage(ApiModel):
    """The employee's complete job list. It replaces the previous one."""

    type: Literal["jobs"]
    jobs: list[WorkerJob]


class ServerMessage(RootModel[object]):
    """A message on the manager app's WebSocket, /ws."""

    root: Annotated[
        ReadyMessage | HeartbeatMessage | RowsMessage | StaffChangedMessage | NotificationMessage,
        Field(discriminator="type"),
    ]


class WorkerMessage(RootModel[object]):
    """A message on the worker app's WebSocket, /worker/ws."""

    root: Annotated[ReadyMessage | HeartbeatMessage | JobsMessage, Field(discriminator="type")]
