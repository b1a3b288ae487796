from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from fieldround.audits import service, templates
from fieldround.audits.models import AuditRow
from fieldround.audits.overview import build_overview
from fieldround.audits.schemas import (
    Audit,
    AuditCreate,
    AuditOverview,
    AuditTemplate,
    AuditTemplateCreate,
    AuditTemplateUpdate,
    AuditUpdate,
)
from fieldround.audits.sync import AUDIT_TEMPLATES, AUDITS
from fieldround.core.filters import ClientWorkFilter
from fieldround.core.pagination import PageQuery
from fieldround.core.records import get_record
from fieldround.core.routing import ReadContext, WriteContext, run_in_transaction
from fieldround.core.schemas import Page

router = APIRouter(tags=["audits"])

SORT_KEY = (AuditRow.date, AuditRow.entered_at, AuditRow.id)


@router.post("/audit-templates", status_code=201)
@run_in_transaction
def create_audit_template(context: WriteContext, body: AuditTemplateCreate) -> AuditTemplate:
    return AUDIT_TEMPLATES.serialize_row(context, templates.create_template(context, body))


@router.patch("/audit-templates/{id}")
@run_in_transaction
def update_audit_template(
    context: WriteContext, id: UUID, body: AuditTemplateUpdate
) -> AuditTemplate:
    return AUDIT_TEMPLATES.serialize_row(context, templates.update_template(context, id, body))


@router.delete("/audit-templates/{id}", status_code=204)
@run_in_transaction
def delete_audit_template(context: WriteContext, id: UUID) -> None:
    templates.delete_template(context, id)


@router.post("/audits", status_code=201)
@run_in_transaction
def create_audit(context: WriteContext, body: AuditCreate) -> Audit:
    return AUDITS.serialize_row(context, service.create_audit(context, body))


@router.get("/audits")
@run_in_transaction
def list_audits(
    context: ReadContext, page: PageQuery, filters: Annotated[ClientWorkFilter, Depends()]
) -> Page[Audit]:
    """Newest first."""
    statement = filters.select_rows(context, AuditRow, AuditRow.date)
    return AUDITS.fetch_page(context, statement, page, SORT_KEY, descending=True)


@router.get("/audits/overview")
@run_in_transaction
def get_audit_overview(
    context: ReadContext, filters: Annotated[ClientWorkFilter, Depends()]
) -> AuditOverview:
    return build_overview(context.session, filters.select_rows(context, AuditRow, AuditRow.date))


@router.get("/audits/{id}")
@run_in_transaction
def get_audit(context: ReadContext, id: UUID) -> Audit:
    return AUDITS.serialize_row(context, get_record(context, AuditRow, id))


@router.patch("/audits/{id}")
@run_in_transaction
def update_audit(context: WriteContext, id: UUID, body: AuditUpdate) -> Audit:
    return AUDITS.serialize_row(context, service.update_audit(context, id, body))
