import asyncio
import logging

from fastapi import APIRouter, WebSocket
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from seamline.auth.tokens import TokenClaims, UnauthenticatedError, decode_token
from seamline.config import AppSettings, Settings
from seamline.database import SessionFactory
from seamline.errors import ApiError
from seamline.realtime.client import Client, CloseCode, close_websocket
from seamline.realtime.feed import Feed, get_close_code
from seamline.realtime.hub import Hub
from seamline.realtime.schemas import AuthenticateMessage

logger = logging.getLogger(__name__)

HANDSHAKE_TIMEOUT_SECONDS = 10

router = APIRouter()


@router.websocket("/ws")
async def serve_manager_socket(websocket: WebSocket, settings: AppSettings) -> None:
    hub: Hub = websocket.app.state.hub
    await _serve_socket(websocket, settings, hub, hub.manager_feed)


@router.websocket("/worker/ws")
async def serve_worker_socket(websocket: WebSocket, settings: AppSettings) -> None:
    hub: Hub = websocket.app.state.hub
    await _serve_socket(websocket, settings, hub, hub.worker_feed)


async def _serve_socket(websocket: WebSocket, settings: Settings, hub: Hub, feed: Feed) -> None:
    await websocket.accept()
    try:
        async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
            claims = await _receive_claims(websocket, settings, feed)
            await hub.is_listening.wait()
    except TimeoutError:
        await close_websocket(websocket, CloseCode.RESYNCHRONIZE)
        return
    except ApiError as error:
        await close_websocket(websocket, get_close_code(error))
        return

    client = Client(claims)
    feed.clients.add(client)
    try:
        await _subscribe_client(websocket.app.state.session_factory, feed, client)
        await client.serve(websocket)
    finally:
        feed.remove_client(client)


async def _receive_claims(websocket: WebSocket, settings: Settings, feed: Feed) -> TokenClaims:
    """Read the token from the first message. In the URL it would end up in access logs."""
    frame = await websocket.receive()
    try:
        message = AuthenticateMessage.model_validate_json(frame.get("text") or "")
    except ValidationError:
        raise UnauthenticatedError from None
    return decode_token(message.token, feed.audience, settings.jwt_secret)


async def _subscribe_client(session_factory: SessionFactory, feed: Feed, client: Client) -> None:
    try:
        async with session_factory() as session:
            await feed.subscribe_client(session, client)
    except ApiError as error:
        client.close(get_close_code(error))
    except SQLAlchemyError as error:
        logger.warning("Authenticating a WebSocket failed: %s", error)
        client.close(CloseCode.RESYNCHRONIZE)
