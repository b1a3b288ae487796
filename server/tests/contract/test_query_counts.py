"""No list runs a query per item."""

import pytest

from tests.contract.examples import EXAMPLES
from tests.contract.operations import OPERATIONS

# The dataset notifies no admin.
SENDERS = {"list_notifications": "manager"}
LIST_NAMES = [
    name
    for name, operation in OPERATIONS.items()
    if any(field.location == ("query", "limit") for field in operation.fields)
]


def list_items(page):
    return page["items"] if "items" in page else page["records"]["orders"]


@pytest.mark.parametrize("name", LIST_NAMES)
def test_a_full_page_needs_as_many_queries_as_one_item(sandbox, dataset, name):
    operation, team = OPERATIONS[name], dataset.owner
    account_id = team.account_ids[SENDERS.get(name, "admin")]
    inputs = EXAMPLES[name].render_inputs(team.values)
    query = {key: value for key, value in inputs.get("query", {}).items() if not key.endswith("Id")}
    one_item, full_page = (inputs | {"query": query | {"limit": limit}} for limit in (1, 50))
    assert len(list_items(sandbox.send_request(operation, full_page, account_id).json())) > 1

    full_page_count = sandbox.count_statements(operation, full_page, account_id)

    assert full_page_count == sandbox.count_statements(operation, one_item, account_id)
