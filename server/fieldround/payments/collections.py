"""What the members in the caller's scope collected, from the rollups. Voided payments are out."""

from sqlalchemy import select

from fieldround.core.context import Context
from fieldround.core.fields import ZERO_MONEY
from fieldround.core.filters import TeamFilter
from fieldround.core.pagination import PageRequest, fetch_row_page
from fieldround.core.records import build_date_conditions
from fieldround.core.schemas import Page
from fieldround.payments.models import PaymentMethod
from fieldround.payments.schemas import CollectionTotals, DailyCollection
from fieldround.rollups.models import DailyTotalRow
from fieldround.rollups.selection import Selection, invert_large_team
from fieldround.rollups.totals import load_daily_sums

SORT_KEY = (DailyTotalRow.date, DailyTotalRow.member_id)
# The rollup column of each field of `CollectionTotals`.
COLUMN_NAMES_BY_FIELD = {"payment_count": "payment_count", "total": "payment_total"} | {
    method.value: f"payment_total_{method}" for method in PaymentMethod
}


def sum_collections(context: Context, filters: TeamFilter) -> CollectionTotals:
    members = Selection(context.company.id, filters.resolve_member_ids(context))
    members = invert_large_team(context.session, members)
    column_names = list(COLUMN_NAMES_BY_FIELD.values())
    daily_sums = load_daily_sums(
        context.session, members, filters.from_date, filters.to_date, column_names
    )
    totals = {
        field: sum((sums[name] for sums in daily_sums.values()), ZERO_MONEY)
        for field, name in COLUMN_NAMES_BY_FIELD.items()
    }
    return CollectionTotals.model_validate(totals)


def list_daily_collections(
    context: Context, filters: TeamFilter, page: PageRequest
) -> Page[DailyCollection]:
    members = Selection(context.company.id, filters.resolve_member_ids(context))
    columns = [
        getattr(DailyTotalRow, name).label(field) for field, name in COLUMN_NAMES_BY_FIELD.items()
    ]
    statement = select(*SORT_KEY, *columns).where(
        DailyTotalRow.payment_count > 0,
        *members.build_conditions(DailyTotalRow),
        *build_date_conditions(DailyTotalRow.date, filters.from_date, filters.to_date),
    )
    rows, next_cursor = fetch_row_page(context.session, statement, page, SORT_KEY, descending=True)
    return Page(
        items=[DailyCollection.model_validate(row) for row in rows], next_cursor=next_cursor
    )
