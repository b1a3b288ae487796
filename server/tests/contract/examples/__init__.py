"""One example for each operation id of openapi.json."""

from tests.contract.examples import accounts, catalog, field_work, reports, sales

EXAMPLES = {
    name: example
    for module in (accounts, catalog, field_work, reports, sales)
    for name, example in module.EXAMPLES.items()
}
