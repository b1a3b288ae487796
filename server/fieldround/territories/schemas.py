from uuid import UUID

from fieldround.core.schemas import RecordSchema


class Territory(RecordSchema):
    company_id: UUID
    name: str
