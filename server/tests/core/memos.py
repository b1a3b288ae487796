"""A minimal entity that exercises the core without any domain's rules."""

from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter
from sqlalchemy.orm import Mapped

from fieldround.core.conflicts import apply_changes
from fieldround.core.errors import InvalidInputError
from fieldround.core.fields import Name, Note, limit_text
from fieldround.core.models import Base, OwnedRecord
from fieldround.core.pagination import PageQuery, fetch_page
from fieldround.core.records import add_record, get_record, select_in_scope
from fieldround.core.routing import ReadContext, WriteContext, run_in_transaction
from fieldround.core.schemas import OMITTED, OwnedRecordSchema, Page, PatchSchema, Schema
from fieldround.sync.entity import SyncedEntity, create_serializer
from tests.helpers import build_headers


class MemoRow(OwnedRecord):
    __tablename__ = "memos"

    scope_attributes = ("status",)

    title: Mapped[str]
    note: Mapped[str | None]
    status: Mapped[str]


# The table has no migration. The `memo_client` fixture creates it.
Base.metadata.remove(MemoRow.__table__)


class Memo(OwnedRecordSchema):
    title: str
    note: str | None
    status: str


class MemoCreate(Schema):
    id: UUID
    title: Name


class MemoUpdate(PatchSchema):
    title: Name = OMITTED
    note: Note | None = OMITTED
    status: Annotated[str, limit_text(20)] = OMITTED


MEMOS = SyncedEntity(
    MemoRow, create_serializer(Memo), lambda context, since: MemoRow.status != "archived"
)

router = APIRouter(prefix="/memos")


@router.post("", status_code=201)
@run_in_transaction
def create_memo(context: WriteContext, body: MemoCreate) -> Memo:
    row = MemoRow(id=body.id, member_id=context.member.id, title=body.title, status="open")
    add_record(context, row)
    if body.title == "refused after insert":
        raise InvalidInputError.for_field("title", "Refused")
    if body.title == "crash after insert":
        raise RuntimeError("Unexpected failure")
    return MEMOS.serialize_row(context, row)


@router.get("")
@run_in_transaction
def list_memos(context: ReadContext, page: PageQuery) -> Page[Memo]:
    statement = select_in_scope(context, MemoRow)
    sort_key = (MemoRow.entered_at, MemoRow.id)
    rows, next_cursor = fetch_page(context.session, statement, page, sort_key, descending=True)
    return Page(items=MEMOS.serialize_rows(context, rows), next_cursor=next_cursor)


@router.patch("/{id}")
@run_in_transaction
def update_memo(context: WriteContext, id: UUID, body: MemoUpdate) -> Memo:
    row = get_record(context, MemoRow, id)
    apply_changes(context, row, body.get_changes())
    return MEMOS.serialize_row(context, row)


@router.delete("/{id}", status_code=204)
@run_in_transaction
def delete_memo(context: WriteContext, id: UUID) -> None:
    context.session.delete(get_record(context, MemoRow, id))


def post_memo(client, member, *, id=None, title="Call back", **header_values):
    body = {"id": str(id or uuid4()), "title": title}
    return client.post("/memos", json=body, headers=build_headers(member, **header_values))


def patch_memo(client, member, memo, changes, **header_values):
    headers = build_headers(member, **header_values)
    return client.patch(f"/memos/{memo['id']}", json=changes, headers=headers)


def fetch_memos(client, member):
    return client.get("/memos", headers=build_headers(member)).json()["items"]
