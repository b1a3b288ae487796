from uuid import UUID

from fieldround.clients.models import ClientRow
from fieldround.core.conflicts import apply_changes
from fieldround.core.context import Context
from fieldround.core.records import add_record, get_company_record, get_own_record
from fieldround.field_reports.models import FieldReportRow
from fieldround.field_reports.schemas import FieldReportCreate, FieldReportUpdate
from fieldround.media.service import attach_photos, detach_other_photos


def get_client_name(context: Context, client_id: UUID | None) -> str | None:
    return get_company_record(context, ClientRow, client_id).name if client_id else None


def create_field_report(context: Context, body: FieldReportCreate) -> FieldReportRow:
    report = FieldReportRow(
        member_id=context.member.id,
        date=context.entry_date,
        client_name=get_client_name(context, body.client_id),
        **dict(body),
    )
    add_record(context, report)
    attach_photos(context, report, report.photo_urls)
    return report


def update_field_report(
    context: Context, report_id: UUID, body: FieldReportUpdate
) -> FieldReportRow:
    report = get_own_record(context, FieldReportRow, report_id)
    changes = body.get_changes()
    if "client_id" in changes:
        changes["client_name"] = get_client_name(context, body.client_id)
    apply_changes(context, report, changes)
    attach_photos(context, report, report.photo_urls)
    detach_other_photos(context, report, report.photo_urls)
    return report
