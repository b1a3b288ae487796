from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Query
from sqlalchemy import Select

from fieldround.core.context import Context
from fieldround.core.fields import SearchText
from fieldround.core.filters import ClientWorkFilter
from fieldround.orders.delivery import build_awaiting_condition
from fieldround.orders.models import OrderRow, OrderStatus
from fieldround.orders.search import build_candidate_condition, build_word_condition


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


def select_orders(context: Context, filters: OrderFilter) -> Select[OrderRow]:
    statement = filters.select_rows(context, OrderRow, OrderRow.date)
    if filters.awaiting_distributor_id:
        statement = statement.where(build_awaiting_condition(filters.awaiting_distributor_id))
    if filters.status:
        statement = statement.filter_by(status=filters.status)
    words = filters.search_text.split()
    # One member's or one client's orders are few enough to scan.
    if words and context.is_manager and not (filters.member_id or filters.client_id):
        statement = statement.where(build_candidate_condition(context, words))
    return statement.where(*map(build_word_condition, words))
