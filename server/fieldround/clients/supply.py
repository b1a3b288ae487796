"""The rules for a client's supplying distributor."""

from uuid import UUID

from sqlalchemy import exists, select

from fieldround.clients.models import ClientRow, ClientType
from fieldround.core.context import Context
from fieldround.core.errors import InvalidInputError


def check_distributor(context: Context, client: ClientRow, distributor_id: UUID | None) -> None:
    if distributor_id is None:
        return
    if distributor_id == client.id:
        raise InvalidInputError.for_field("distributorId", "A distributor cannot supply itself")
    distributor = context.session.get(ClientRow, distributor_id)
    if distributor is None or distributor.company_id != context.company.id:
        raise InvalidInputError.for_field("distributorId", "This distributor does not exist")
    if distributor.type is not ClientType.DISTRIBUTOR:
        raise InvalidInputError.for_field("distributorId", "This client is not a distributor")


def check_type_change(context: Context, client: ClientRow, new_type: ClientType | None) -> None:
    if new_type in (None, ClientType.DISTRIBUTOR):
        return
    if context.session.scalar(select(exists().where(ClientRow.distributor_id == client.id))):
        raise InvalidInputError.for_field("type", "This distributor still supplies other clients")
