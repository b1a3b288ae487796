import pytest

from tests.imports.support import Importer


@pytest.fixture
def clients(client, admin):
    return Importer(client, admin, "clients")


@pytest.fixture
def products(client, admin):
    return Importer(client, admin, "products")
