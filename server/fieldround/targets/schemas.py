from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fieldround.core.fields import DecimalString, Money
from fieldround.core.schemas import OwnedRecordSchema, Schema
from fieldround.targets.months import Month

MAX_ORDER_VALUE = 999_999_999_999
MAX_VISIT_COUNT = 5_000
MAX_MEMBERS_PER_REQUEST = 2_000


class Target(OwnedRecordSchema):
    month: date
    order_value: DecimalString | None
    visit_count: int | None


class TargetAssignment(Schema):
    """Replaces both targets of each member. Two nulls delete the member's record."""

    month: Month
    member_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_MEMBERS_PER_REQUEST)]
    order_value: Annotated[Money, Field(gt=0, le=MAX_ORDER_VALUE)] | None
    visit_count: Annotated[int, Field(gt=0, le=MAX_VISIT_COUNT)] | None


class TargetCopy(Schema):
    month: Month


class MonthResult(Schema):
    """One member's figures in one month, beside the targets for them."""

    member_id: UUID
    month: date
    order_value: DecimalString
    visit_count: int = Field(description="Completed visits, planned or not.")
    order_value_target: DecimalString | None
    visit_count_target: int | None


class Leaderboard(Schema):
    items: list[MonthResult]
    previous_target_month: date | None = Field(description="The source of POST /targets/copy.")


class DayResult(Schema):
    date: date
    order_value: DecimalString
    order_count: int
    visit_count: int
    worked_ms: int


class Scorecard(Schema):
    result: MonthResult
    earlier_results: list[MonthResult] = Field(description="Latest first.")
    days: list[DayResult] = Field(description="The days with any work, latest first.")
