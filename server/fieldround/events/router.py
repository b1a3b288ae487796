from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from fieldround.events.sockets import serve_socket

router = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        close_code = await serve_socket(websocket, websocket.app.state.event_hub)
        await websocket.close(close_code)
