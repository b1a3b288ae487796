import pytest

from tests.clients.factories import create_client
from tests.payments.factories import create_payment


@pytest.fixture
def outlet(company):
    return create_client(company, "Maple Street Market")


@pytest.fixture
def payment(rep, outlet):
    return create_payment(rep, outlet, "100.00")
