import pytest

from tests.orders.factories import build_line, create_order
from tests.products.factories import create_product


@pytest.fixture
def product(company):
    return create_product(company, "Cold brew", "50.00", "5.00")


@pytest.fixture
def lines(product):
    return [build_line(product, 10, discountPct="10")]


@pytest.fixture
def submitted_order(rep, outlet, lines):
    return create_order(rep, outlet, lines)
