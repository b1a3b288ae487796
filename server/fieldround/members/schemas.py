from uuid import UUID

from fieldround.core.fields import Instant, Name, Phone
from fieldround.core.schemas import OMITTED, PatchSchema, RecordSchema
from fieldround.members.models import Role


class Member(RecordSchema):
    company_id: UUID
    name: str
    email: str | None
    phone: str | None
    role: Role
    territory_id: UUID | None
    manager_id: UUID | None
    active: bool
    joined_at: Instant


class MemberUpdate(PatchSchema):
    name: Name = OMITTED
    phone: Phone | None = OMITTED
    role: Role = OMITTED
    territory_id: UUID | None = OMITTED
    manager_id: UUID | None = OMITTED
