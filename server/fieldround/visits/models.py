from datetime import date, datetime
from enum import StrEnum
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldround.core.models import OwnedRecord

if TYPE_CHECKING:
    from fieldround.clients.models import ClientRow


class VisitStatus(StrEnum):
    PLANNED = "planned"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    MISSED = "missed"
    CANCELLED = "cancelled"


class VisitOutcome(StrEnum):
    ORDERED = "ordered"
    NO_ORDER = "no_order"
    CLOSED = "closed"
    RESCHEDULED = "rescheduled"


class VisitRow(OwnedRecord):
    __tablename__ = "visits"
    __table_args__ = (
        Index(None, "member_id", "planned_date", "sequence"),
        Index(None, "company_id", "planned_date", "sequence"),
        Index(None, "company_id", "status", "planned_date", "sequence"),
        Index(None, "company_id", "is_off_site", "planned_date"),
        Index(None, "company_id", "start_mocked", "planned_date"),
        Index(None, "client_id", "status", "start_at"),
        UniqueConstraint("schedule_id", "scheduled_date", "client_id"),
    )

    scope_attributes = ("planned_date",)

    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id"))
    # Once the visit has started, the business date of `start_at`.
    planned_date: Mapped[date]
    # "HH:mm" in company time.
    planned_time: Mapped[str | None] = mapped_column(String(5))
    # The position in the member's day, from 1. It can have gaps.
    sequence: Mapped[int]
    status: Mapped[VisitStatus] = mapped_column(default=VisitStatus.PLANNED)
    is_unplanned: Mapped[bool] = mapped_column(default=False)
    # False when the member chose the client, because a reference grants no read access.
    grants_client_access: Mapped[bool] = mapped_column(default=True)
    # The members who had this visit before a reassignment, and may have worked on it offline.
    former_member_ids: Mapped[list[str]] = mapped_column(JSON, default=list)
    # On a substitute: the visit that the member started, but that was no longer theirs to start.
    source_visit_id: Mapped[UUID | None] = mapped_column(index=True)
    # The schedule that planned the visit, and for which date. A move changes neither.
    schedule_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("schedules.id", ondelete="SET NULL")
    )
    scheduled_date: Mapped[date | None]

    start_at: Mapped[datetime | None]
    start_received_at: Mapped[datetime | None]
    start_lat: Mapped[float | None]
    start_lng: Mapped[float | None]
    start_accuracy_m: Mapped[float | None]
    start_mocked: Mapped[bool] = mapped_column(default=False)
    # Both are null before the start, and when the location cannot be verified.
    start_distance_m: Mapped[int | None]
    is_off_site: Mapped[bool | None]

    end_at: Mapped[datetime | None]
    end_received_at: Mapped[datetime | None]
    outcome: Mapped[VisitOutcome | None]
    rescheduled_date: Mapped[date | None]

    notes: Mapped[str] = mapped_column(default="")
    photo_urls: Mapped[list[str]] = mapped_column(JSON, default=list)

    client: Mapped["ClientRow"] = relationship()

    @property
    def client_name(self) -> str:
        return self.client.name
