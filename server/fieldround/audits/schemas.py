from datetime import date
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from fieldround.audits.models import AuditQuestionKind
from fieldround.clients.models import ClientType
from fieldround.core.fields import Name, limit_text, require_distinct
from fieldround.core.schemas import (
    OMITTED,
    ClientWorkCreate,
    OwnedRecordSchema,
    PatchSchema,
    RecordSchema,
    Schema,
)
from fieldround.media.schemas import PhotoUrl, PhotoUrls
from fieldround.products.schemas import UnitPrice

MAX_PRODUCT_COUNT = 100
MAX_QUESTION_COUNT = 20
MAX_QUESTION_LENGTH = 200
MAX_PRODUCT_FACINGS = 999
MAX_CATEGORY_FACINGS = 99_999

QuestionText = Annotated[str, limit_text(MAX_QUESTION_LENGTH, min_length=1)]


class AuditQuestion(Schema):
    id: UUID
    text: QuestionText
    kind: AuditQuestionKind


ProductIds = Annotated[
    list[UUID], Field(min_length=1, max_length=MAX_PRODUCT_COUNT), require_distinct()
]
QuestionListRules = (Field(max_length=MAX_QUESTION_COUNT), require_distinct("id"))


class AuditTemplate(RecordSchema):
    client_type: ClientType
    product_ids: list[UUID] = Field(description="The must-stock products, in the audit's order.")
    questions: list[AuditQuestion]


class AuditTemplateCreate(Schema):
    id: UUID
    client_type: ClientType
    product_ids: ProductIds
    questions: Annotated[list[AuditQuestion], *QuestionListRules]


class AuditTemplateUpdate(PatchSchema):
    product_ids: ProductIds = OMITTED
    questions: Annotated[list[AuditQuestion], *QuestionListRules] = OMITTED


class AuditLine(Schema):
    product_id: UUID
    name: Name = Field(description="The product's name as the rep saw it.")
    in_stock: bool
    facings: int = Field(ge=0, le=MAX_PRODUCT_FACINGS, strict=True)
    shelf_price: UnitPrice | None

    @model_validator(mode="after")
    def check_facings(self) -> Self:
        if self.facings and not self.in_stock:
            raise ValueError("`facings` must be 0 when `inStock` is false")
        return self


class AuditAnswer(AuditQuestion):
    """The question as the rep saw it, with its answer. Both values are null if it was skipped."""

    is_yes: bool | None
    photo_url: PhotoUrl | None

    @model_validator(mode="after")
    def check_kind(self) -> Self:
        if self.kind is AuditQuestionKind.PHOTO and self.is_yes is not None:
            raise ValueError("`isYes` must be null when `kind` is photo")
        if self.kind is AuditQuestionKind.YES_NO and self.photo_url is not None:
            raise ValueError("`photoUrl` must be null when `kind` is yesNo")
        return self


class Audit(OwnedRecordSchema):
    client_id: UUID
    client_name: str = Field(description="The client itself can be outside the member's scope.")
    visit_id: UUID | None
    date: date
    lines: list[AuditLine]
    category_facings: int
    answers: list[AuditAnswer]
    photo_urls: list[str]
    availability_pct: int
    share_of_shelf_pct: int | None = Field(description="Null when `categoryFacings` is 0.")


class AuditUpdate(Schema):
    """Every field is required, because the facings are only valid together."""

    lines: Annotated[
        list[AuditLine],
        Field(min_length=1, max_length=MAX_PRODUCT_COUNT),
        require_distinct("product_id"),
    ]
    category_facings: int = Field(ge=0, le=MAX_CATEGORY_FACINGS, strict=True)
    answers: Annotated[list[AuditAnswer], *QuestionListRules]
    photo_urls: PhotoUrls


class AuditCreate(AuditUpdate, ClientWorkCreate):
    pass


class OutOfStockProduct(Schema):
    product_id: UUID
    name: str
    out_of_stock_count: int
    audit_count: int = Field(description="The audits that checked this product.")


class WeakOutlet(Schema):
    """A client's latest audit in the period."""

    id: UUID = Field(description="The audit's id.")
    client_id: UUID
    client_name: str
    date: date
    availability_pct: int
    share_of_shelf_pct: int | None


class AuditOverview(Schema):
    audit_count: int
    outlet_count: int
    availability_pct: int | None
    share_of_shelf_pct: int | None
    out_of_stock_products: list[OutOfStockProduct] = Field(description="Most often first.")
    weakest_outlets: list[WeakOutlet] = Field(description="Lowest availability first.")
