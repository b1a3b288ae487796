from uuid import UUID

from pydantic import Field

from fieldround.accounts.schemas import Credentials
from fieldround.core.fields import Instant, RequiredNote
from fieldround.core.schemas import OwnedRecordSchema, Schema
from fieldround.deletion_requests.models import DeletionRequestStatus


class DeletionRequest(OwnedRecordSchema):
    status: DeletionRequestStatus
    reason: str = Field(description="Empty once the request is done.")
    refusal_reason: str | None
    created_at: Instant
    decided_at: Instant | None
    is_erasing: bool = Field(description="The account is erased, and the job is still running.")


class DeletionRequestCreate(Schema):
    id: UUID
    reason: RequiredNote


class SignedOutDeletionRequest(Credentials):
    reason: RequiredNote


class DeletionRequestRefusal(Schema):
    reason: RequiredNote
