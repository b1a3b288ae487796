"""What a phone knows about a client's history, whichever colleague recorded it.

The summary is stored on the client's row, so that sync needs no further query. A domain adds its
part as an optional field of `ClientSummary`, and calls `update_summary` in each transaction that
changes that part. A part holds no member's id or name.
"""

from datetime import date
from uuid import UUID

from pydantic import ConfigDict, Field

from fieldround.clients.models import ClientRow
from fieldround.core.fields import DecimalString, Instant
from fieldround.core.schemas import Schema
from fieldround.visits.models import VisitOutcome


class LastVisit(Schema):
    """The latest completed visit."""

    id: UUID
    planned_date: date
    start_at: Instant
    outcome: VisitOutcome | None


class LastOrderLine(Schema):
    product_id: UUID
    name: str
    qty: int
    discount_pct: DecimalString


class LastOrder(Schema):
    """The latest submitted or confirmed order."""

    id: UUID
    date: date
    ordered_at: Instant
    total: DecimalString
    lines: list[LastOrderLine]


class StockLevel(Schema):
    """One product's stock at a distributor."""

    product_id: UUID
    qty: int = Field(description="Negative if more was delivered than is known to have been there.")
    counted_at: Instant | None = Field(description="The entry time of the latest count.")
    variance: int | None = Field(description="The latest count minus its expected quantity.")


class Ledger(Schema):
    """The balance due is the client's `openingBalance` plus `orderTotal` minus `paymentTotal`.

    It includes each payment whose revision is at most the client's.
    """

    order_total: DecimalString = Field(description="Confirmed orders.")
    payment_total: DecimalString = Field(description="Payments that are not voided.")
    last_payment_date: date | None


class LastAuditLine(Schema):
    product_id: UUID
    in_stock: bool
    facings: int
    shelf_price: DecimalString | None


class LastAuditAnswer(Schema):
    id: UUID
    is_yes: bool | None


class LastAudit(Schema):
    """The latest shelf audit, from which the next one starts."""

    id: UUID
    date: date
    entered_at: Instant
    availability_pct: int
    share_of_shelf_pct: int | None
    category_facings: int
    lines: list[LastAuditLine]
    answers: list[LastAuditAnswer]


class ClientSummary(Schema):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    ledger: Ledger | None = None
    last_visit: LastVisit | None = None
    last_order: LastOrder | None = None
    last_audit: LastAudit | None = None
    bought_product_ids: list[UUID] = Field([], description="From recent orders, latest first.")
    stock: list[StockLevel] = Field([], description="Empty unless the client is a distributor.")


def update_summary(client: ClientRow, **parts: object) -> None:
    """Replace the given fields. If a value differs, the next flush sends `client` to phones."""
    stored_parts = dict(ClientSummary.model_validate(client.summary or {}))
    summary = ClientSummary.model_validate(stored_parts | parts)
    client.summary = summary.model_dump(mode="json", by_alias=False)
