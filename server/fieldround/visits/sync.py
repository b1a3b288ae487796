from collections.abc import Sequence
from datetime import date

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm.attributes import set_committed_value

from fieldround.clients.models import ClientRow
from fieldround.core.context import Context
from fieldround.sync.entity import SyncedEntity
from fieldround.visits.models import VisitRow
from fieldround.visits.schemas import Visit


def build_sync_condition(context: Context, recent_date: date) -> ColumnElement[bool]:
    return and_(VisitRow.member_id == context.member.id, VisitRow.planned_date >= recent_date)


def serialize_visits(context: Context, rows: Sequence[VisitRow]) -> list[Visit]:
    statement = select(ClientRow).where(ClientRow.id.in_({row.client_id for row in rows}))
    clients = {client.id: client for client in context.session.scalars(statement)}
    for row in rows:
        set_committed_value(row, "client", clients[row.client_id])
    return [Visit.model_validate(row, by_alias=False, by_name=True) for row in rows]


VISITS = SyncedEntity(VisitRow, serialize_visits, build_sync_condition)
