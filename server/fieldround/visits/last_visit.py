"""The visits' part of a client's summary."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from fieldround.clients.models import ClientRow
from fieldround.clients.summary import LastVisit, update_summary
from fieldround.visits.models import VisitRow, VisitStatus


def refresh_last_visit(session: Session, client: ClientRow) -> None:
    """Call it when a visit to `client` becomes completed, or stops being so."""
    session.flush()
    row = session.scalar(
        select(VisitRow)
        .filter_by(client_id=client.id, status=VisitStatus.COMPLETED)
        .order_by(VisitRow.start_at.desc())
        .limit(1)
    )
    client.last_visit_at = row.start_at if row else None
    update_summary(client, last_visit=row and LastVisit.model_validate(row, by_name=True))
