import pytest

from tests.audits.factories import build_audit_line
from tests.products.factories import create_product


@pytest.fixture
def cola(company):
    return create_product(company, "Cola", "17.50", "5.00")


@pytest.fixture
def water(company):
    return create_product(company, "Water", "8.40", "5.00")


@pytest.fixture
def lines(cola, water):
    return [build_audit_line(cola, 12, shelfPrice="1.50"), build_audit_line(water, 0)]
