from uuid import UUID

from fastapi import APIRouter

from fieldround.core.fields import SearchText
from fieldround.core.pagination import PageQuery
from fieldround.core.records import contains_text, get_record, select_in_scope
from fieldround.core.routing import ReadContext, WriteContext, run_in_transaction
from fieldround.core.schemas import Page
from fieldround.deletion_requests import deactivated_members
from fieldround.members import deactivation, service
from fieldround.members.models import MemberRow
from fieldround.members.schemas import Member, MemberUpdate
from fieldround.members.sync import MEMBERS
from fieldround.sync.record_set import RecordSet

router = APIRouter(prefix="/members", tags=["members"])

SORT_KEY = (MemberRow.name, MemberRow.id)


@router.get("")
@run_in_transaction
def list_members(context: ReadContext, page: PageQuery, q: SearchText = "") -> Page[Member]:
    statement = select_in_scope(context, MemberRow)
    if q:
        statement = statement.where(contains_text(MemberRow.name, q))
    return MEMBERS.fetch_page(context, statement, page, SORT_KEY)


@router.get("/{id}")
@run_in_transaction
def get_member(context: ReadContext, id: UUID) -> Member:
    return MEMBERS.serialize_row(context, get_record(context, MemberRow, id))


@router.patch("/{id}")
@run_in_transaction
def update_member(context: WriteContext, id: UUID, body: MemberUpdate) -> Member:
    return MEMBERS.serialize_row(context, service.update_member(context, id, body))


@router.post("/{id}/deactivate")
@run_in_transaction
def deactivate_member(context: WriteContext, id: UUID) -> RecordSet:
    rows = deactivation.deactivate_member(context, id)
    return RecordSet(members=MEMBERS.serialize_rows(context, rows))


@router.post("/{id}/reactivate")
@run_in_transaction
def reactivate_member(context: WriteContext, id: UUID) -> Member:
    return MEMBERS.serialize_row(context, deactivation.reactivate_member(context, id))


@router.post("/{id}/erase", status_code=204)
@run_in_transaction
def erase_member(context: WriteContext, id: UUID) -> None:
    """Erase a deactivated member, with or without a deletion request of theirs."""
    deactivated_members.erase_member(context, id)
