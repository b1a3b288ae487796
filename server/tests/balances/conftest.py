from decimal import Decimal

import pytest

from tests.clients.factories import create_client
from tests.orders.factories import build_line
from tests.products.factories import create_product


@pytest.fixture
def outlet(company):
    return create_client(company, "Maple Street Market", opening_balance=Decimal("200.00"))


@pytest.fixture
def product(company):
    return create_product(company, "Cold brew", "50.00", "5.00")


@pytest.fixture
def lines(product):
    """Their total is 472.50."""
    return [build_line(product, 10, discountPct="10")]
