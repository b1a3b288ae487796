from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from fieldround.audits.models import AuditRow
from fieldround.clients.models import ClientRow
from fieldround.clients.summary import LastAudit, update_summary


def refresh_audit_summary(session: Session, client_id: UUID) -> None:
    """Select by entry time, so that the order of arrival does not matter."""
    audit = session.scalar(
        select(AuditRow)
        .filter_by(client_id=client_id)
        .order_by(AuditRow.date.desc(), AuditRow.entered_at.desc(), AuditRow.id.desc())
        .limit(1)
    )
    last_audit = LastAudit.model_validate(audit) if audit else None
    update_summary(session.get_one(ClientRow, client_id), last_audit=last_audit)
