import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from fieldround.core.fields import Instant
from fieldround.core.schemas import Schema


class AttentionKind(StrEnum):
    NOT_CHECKED_IN = "not_checked_in"
    NO_UPDATE = "no_update"
    MOCKED_LOCATION = "mocked_location"
    OFF_SITE = "off_site"
    MISSED_VISIT = "missed_visit"
    AUTO_CLOSED = "auto_closed"
    OVERDUE_TASK = "overdue_task"
    UNVISITED_CLIENT = "unvisited_client"


class AttentionItem(Schema):
    """Facts about one record. The phone words them according to the group's kind."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    entity: Literal["members", "attendance", "visits", "tasks", "clients"]
    record_id: UUID
    member_id: UUID | None = None
    subject: str | None = Field(None, description="A client's name or a task's title.")
    date: datetime.date | None = None
    at: Instant | None = None
    visit_count: int | None = None
    distance_m: int | None = None


class AttentionGroup(Schema):
    kind: AttentionKind
    count: int = Field(description="Includes the items beyond the limit.")
    items: list[AttentionItem]


class AttentionList(Schema):
    groups: list[AttentionGroup] = Field(description="The kinds that have items, by urgency.")
