"""Recomputes rollup rows from the records, so that no sequence of writes can make them drift."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from datetime import date
from uuid import UUID

from sqlalchemy import delete, func, select, tuple_
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from fieldround.core.revisions import lock_company
from fieldround.orders.models import OrderLineRow, OrderRow
from fieldround.rollups.base import Figures, MemberDay, Source
from fieldround.rollups.models import CompanyDailyTotalRow, DailyProductSaleRow, DailyTotalRow
from fieldround.rollups.selection import Selection
from fieldround.rollups.sources import IS_PLACED, ORDERS, SOURCES

COLUMN_NAMES = [name for source in SOURCES for name in source.column_names]
EMPTY_FIGURES: Figures = dict.fromkeys(COLUMN_NAMES, 0)

TOTALS_INSERT = insert(DailyTotalRow)
TOTALS_UPSERT = TOTALS_INSERT.on_duplicate_key_update(
    {name: TOTALS_INSERT.inserted[name] for name in COLUMN_NAMES}
)
COMPANY_TOTALS_INSERT = insert(CompanyDailyTotalRow)
COMPANY_TOTALS_INCREMENT = COMPANY_TOTALS_INSERT.on_duplicate_key_update(
    {
        name: getattr(CompanyDailyTotalRow, name) + COMPANY_TOTALS_INSERT.inserted[name]
        for name in COLUMN_NAMES
    }
)


def recompute_rollups(
    session: Session, selection: Selection, sources: Collection[Source] = SOURCES
) -> None:
    """ORM writes reach it through `rollups.listeners`. Call it after a bulk statement."""
    lock_company(session, selection.company_id)
    stored_totals = load_totals(session, selection)
    cleared_figures = {name: 0 for source in sources for name in source.column_names}
    totals = {key: figures | cleared_figures for key, figures in stored_totals.items()}
    for source in sources:
        for key, figures in source.compute_figures(session, selection).items():
            totals[key] = totals.get(key, EMPTY_FIGURES) | figures
    changed_totals = {
        key: figures
        for key, figures in totals.items()
        if figures != stored_totals.get(key, EMPTY_FIGURES)
    }
    if changed_totals:
        store_totals(session, selection.company_id, changed_totals)
        update_company_totals(session, selection.company_id, stored_totals, changed_totals)
    if ORDERS in sources:
        replace_product_sales(session, selection)


def load_totals(session: Session, selection: Selection) -> dict[MemberDay, Figures]:
    columns = [getattr(DailyTotalRow, name) for name in ("member_id", "date", *COLUMN_NAMES)]
    statement = select(*columns).where(*selection.build_conditions(DailyTotalRow))
    return {
        (member_id, day): dict(zip(COLUMN_NAMES, values, strict=True))
        for member_id, day, *values in session.execute(statement)
    }


def store_totals(session: Session, company_id: UUID, totals: Mapping[MemberDay, Figures]) -> None:
    """A row of zeros is deleted, so that no row outlives the records of its day."""
    rows = [
        {"company_id": company_id, "member_id": member_id, "date": day, **figures}
        for (member_id, day), figures in totals.items()
        if figures != EMPTY_FIGURES
    ]
    if rows:
        session.connection().execute(TOTALS_UPSERT, rows)
    if empty_keys := [key for key, figures in totals.items() if figures == EMPTY_FIGURES]:
        is_empty = tuple_(DailyTotalRow.member_id, DailyTotalRow.date).in_(empty_keys)
        session.connection().execute(delete(DailyTotalRow).where(is_empty))


def update_company_totals(
    session: Session,
    company_id: UUID,
    old_totals: Mapping[MemberDay, Figures],
    new_totals: Mapping[MemberDay, Figures],
) -> None:
    """Add the differences. They are exact, because both were read under the company's lock."""
    differences: dict[date, Figures] = defaultdict(EMPTY_FIGURES.copy)
    for (member_id, day), figures in new_totals.items():
        old_figures = old_totals.get((member_id, day), EMPTY_FIGURES)
        for name in COLUMN_NAMES:
            differences[day][name] += figures[name] - old_figures[name]
    rows = [
        {"company_id": company_id, "date": day, **values} for day, values in differences.items()
    ]
    session.connection().execute(COMPANY_TOTALS_INCREMENT, rows)


def replace_product_sales(session: Session, selection: Selection) -> None:
    key = (OrderRow.company_id, OrderRow.date, OrderRow.member_id, OrderLineRow.product_id)
    sales = (
        select(*key, func.sum(OrderLineRow.qty), func.sum(OrderLineRow.line_total))
        .join(OrderRow.lines)
        # With stale statistics, MySQL would start from a scan of all lines.
        .prefix_with("STRAIGHT_JOIN")
        .with_hint(OrderLineRow, "FORCE INDEX (PRIMARY)")
        .where(IS_PLACED, *selection.build_conditions(OrderRow))
        .group_by(*key)
    )
    column_names = ["company_id", "date", "member_id", "product_id", "qty", "value"]
    connection = session.connection()
    connection.execute(
        delete(DailyProductSaleRow).where(*selection.build_conditions(DailyProductSaleRow))
    )
    connection.execute(insert(DailyProductSaleRow).from_select(column_names, sales))
