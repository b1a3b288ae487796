from typing import Any
from uuid import UUID

from sqlalchemy import Select, or_, select

from fieldround.clients.models import ClientRow, ClientStatus
from fieldround.clients.schemas import ClientCreate, ClientReview, ClientUpdate
from fieldround.clients.supply import check_distributor, check_type_change
from fieldround.core.conflicts import apply_changes, get_field_change, select_winning_changes
from fieldround.core.context import Context
from fieldround.core.errors import ForbiddenError, InvalidInputError, NotFoundError
from fieldround.core.records import (
    add_record,
    check_unique_value,
    contains_text,
    get_record,
    select_in_scope,
)
from fieldround.notifications.models import NotificationKind
from fieldround.notifications.recipients import list_approver_ids
from fieldround.notifications.service import notify_members
from fieldround.territories.models import TerritoryRow

PIN_ATTRIBUTES = {"lat", "lng"}
MANAGER_ATTRIBUTES = {"code", "territory_id", "archived", "opening_balance", "credit_limit"}


def select_matching_clients(context: Context, query: str) -> Select[ClientRow]:
    """Select the active clients that have every word of `query` in their address, name or code."""
    columns = (ClientRow.address, ClientRow.name, ClientRow.code)
    return select_in_scope(context, ClientRow).where(
        ClientRow.archived.is_(False),
        *(or_(*(contains_text(column, word) for column in columns)) for word in query.split()),
    )


def check_territory(context: Context, territory_id: UUID | None) -> None:
    if territory_id is None:
        return
    company_id = select(TerritoryRow.company_id).where(TerritoryRow.id == territory_id)
    if context.session.scalar(company_id) != context.company.id:
        raise InvalidInputError.for_field("territoryId", "This territory does not exist")


def create_client(context: Context, body: ClientCreate) -> ClientRow:
    client = ClientRow(**body.model_dump(by_alias=False), created_by=context.member.id)
    if body.opening_balance or body.credit_limit is not None:
        context.require_manager()
    if not context.is_manager:
        client.status = ClientStatus.PENDING
        client.territory_id = body.territory_id or context.member.territory_id
    check_territory(context, body.territory_id)
    check_distributor(context, client, body.distributor_id)
    check_unique_value(context, client, ClientRow.code, body.code, "client_code_taken")
    add_record(context, client)
    if client.status is ClientStatus.PENDING:
        kind, approver_ids = NotificationKind.CLIENT_SUBMITTED, list_approver_ids(context)
        notify_members(context, approver_ids, kind, record_id=client.id, subject=client.name)
    return client


def was_pending_at_entry(context: Context, client: ClientRow) -> bool:
    """An edit made offline before the review is accepted when it arrives after the review."""
    review = get_field_change(client, "status")
    return client.status is ClientStatus.PENDING or (
        review is not None and context.entered_at < review.changed_at
    )


def authorize_rep_changes(
    context: Context, client: ClientRow, changes: dict[str, Any]
) -> dict[str, Any]:
    """Return the changes to apply for a rep, or raise `ForbiddenError`."""
    is_creator = client.created_by == context.member.id
    has_manager_attributes = not MANAGER_ATTRIBUTES.isdisjoint(changes)
    if is_creator and not has_manager_attributes and was_pending_at_entry(context, client):
        return changes
    if changes.keys() == PIN_ATTRIBUTES:
        if client.lat is None:
            return changes
        if context.base_revision is not None and context.base_revision < client.revision:
            # Someone set the pin while this change was queued. The first pin is kept.
            return {}
    raise ForbiddenError(
        "forbidden", "A rep may only edit their own client before its review, or set a missing pin."
    )


def update_client(context: Context, client_id: UUID, body: ClientUpdate) -> ClientRow:
    client = get_record(context, ClientRow, client_id)
    changes = body.get_changes()
    if not context.is_manager:
        changes = authorize_rep_changes(context, client, changes)
    changes = select_winning_changes(context, client, changes)
    check_territory(context, changes.get("territory_id"))
    check_distributor(context, client, changes.get("distributor_id"))
    check_type_change(context, client, changes.get("type"))
    check_unique_value(context, client, ClientRow.code, changes.get("code"), "client_code_taken")
    if changes.get("archived") is False and client.status is ClientStatus.REJECTED:
        changes["status"] = ClientStatus.APPROVED
    apply_changes(context, client, changes)
    return client


def review_clients(context: Context, body: ClientReview) -> list[ClientRow]:
    """Decide the pending ones. A client that is already decided is returned unchanged."""
    context.require_manager()
    statement = select_in_scope(context, ClientRow).where(
        ClientRow.id.in_(body.client_ids), context.scope.build_condition(ClientRow.created_by)
    )
    clients = list(context.session.scalars(statement))
    if missing_ids := set(body.client_ids) - {client.id for client in clients}:
        raise NotFoundError(f"No client with id {min(missing_ids)} was added by the caller's team.")
    for client in clients:
        if client.status is ClientStatus.PENDING:
            apply_changes(context, client, {"status": body.status})
            if body.status is ClientStatus.REJECTED:
                client.archived = True
    return clients
