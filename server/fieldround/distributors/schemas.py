from datetime import date
from uuid import UUID

from pydantic import Field

from fieldround.clients.summary import StockLevel
from fieldround.core.fields import DecimalString
from fieldround.core.schemas import RecordSchema, Schema


class Supplier(RecordSchema):
    """What a rep may know about a distributor that supplies one of their clients."""

    name: str
    stock: list[StockLevel]


class ProductCover(Schema):
    product_id: UUID
    qty: int
    outflow_qty: int = Field(description="Secondary deliveries in the last 28 days.")
    days_of_cover: int | None = Field(description="Null with no outflow or a negative `qty`.")


class MonthlySales(Schema):
    month: date = Field(description="The month's first day.")
    primary: DecimalString
    secondary: DecimalString


class DistributorDetail(Schema):
    """`stock` is the distributor's whole stock. The rest covers only the caller's scope."""

    outlet_count: int
    stock: list[ProductCover]
    sales: list[MonthlySales] = Field(description="The last 6 months, oldest first.")
    awaiting_order_count: int
    awaiting_total: DecimalString
