from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import TYPE_CHECKING, Any
from uuid import UUID

from sqlalchemy import (
    JSON,
    ColumnElement,
    Computed,
    ForeignKey,
    Index,
    String,
    UniqueConstraint,
    or_,
    select,
    true,
)
from sqlalchemy.orm import Mapped, mapped_column

from fieldround.core import limits
from fieldround.core.company_time import get_recent_start_date
from fieldround.core.fields import ZERO_MONEY
from fieldround.core.models import Record
from fieldround.visits.models import VisitRow, VisitStatus

if TYPE_CHECKING:
    from fieldround.core.context import Context

MAX_CODE_LENGTH = 40
MAX_ADDRESS_LENGTH = 300


class ClientType(StrEnum):
    RETAILER = "retailer"
    DISTRIBUTOR = "distributor"
    CLINIC = "clinic"
    OTHER = "other"


class ClientStatus(StrEnum):
    """The review status. Only a client that a rep adds starts as pending."""

    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class ClientRow(Record):
    __tablename__ = "clients"
    __table_args__ = (
        UniqueConstraint("company_id", "code"),
        Index(None, "company_id", "name"),
        # Orders the debtors, and covers their totals.
        Index("ix_clients_debtors", "company_id", "balance_due", "id", "credit_limit"),
        # Orders the unvisited clients, and covers their count.
        Index(
            "ix_clients_unvisited",
            "company_id",
            "status",
            "archived",
            "unvisited_since",
            "name",
            "territory_id",
        ),
    )

    scope_attributes = ("territory_id",)

    name: Mapped[str] = mapped_column(String(limits.MAX_NAME_LENGTH))
    code: Mapped[str | None] = mapped_column(String(MAX_CODE_LENGTH))
    type: Mapped[ClientType] = mapped_column(default=ClientType.RETAILER)
    address: Mapped[str] = mapped_column(String(MAX_ADDRESS_LENGTH), default="")
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    territory_id: Mapped[UUID | None] = mapped_column(ForeignKey("territories.id"))
    # The distributor that supplies this client.
    distributor_id: Mapped[UUID | None] = mapped_column(ForeignKey("clients.id"))
    contact_name: Mapped[str | None] = mapped_column(String(limits.MAX_NAME_LENGTH))
    phone: Mapped[str | None] = mapped_column(String(limits.MAX_PHONE_LENGTH))
    archived: Mapped[bool] = mapped_column(default=False)
    status: Mapped[ClientStatus] = mapped_column(default=ClientStatus.APPROVED)
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    # A `ClientSummary` as JSON. Only clients.summary writes it.
    summary: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    # The start of the latest completed visit. Only visits.last_visit writes it.
    last_visit_at: Mapped[datetime | None]
    unvisited_since: Mapped[datetime] = mapped_column(
        Computed("COALESCE(last_visit_at, entered_at)", persisted=True), nullable=True
    )

    opening_balance: Mapped[Decimal] = mapped_column(default=ZERO_MONEY)
    credit_limit: Mapped[Decimal | None]
    # Confirmed orders minus payments. Only balances.ledger writes it.
    ledger_total: Mapped[Decimal] = mapped_column(default=ZERO_MONEY)
    # Never null, but MariaDB does not accept NOT NULL on a generated column.
    balance_due: Mapped[Decimal] = mapped_column(
        Computed("opening_balance + ledger_total", persisted=True), nullable=True
    )

    @classmethod
    def build_scope_condition(cls, context: "Context") -> ColumnElement[bool]:
        """Managers, and reps with no territory, have every client of the company."""
        member = context.member
        if context.is_manager or member.territory_id is None:
            return true()
        planned_client_ids = select(VisitRow.client_id).where(
            VisitRow.member_id == member.id,
            VisitRow.planned_date >= get_recent_start_date(context.today),
            VisitRow.status != VisitStatus.CANCELLED,
            VisitRow.grants_client_access,
        )
        return or_(
            cls.id.in_(planned_client_ids),
            cls.territory_id == member.territory_id,
            cls.territory_id.is_(None),
            cls.created_by == member.id,
        )
