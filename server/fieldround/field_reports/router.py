from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from fieldround.core.pagination import PageQuery
from fieldround.core.records import get_own_record, get_record
from fieldround.core.routing import ReadContext, WriteContext, run_in_transaction
from fieldround.core.schemas import Page
from fieldround.field_reports import service
from fieldround.field_reports.filters import FieldReportFilter, select_field_reports
from fieldround.field_reports.models import FieldReportRow
from fieldround.field_reports.schemas import FieldReport, FieldReportCreate, FieldReportUpdate
from fieldround.field_reports.sync import FIELD_REPORTS

router = APIRouter(prefix="/field-reports", tags=["field reports"])

SORT_KEY = (FieldReportRow.date, FieldReportRow.entered_at, FieldReportRow.id)


@router.post("", status_code=201)
@run_in_transaction
def create_field_report(context: WriteContext, body: FieldReportCreate) -> FieldReport:
    return FIELD_REPORTS.serialize_row(context, service.create_field_report(context, body))


@router.get("")
@run_in_transaction
def list_field_reports(
    context: ReadContext, page: PageQuery, filters: Annotated[FieldReportFilter, Depends()]
) -> Page[FieldReport]:
    """Newest first."""
    statement = select_field_reports(context, filters)
    return FIELD_REPORTS.fetch_page(context, statement, page, SORT_KEY, descending=True)


@router.get("/{id}")
@run_in_transaction
def get_field_report(context: ReadContext, id: UUID) -> FieldReport:
    return FIELD_REPORTS.serialize_row(context, get_record(context, FieldReportRow, id))


@router.patch("/{id}")
@run_in_transaction
def update_field_report(context: WriteContext, id: UUID, body: FieldReportUpdate) -> FieldReport:
    return FIELD_REPORTS.serialize_row(context, service.update_field_report(context, id, body))


@router.delete("/{id}", status_code=204)
@run_in_transaction
def delete_field_report(context: WriteContext, id: UUID) -> None:
    context.session.delete(get_own_record(context, FieldReportRow, id))
