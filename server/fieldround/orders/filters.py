from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Query
from sqlalchemy import ColumnElement, Select, cast, or_
from sqlalchemy.types import String

from fieldround.core.context import Context
from fieldround.core.fields import BusinessDate, SearchText
from fieldround.core.records import (
    build_date_conditions,
    contains_text,
    get_record,
    select_in_scope,
)
from fieldround.members.models import MemberRow
from fieldround.orders.models import OrderRow, OrderStatus


@dataclass(frozen=True)
class OrderFilter:
    """The query parameters of the order list."""

    from_date: Annotated[BusinessDate | None, Query(alias="from")] = None
    to_date: Annotated[BusinessDate | None, Query(alias="to")] = None
    member_id: Annotated[UUID | None, Query(alias="memberId")] = None
    client_id: Annotated[UUID | None, Query(alias="clientId")] = None
    visit_id: Annotated[UUID | None, Query(alias="visitId")] = None
    status: OrderStatus | None = None
    search_text: Annotated[SearchText, Query(alias="q")] = ""


def build_word_condition(word: str) -> ColumnElement[bool]:
    return or_(
        contains_text(OrderRow.client_name, word),
        cast(OrderRow.number, String) == word.removeprefix("#"),
    )


def select_orders(context: Context, filters: OrderFilter) -> Select[OrderRow]:
    statement = select_in_scope(context, OrderRow).where(
        *build_date_conditions(OrderRow.date, filters.from_date, filters.to_date)
    )
    if filters.member_id:
        statement = statement.filter_by(
            member_id=get_record(context, MemberRow, filters.member_id).id
        )
    if filters.client_id:
        statement = statement.filter_by(client_id=filters.client_id)
    if filters.visit_id:
        statement = statement.filter_by(visit_id=filters.visit_id)
    if filters.status:
        statement = statement.filter_by(status=filters.status)
    return statement.where(*map(build_word_condition, filters.search_text.split()))
