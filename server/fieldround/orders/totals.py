"""Order arithmetic. utils/order-totals.ts mirrors it, and both run the same test vectors."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from fieldround.core.fields import round_money
from fieldround.orders.models import OrderLineRow

# 15 significant digits: the most that the phone's number formatting, a double, keeps exact.
MAX_ORDER_TOTAL = Decimal("9999999999999.99")


@dataclass(frozen=True)
class OrderTotals:
    subtotal: Decimal
    tax: Decimal
    total: Decimal


def calculate_line_total(qty: int, unit_price: Decimal, discount_pct: Decimal) -> Decimal:
    return round_money(qty * unit_price * (100 - discount_pct) / 100)


def calculate_totals(lines: Sequence[OrderLineRow]) -> OrderTotals:
    """Round the tax once, on the sum over the rounded lines."""
    subtotal = round_money(sum((line.line_total for line in lines), Decimal()))
    tax = round_money(sum((line.line_total * line.tax_pct for line in lines), Decimal()) / 100)
    return OrderTotals(subtotal, tax, subtotal + tax)
