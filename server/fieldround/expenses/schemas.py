from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from fieldround.companies.models import TravelMode
from fieldround.core.fields import BusinessDate, DecimalString, Instant, Money, Note, RequiredNote
from fieldround.core.limits import MAX_REVIEW_BATCH_SIZE
from fieldround.core.schemas import OMITTED, OwnedRecordSchema, PatchSchema, Schema
from fieldround.expenses.models import ExpenseCategory, ExpenseStatus
from fieldround.media.schemas import PhotoUrl

MAX_AMOUNT = 1_000_000
MAX_DISTANCE_KM = 10_000

Amount = Annotated[Money, Field(gt=0, le=MAX_AMOUNT)]
DistanceKm = Annotated[Money, Field(gt=0, le=MAX_DISTANCE_KM)]


class StoredExpense(OwnedRecordSchema):
    status: ExpenseStatus
    category: ExpenseCategory
    amount: DecimalString
    date: date
    receipt_url: str | None
    note: str
    mode: TravelMode | None
    distance_km: DecimalString | None
    tracked_distance_km: float | None = Field(
        description="The member's trail on `date`. Null for a draft, and without pings or distance."
    )
    submitted_at: Instant | None
    submit_received_at: Instant | None
    decision_by: UUID | None
    decided_at: Instant | None
    reject_reason: str | None


class Expense(StoredExpense):
    duplicate_id: UUID | None = Field(
        description="While submitted: another claim with this member, date, category and amount."
    )


class ExpenseCreate(Schema):
    id: UUID
    status: Literal[ExpenseStatus.DRAFT, ExpenseStatus.SUBMITTED]
    category: ExpenseCategory
    amount: Amount
    date: BusinessDate
    receipt_url: PhotoUrl | None = None
    note: Note = ""
    mode: TravelMode | None = Field(None, description="Required for travel, otherwise ignored.")
    distance_km: DistanceKm | None = None


class ExpenseUpdate(PatchSchema):
    status: Literal[ExpenseStatus.SUBMITTED] = OMITTED
    category: ExpenseCategory = OMITTED
    amount: Amount = OMITTED
    date: BusinessDate = OMITTED
    receipt_url: PhotoUrl | None = OMITTED
    note: Note = OMITTED
    mode: TravelMode | None = OMITTED
    distance_km: DistanceKm | None = OMITTED


class ReviewedExpense(Schema):
    id: UUID
    amount: Amount = Field(description="The amount that the manager saw.")


class ExpenseReview(Schema):
    expenses: list[ReviewedExpense] = Field(min_length=1, max_length=MAX_REVIEW_BATCH_SIZE)
    status: Literal[ExpenseStatus.APPROVED, ExpenseStatus.REJECTED]
    reason: RequiredNote | None = Field(None, description="Required for `rejected`.")
