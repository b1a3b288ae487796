from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from fieldround.clients.models import MAX_ADDRESS_LENGTH, MAX_CODE_LENGTH, ClientStatus, ClientType
from fieldround.clients.summary import ClientSummary
from fieldround.core.fields import (
    ZERO_MONEY,
    DecimalString,
    Instant,
    Latitude,
    Longitude,
    Money,
    Name,
    Phone,
    limit_text,
)
from fieldround.core.limits import MAX_ACCOUNT_AMOUNT, MAX_REVIEW_BATCH_SIZE
from fieldround.core.schemas import OMITTED, PatchSchema, RecordSchema, Schema

ClientCode = Annotated[str, limit_text(MAX_CODE_LENGTH, min_length=1)]
Address = Annotated[str, limit_text(MAX_ADDRESS_LENGTH)]
AccountAmount = Annotated[Money, Field(ge=0, le=MAX_ACCOUNT_AMOUNT)]


class Client(RecordSchema):
    name: str
    code: str | None
    type: ClientType
    address: str
    lat: float | None
    lng: float | None
    territory_id: UUID | None
    distributor_id: UUID | None = Field(description="The distributor that supplies this client.")
    contact_name: str | None
    phone: str | None
    opening_balance: DecimalString
    credit_limit: DecimalString | None
    archived: bool
    status: ClientStatus
    created_by: UUID | None
    entered_at: Instant
    summary: ClientSummary | None = Field(description="Null until the client has any history.")


def check_pin(client: "ClientCreate | ClientUpdate") -> None:
    fields = client.model_fields_set
    if ("lat" in fields) != ("lng" in fields) or (client.lat is None) != (client.lng is None):
        raise PydanticCustomError("incomplete_pin", "`lat` and `lng` must be given together")


class ClientCreate(Schema):
    id: UUID
    name: Name
    code: ClientCode | None = None
    type: ClientType
    address: Address = ""
    lat: Latitude | None = None
    lng: Longitude | None = None
    territory_id: UUID | None = Field(None, description="A rep's default is their own territory.")
    distributor_id: UUID | None = None
    contact_name: Name | None = None
    phone: Phone | None = None
    opening_balance: AccountAmount = Field(default_factory=lambda: ZERO_MONEY)
    credit_limit: AccountAmount | None = None

    @model_validator(mode="after")
    def validate_pin(self) -> Self:
        check_pin(self)
        return self


class ClientUpdate(PatchSchema):
    name: Name = OMITTED
    code: ClientCode | None = OMITTED
    type: ClientType = OMITTED
    address: Address = OMITTED
    lat: Latitude | None = OMITTED
    lng: Longitude | None = OMITTED
    territory_id: UUID | None = OMITTED
    distributor_id: UUID | None = OMITTED
    contact_name: Name | None = OMITTED
    phone: Phone | None = OMITTED
    opening_balance: AccountAmount = OMITTED
    credit_limit: AccountAmount | None = OMITTED
    archived: bool = OMITTED

    @model_validator(mode="after")
    def validate_pin(self) -> Self:
        check_pin(self)
        return self


class ClientReview(Schema):
    client_ids: list[UUID] = Field(min_length=1, max_length=MAX_REVIEW_BATCH_SIZE)
    status: Literal[ClientStatus.APPROVED, ClientStatus.REJECTED]
