import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from fieldround.app import create_app
from fieldround.core.settings import get_settings
from fieldround.events import sockets
from tests.factories import update_row
from tests.helpers import connect_events, create_token


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


@pytest.mark.parametrize(
    "message", ['{"type": "authenticate", "accessToken": "bad"}', '{"type": "heartbeat"}', "{"]
)
def test_a_first_message_without_a_valid_token_closes_with_4401(client, message):
    with client.websocket_connect("/events") as socket:
        socket.send_text(message)

        assert receive_close_code(socket) == 4401


def test_a_silent_socket_closes_with_4401(client, monkeypatch):
    monkeypatch.setattr(sockets, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    with client.websocket_connect("/events") as socket:
        assert receive_close_code(socket) == 4401


def test_a_socket_closes_with_4401_when_its_token_expires(client, rep, monkeypatch):
    monkeypatch.setattr(get_settings(), "access_token_lifetime_seconds", 2)

    with connect_events(client, rep) as socket:
        assert receive_close_code(socket) == 4401


def test_a_deactivated_member_cannot_connect(client, rep):
    update_row(rep, active=False)

    with client.websocket_connect("/events") as socket:
        socket.send_json({"type": "authenticate", "accessToken": create_token(rep)})

        assert receive_close_code(socket) == 4403


def test_deactivation_closes_an_open_socket_with_4403(client, rep):
    with connect_events(client, rep) as socket:
        update_row(rep, active=False)

        assert receive_close_code(socket) == 4403


def test_a_heartbeat_is_answered(client, rep):
    with connect_events(client, rep) as socket:
        socket.send_json({"type": "heartbeat"})

        assert socket.receive_json() == {"type": "heartbeat"}


def test_without_redis_the_socket_closes_so_that_the_phone_polls(rep, redis_outage, monkeypatch):
    monkeypatch.setattr(sockets, "HUB_TIMEOUT_SECONDS", 0.05)

    with TestClient(create_app()) as client, client.websocket_connect("/events") as socket:
        socket.send_json({"type": "authenticate", "accessToken": create_token(rep)})

        assert receive_close_code(socket) == 1013
