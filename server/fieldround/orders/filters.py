from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Query
from sqlalchemy import ColumnElement, Select, cast, or_
from sqlalchemy.types import String

from fieldround.core.context import Context
from fieldround.core.fields import SearchText
from fieldround.core.filters import ClientWorkFilter
from fieldround.core.records import contains_text
from fieldround.orders.delivery import build_awaiting_condition
from fieldround.orders.models import OrderRow, OrderStatus


@dataclass(frozen=True)
class OrderFilter(ClientWorkFilter):
    """The query parameters of the order list."""

    awaiting_distributor_id: Annotated[
        UUID | None,
        Query(
            alias="awaitingDistributorId",
            description="Only the confirmed orders that this distributor has yet to deliver.",
        ),
    ] = None
    status: OrderStatus | None = None
    search_text: Annotated[SearchText, Query(alias="q")] = ""


def build_word_condition(word: str) -> ColumnElement[bool]:
    return or_(
        contains_text(OrderRow.client_name, word),
        cast(OrderRow.number, String) == word.removeprefix("#"),
    )


def select_orders(context: Context, filters: OrderFilter) -> Select[OrderRow]:
    statement = filters.select_rows(context, OrderRow, OrderRow.date)
    if filters.awaiting_distributor_id:
        statement = statement.where(build_awaiting_condition(filters.awaiting_distributor_id))
    if filters.status:
        statement = statement.filter_by(status=filters.status)
    return statement.where(*map(build_word_condition, filters.search_text.split()))
