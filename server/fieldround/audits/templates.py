from uuid import UUID

from fieldround.audits.models import AuditTemplateRow
from fieldround.audits.schemas import AuditTemplateCreate, AuditTemplateUpdate
from fieldround.core.conflicts import apply_changes
from fieldround.core.context import Context
from fieldround.core.errors import ConflictError
from fieldround.core.records import add_record, get_record, select_in_scope
from fieldround.products.references import require_products


def create_template(context: Context, body: AuditTemplateCreate) -> AuditTemplateRow:
    context.require_admin()
    duplicates = select_in_scope(context, AuditTemplateRow).filter_by(client_type=body.client_type)
    if context.session.scalar(duplicates) is not None:
        message = f"The client type {body.client_type} has a template already."
        raise ConflictError("audit_template_exists", message)
    require_products(context, body.product_ids, "productIds")
    values = body.model_dump(mode="json", by_alias=False, include={"product_ids", "questions"})
    return add_record(context, AuditTemplateRow(id=body.id, client_type=body.client_type, **values))


def update_template(
    context: Context, template_id: UUID, body: AuditTemplateUpdate
) -> AuditTemplateRow:
    template = get_record(context, AuditTemplateRow, template_id)
    context.require_admin()
    changes = body.model_dump(mode="json", by_alias=False, exclude_unset=True)
    if "product_ids" in changes:
        require_products(context, body.product_ids, "productIds")
    apply_changes(context, template, changes)
    return template


def delete_template(context: Context, template_id: UUID) -> None:
    template = get_record(context, AuditTemplateRow, template_id)
    context.require_admin()
    context.session.delete(template)
