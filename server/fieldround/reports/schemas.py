from datetime import date
from uuid import UUID

from pydantic import Field

from fieldround.core.fields import DecimalString, Money
from fieldround.core.schemas import Schema
from fieldround.expenses.models import ExpenseCategory
from fieldround.reports.periods import Grouping
from fieldround.sync.record_set import RecordSet


class CategoryAmount(Schema):
    category: ExpenseCategory
    amount: Money


class ReportFigures(Schema):
    """The figures of an inclusive date range. A ratio is null when its denominator is zero."""

    from_date: date = Field(serialization_alias="from", validation_alias="from")
    to_date: date = Field(serialization_alias="to", validation_alias="to")

    visits_planned: int
    visits_completed: int = Field(description="Of the planned visits.")
    visits_unplanned: int = Field(description="Completed visits that were not planned.")
    visits_with_order: int
    completion_pct: DecimalString | None
    strike_rate_pct: DecimalString | None

    order_count: int
    order_value: Money
    average_order: Money | None
    # The three add up to `order_value`.
    primary_value: Money
    secondary_value: Money
    direct_value: Money

    payment_count: int
    payment_total: Money

    products_audited: int
    products_in_stock: int
    availability_pct: DecimalString | None

    hours_worked: DecimalString

    expense_total: Money
    expenses: list[CategoryAmount]

    tasks_due: int
    tasks_done: int
    task_completion_pct: DecimalString | None


class ReportSummary(Schema):
    has_records: bool = Field(description="False when no record counts in the requested range.")
    totals: ReportFigures
    previous_totals: ReportFigures
    grouping: Grouping
    groups: list[ReportFigures]


class RankingEntry(Schema):
    id: UUID
    name: str
    value: Money
    count: int = Field(description="A product's units, or a client's orders.")


class Ranking(Schema):
    items: list[RankingEntry]


class ReportRecordPage(Schema):
    records: RecordSet
    next_cursor: str | None
