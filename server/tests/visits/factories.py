from datetime import date

from fieldround.visits.models import VisitRow
from tests.factories import save_row


def create_visit(member, outlet, planned_date=date(2026, 3, 2), sequence=1, **values):
    """`outlet` is a `ClientRow`; in tests, `client` is the HTTP client."""
    return save_row(
        VisitRow(
            company_id=member.company_id,
            member_id=member.id,
            client_id=outlet.id,
            planned_date=planned_date,
            sequence=sequence,
            **values,
        )
    )
