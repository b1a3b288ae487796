"""An audit is never compared with the template, which may have changed since its entry."""

from typing import Any
from uuid import UUID

from fieldround.audits.client_summary import refresh_audit_summary
from fieldround.audits.models import AuditLineRow, AuditRow
from fieldround.audits.schemas import AuditCreate, AuditUpdate
from fieldround.core.conflicts import apply_changes
from fieldround.core.context import Context
from fieldround.core.errors import ConflictError, InvalidInputError
from fieldround.core.records import add_record, get_own_record
from fieldround.media.service import attach_photos, detach_other_photos
from fieldround.products.references import require_products
from fieldround.visits.client_work import build_client_work_values


def sum_own_facings(body: AuditUpdate) -> int:
    return sum(line.facings for line in body.lines)


def build_audit_values(body: AuditUpdate) -> dict[str, Any]:
    """Return the attributes of `AuditRow` that `body` determines."""
    return {
        "lines": [
            AuditLineRow(position=position, **dict(line))
            for position, line in enumerate(body.lines)
        ],
        "product_count": len(body.lines),
        "in_stock_count": sum(line.in_stock for line in body.lines),
        "own_facings": sum_own_facings(body),
        "category_facings": body.category_facings,
        "answers": [answer.model_dump(mode="json", by_alias=False) for answer in body.answers],
        "photo_urls": body.photo_urls,
    }


def check_audit(context: Context, body: AuditUpdate) -> None:
    require_products(context, [line.product_id for line in body.lines])
    own_facings = sum_own_facings(body)
    if own_facings > body.category_facings:
        message = f"Must be at least the {own_facings} facings of the audited products"
        raise InvalidInputError.for_field("categoryFacings", message)


def complete_write(context: Context, audit: AuditRow) -> AuditRow:
    attach_photos(context, audit, audit.photo_urls)
    answer_urls = [answer["photo_url"] for answer in audit.answers]
    attach_photos(context, audit, answer_urls, field="answers")
    detach_other_photos(context, audit, [*audit.photo_urls, *answer_urls])
    refresh_audit_summary(context.session, audit.client_id)
    return audit


def create_audit(context: Context, body: AuditCreate) -> AuditRow:
    audit = AuditRow(**build_client_work_values(context, body), **build_audit_values(body))
    check_audit(context, body)
    return complete_write(context, add_record(context, audit))


def update_audit(context: Context, audit_id: UUID, body: AuditUpdate) -> AuditRow:
    """The owner can correct an audit on its own date, judged by the correction's entry time."""
    audit = get_own_record(context, AuditRow, audit_id)
    if context.entry_date > audit.date:
        raise ConflictError(
            "audit_locked", f"The audit was editable until the end of {audit.date}."
        )
    check_audit(context, body)
    apply_changes(context, audit, build_audit_values(body))
    return complete_write(context, audit)
