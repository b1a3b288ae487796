from typing import Annotated

from fastapi import APIRouter, Depends, Query

from fieldround.core.csv_export import CsvResponse, DecimalComma, stream_csv_response
from fieldround.core.fields import BusinessDate
from fieldround.core.pagination import PageQuery
from fieldround.core.routing import ReadContext, run_in_transaction
from fieldround.reports import rankings
from fieldround.reports.exports import ExportKind, build_table
from fieldround.reports.filters import ReportQuery
from fieldround.reports.records import OrderSubset, RecordKind, fetch_record_page
from fieldround.reports.schemas import Ranking, ReportRecordPage, ReportSummary
from fieldround.reports.summary import build_summary

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("/summary")
@run_in_transaction
def get_report_summary(
    context: ReadContext,
    filters: ReportQuery,
    previous_from: Annotated[BusinessDate | None, Query(alias="previousFrom")] = None,
    previous_to: Annotated[BusinessDate | None, Query(alias="previousTo")] = None,
) -> ReportSummary:
    """The charts' figures. The previous range defaults to as many days, just before `from`."""
    scope = filters.resolve_aggregate_scope(context)
    return build_summary(context.session, scope, previous_from, previous_to)


@router.get("/top-products")
@run_in_transaction
def get_top_products(context: ReadContext, filters: ReportQuery) -> Ranking:
    """By the line totals of placed orders, before tax."""
    return rankings.rank_products(context.session, filters.resolve_aggregate_scope(context))


@router.get("/top-clients")
@run_in_transaction
def get_top_clients(context: ReadContext, filters: ReportQuery) -> Ranking:
    """By the totals of placed orders, with tax."""
    return rankings.rank_clients(context.session, filters.resolve_aggregate_scope(context))


@router.get("/records/{kind}")
@run_in_transaction
def list_report_records(
    context: ReadContext,
    kind: RecordKind,
    filters: ReportQuery,
    order_subset: Annotated[OrderSubset, Depends()],
    page: PageQuery,
) -> ReportRecordPage:
    """The records behind a figure, newest first."""
    return fetch_record_page(context, filters.resolve_scope(context), kind, order_subset, page)


@router.get("/exports/{kind}", response_class=CsvResponse)
@run_in_transaction
def export_report(
    context: ReadContext,
    kind: ExportKind,
    filters: ReportQuery,
    decimal_comma: DecimalComma = False,
) -> CsvResponse:
    table = build_table(context.session, filters.resolve_scope(context), kind)
    name = f"{kind}-{filters.from_date}-to-{filters.to_date}"
    return stream_csv_response(context, name, table, decimal_comma=decimal_comma)
