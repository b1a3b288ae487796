from uuid import UUID

from fieldround.core.fields import Name
from fieldround.core.schemas import OMITTED, PatchSchema, RecordSchema, Schema


class Territory(RecordSchema):
    company_id: UUID
    name: str


class TerritoryCreate(Schema):
    id: UUID
    name: Name


class TerritoryUpdate(PatchSchema):
    name: Name = OMITTED
