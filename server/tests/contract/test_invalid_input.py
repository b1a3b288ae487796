"""Changes one field of a valid request at a time, so that the value reaches the code behind it."""

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.contract.examples import EXAMPLES
from tests.contract.inputs import find_value, replace_value
from tests.contract.invalid_values import arbitrary_values, list_boundary_values
from tests.contract.operations import OPERATIONS

OPERATIONS_WITH_INPUT = [name for name, operation in OPERATIONS.items() if operation.fields]
EXAMPLES_PER_OPERATION = 8


def send_with_value(sandbox, team, name, location, value):
    example = EXAMPLES[name]
    inputs = replace_value(example.render_inputs(team.values), location, value)
    return sandbox.send_request(OPERATIONS[name], inputs, team.account_ids[example.sender])


@pytest.mark.parametrize("name", OPERATIONS_WITH_INPUT)
def test_no_boundary_value_causes_a_server_error(sandbox, dataset, name):
    valid_inputs = EXAMPLES[name].render_inputs(dataset.owner.values)

    failures = [
        (field.location, value)
        for field in OPERATIONS[name].fields
        for value in list_boundary_values(field, find_value(valid_inputs, field.location))
        if send_with_value(sandbox, dataset.owner, name, field.location, value).is_server_error
    ]

    assert failures == []


@pytest.mark.parametrize("name", OPERATIONS_WITH_INPUT)
@settings(max_examples=EXAMPLES_PER_OPERATION)
@given(data=st.data())
def test_no_arbitrary_value_causes_a_server_error(sandbox, dataset, name, data):
    location = data.draw(st.sampled_from([field.location for field in OPERATIONS[name].fields]))
    value = data.draw(arbitrary_values)

    response = send_with_value(sandbox, dataset.owner, name, location, value)

    assert not response.is_server_error
