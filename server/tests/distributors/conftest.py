import pytest

from tests.clients.factories import create_client
from tests.distributors.factories import create_distributor
from tests.products.factories import create_product


@pytest.fixture
def distributor(company):
    return create_distributor(company)


@pytest.fixture
def outlet(company, distributor):
    return create_client(company, "Maple Street Market", distributor_id=distributor.id)


@pytest.fixture
def product(company):
    return create_product(company, "Cold brew", "50.00", "0.00")
