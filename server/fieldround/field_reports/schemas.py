from datetime import date
from uuid import UUID

from pydantic import Field

from fieldround.core.fields import RequiredNote
from fieldround.core.schemas import OMITTED, OwnedRecordSchema, PatchSchema, Schema
from fieldround.field_reports.models import FieldReportType
from fieldround.media.schemas import PhotoUrls


class FieldReport(OwnedRecordSchema):
    type: FieldReportType
    date: date
    text: str
    photo_urls: list[str]
    client_id: UUID | None
    client_name: str | None = Field(description="The client can be outside the member's scope.")


class FieldReportCreate(Schema):
    id: UUID
    type: FieldReportType
    text: RequiredNote
    photo_urls: PhotoUrls = Field(default_factory=list)
    client_id: UUID | None = None


class FieldReportUpdate(PatchSchema):
    type: FieldReportType = OMITTED
    text: RequiredNote = OMITTED
    photo_urls: PhotoUrls = OMITTED
    client_id: UUID | None = OMITTED
