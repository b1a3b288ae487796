"""What the members in the caller's scope collected. Voided payments do not count."""

from typing import Any

from sqlalchemy import Select, case, func

from fieldround.core.context import Context
from fieldround.core.fields import ZERO_MONEY
from fieldround.core.filters import TeamFilter
from fieldround.core.pagination import PageRequest, fetch_row_page
from fieldround.core.schemas import Page
from fieldround.payments.models import PaymentMethod, PaymentRow, PaymentStatus
from fieldround.payments.schemas import CollectionTotals, DailyCollection

GROUP_KEY = (PaymentRow.date, PaymentRow.member_id)


def select_totals(context: Context, filters: TeamFilter) -> Select[*tuple[Any, ...]]:
    amounts = {"total": PaymentRow.amount} | {
        method.value: case((PaymentRow.method == method, PaymentRow.amount))
        for method in PaymentMethod
    }
    sums = [
        func.coalesce(func.sum(amount), ZERO_MONEY).label(name) for name, amount in amounts.items()
    ]
    return (
        filters.select_rows(context, PaymentRow, PaymentRow.date)
        .filter_by(status=PaymentStatus.RECORDED)
        .with_only_columns(func.count().label("payment_count"), *sums)
    )


def sum_collections(context: Context, filters: TeamFilter) -> CollectionTotals:
    row = context.session.execute(select_totals(context, filters)).one()
    return CollectionTotals.model_validate(row)


def list_daily_collections(
    context: Context, filters: TeamFilter, page: PageRequest
) -> Page[DailyCollection]:
    statement = select_totals(context, filters).add_columns(*GROUP_KEY).group_by(*GROUP_KEY)
    rows, next_cursor = fetch_row_page(context.session, statement, page, GROUP_KEY, descending=True)
    return Page(
        items=[DailyCollection.model_validate(row) for row in rows], next_cursor=next_cursor
    )
