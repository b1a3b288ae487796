from uuid import UUID

from pydantic import Field

from fieldround.core.schemas import Schema
from fieldround.sync.record_set import RecordSet


class RemovedRecord(Schema):
    entity: str
    id: UUID


class SyncPage(Schema):
    records: RecordSet
    removed: list[RemovedRecord] = Field(description="Apply after `records`.")
    cursor: str
    has_more: bool
    is_reset: bool = Field(description="True on the first page of a full download.")
