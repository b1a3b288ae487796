from uuid import UUID

from fastapi import APIRouter

from fieldround.core.pagination import PageQuery
from fieldround.core.records import get_record, select_in_scope
from fieldround.core.routing import ReadContext, WriteContext, run_in_transaction
from fieldround.core.schemas import Page
from fieldround.territories import service
from fieldround.territories.models import TerritoryRow
from fieldround.territories.schemas import Territory, TerritoryCreate, TerritoryUpdate
from fieldround.territories.sync import TERRITORIES

router = APIRouter(prefix="/territories", tags=["territories"])

SORT_KEY = (TerritoryRow.name, TerritoryRow.id)


@router.get("")
@run_in_transaction
def list_territories(context: ReadContext, page: PageQuery) -> Page[Territory]:
    statement = select_in_scope(context, TerritoryRow)
    return TERRITORIES.fetch_page(context, statement, page, SORT_KEY)


@router.get("/{id}")
@run_in_transaction
def get_territory(context: ReadContext, id: UUID) -> Territory:
    return TERRITORIES.serialize_row(context, get_record(context, TerritoryRow, id))


@router.post("", status_code=201)
@run_in_transaction
def create_territory(context: WriteContext, body: TerritoryCreate) -> Territory:
    return TERRITORIES.serialize_row(context, service.create_territory(context, body))


@router.patch("/{id}")
@run_in_transaction
def rename_territory(context: WriteContext, id: UUID, body: TerritoryUpdate) -> Territory:
    return TERRITORIES.serialize_row(context, service.rename_territory(context, id, body))


@router.delete("/{id}", status_code=204)
@run_in_transaction
def delete_territory(context: WriteContext, id: UUID) -> None:
    service.delete_territory(context, id)
