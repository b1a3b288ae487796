"""What orders, payments and audits share: a member makes each at a client, often in a visit."""

from typing import Any

from fieldround.clients.models import ClientRow
from fieldround.core.context import Context
from fieldround.core.records import get_company_record
from fieldround.core.schemas import ClientWorkCreate
from fieldround.visits.ownership import resolve_visit_id


def build_client_work_values(context: Context, body: ClientWorkCreate) -> dict[str, Any]:
    """Return the row's shared attributes.

    Any client of the company is accepted, so that a queued record survives a change of scope.
    """
    client = get_company_record(context, ClientRow, body.client_id)
    return {
        "id": body.id,
        "member_id": context.member.id,
        "client_id": client.id,
        "client_name": client.name,
        "visit_id": resolve_visit_id(context, body.visit_id, client.id),
        "date": context.entry_date,
    }
