from uuid import UUID

from fieldround.core.fields import Email, Instant
from fieldround.core.schemas import RecordSchema, Schema
from fieldround.members.models import Role


class InvitationCreate(Schema):
    id: UUID
    email: Email
    role: Role
    territory_id: UUID | None = None
    manager_id: UUID | None = None


class Invitation(RecordSchema):
    email: str
    role: Role
    territory_id: UUID | None
    manager_id: UUID | None
    expires_at: Instant
