import pytest

from tests.clients.factories import create_client
from tests.products.factories import create_product


@pytest.fixture
def outlet(company):
    return create_client(company)


@pytest.fixture
def product(company):
    """50.00 with 5% tax."""
    return create_product(company)
