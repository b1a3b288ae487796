from contextlib import suppress
from uuid import UUID

import pytest
from fastapi.testclient import TestClient

from fieldround.app import create_app
from fieldround.core.database import open_transaction
from fieldround.core.events import publish_positions
from fieldround.core.schemas import Schema
from fieldround.territories.models import TerritoryRow
from tests.factories import create_territory, update_row
from tests.helpers import connect_events


class Position(Schema):
    member_id: UUID
    lat: float


def publish_position(member, lat=19.0):
    with open_transaction() as session:
        publish_positions(session, member.company_id, [Position(member_id=member.id, lat=lat)])


def build_positions_message(member, lat=19.0):
    return {"type": "positions", "positions": [{"memberId": str(member.id), "lat": lat}]}


def assert_no_pending_event(socket, member):
    """Events keep their order, so a pending one would precede or join the member's position."""
    publish_position(member)
    assert socket.receive_json() == build_positions_message(member)


def test_a_company_wide_change_reaches_a_rep(client, company, rep):
    with connect_events(client, rep) as socket:
        create_territory(company)

        assert socket.receive_json() == {"type": "changed", "entities": ["territories"]}


def test_a_change_of_a_reps_record_reaches_the_manager(client, manager, rep):
    with connect_events(client, manager) as socket:
        update_row(rep, name="Renamed")

        assert socket.receive_json() == {"type": "changed", "entities": ["members"]}


@pytest.mark.parametrize("listener", ["other_rep", "foreign_admin"])
def test_no_event_reaches_a_member_out_of_scope(client, rep, listener, request):
    member = request.getfixturevalue(listener)
    with connect_events(client, member) as socket:
        update_row(rep, name="Renamed")
        publish_position(rep)

        assert_no_pending_event(socket, member)


def test_a_rolled_back_write_sends_no_event(client, company, rep):
    with connect_events(client, rep) as socket:
        with suppress(RuntimeError), open_transaction() as session:
            session.add(TerritoryRow(company_id=company.id, name="North"))
            session.flush()
            raise RuntimeError

        assert_no_pending_event(socket, rep)


def test_a_position_reaches_the_sockets_of_every_worker(client, admin, manager, rep):
    with (
        TestClient(create_app()) as second_worker,
        connect_events(client, manager) as first_socket,
        connect_events(second_worker, admin) as second_socket,
    ):
        publish_position(rep)

        assert first_socket.receive_json() == build_positions_message(rep)
        assert second_socket.receive_json() == build_positions_message(rep)


def test_an_open_socket_loses_a_rep_who_left_the_team(client, manager, rep):
    with connect_events(client, manager) as socket:
        update_row(rep, manager_id=None)
        assert socket.receive_json() == {"type": "changed", "entities": ["members"]}
        publish_position(rep)

        assert_no_pending_event(socket, manager)
