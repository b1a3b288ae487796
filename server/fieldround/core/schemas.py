from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from fieldround.core.fields import DecimalString, Instant

ItemT = TypeVar("ItemT")

# The default of each `PatchSchema` field. The field may be absent, and is null only if its type
# says so.
OMITTED: Any = Field(default_factory=lambda: None)


class Schema(BaseModel):
    """snake_case in Python and camelCase in JSON. `model_validate` also reads ORM rows."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )


class PatchSchema(Schema):
    model_config = ConfigDict(extra="forbid")

    def get_changes(self) -> dict[str, Any]:
        """Return the fields that the request holds, by attribute name."""
        return self.model_dump(exclude_unset=True, by_alias=False)


class RecordSchema(Schema):
    """A record in a response. Give its fields no defaults, so that OpenAPI requires them."""

    id: UUID
    revision: int


class OwnedRecordSchema(RecordSchema):
    member_id: UUID
    entered_at: Instant
    received_at: Instant


class ClientWorkCreate(Schema):
    """The body that creates a record at a client, optionally during a visit."""

    id: UUID
    client_id: UUID
    visit_id: UUID | None = None


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class QueueSummary(Schema):
    """The records that wait for the caller's decision."""

    count: int
    total: DecimalString
