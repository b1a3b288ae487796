"""Calls every operation as each kind of caller who is outside the owner's team."""

from uuid import uuid4

import pytest

from tests.contract.access_probe import AccessProbe
from tests.contract.callers import CALLERS
from tests.contract.example import NEW_ID_PREFIX
from tests.contract.examples import EXAMPLES
from tests.contract.inputs import replace_value
from tests.contract.operations import OPERATIONS
from tests.contract.snapshot import read_snapshot
from tests.helpers import get_error

PRIVATE_OPERATIONS = [name for name, operation in OPERATIONS.items() if not operation.is_public]


@pytest.fixture(scope="module")
def initial_rows(sandbox, dataset):
    return read_snapshot(sandbox.connection)


def check_own_ids(probe):
    response = probe.send_inputs(probe.render_inputs())
    if not probe.caller.has_role_for(probe.example):
        assert response.status_code in (403, 404), "The caller lacks the role"
    elif probe.example.sender == "applicant" and not probe.operation.is_public:
        assert response.status_code in (403, 409), "The caller has a company"
    elif probe.operation.method == "GET" and probe.example.sender != "teammate":
        assert response.is_success, response.text


def check_unfiltered_reads(probe):
    """Omit the optional ids, and try each kind of list or export."""
    operation, inputs = probe.operation, probe.render_inputs()
    if query := inputs.get("query"):
        inputs["query"] = {name: value for name, value in query.items() if not name.endswith("Id")}
        probe.send_inputs(inputs)
    for field in operation.fields:
        if field.location[0] == "path":
            for value in field.schema.get("enum", []):
                probe.send_inputs(replace_value(inputs, field.location, value))


def check_foreign_id(probe, placeholder):
    """Replace one id only, so that no other one refuses the request before it is read."""
    name = placeholder.removeprefix(NEW_ID_PREFIX)
    inputs = probe.render_inputs(**{placeholder: probe.owner_values[name]})
    response = probe.send_inputs(inputs)
    if placeholder.startswith(NEW_ID_PREFIX):
        assert response.is_client_error, f"A create accepted the existing id of {name}"
    elif name in probe.hidden_values:
        unknown_id_response = probe.send_inputs(probe.render_inputs(**{placeholder: uuid4()}))
        assert response.status_code == unknown_id_response.status_code, f"{name} is not hidden"
        if probe.owner_values[name] in inputs.get("path", {}).values():
            assert response.status_code in (403, 404)


@pytest.mark.parametrize("caller_name", CALLERS)
@pytest.mark.parametrize("name", OPERATIONS)
def test_a_caller_cannot_reach_another_teams_data(
    sandbox, dataset, initial_rows, name, caller_name
):
    probe = AccessProbe(sandbox, dataset, initial_rows, name, CALLERS[caller_name])

    check_own_ids(probe)
    check_unfiltered_reads(probe)
    for placeholder in probe.list_id_placeholders():
        check_foreign_id(probe, placeholder)


@pytest.mark.parametrize("caller_name", ["anonymous", "deactivated_admin"])
@pytest.mark.parametrize("name", PRIVATE_OPERATIONS)
def test_a_caller_without_access_is_refused(sandbox, dataset, initial_rows, name, caller_name):
    account_id, expected_error = {
        "anonymous": (None, (401, "token_invalid")),
        "deactivated_admin": (dataset.deactivated_account_id, (403, "member_deactivated")),
    }[caller_name]
    inputs = EXAMPLES[name].render_inputs(dataset.owner.values)

    with sandbox.open_request(OPERATIONS[name], inputs, account_id) as response:
        assert get_error(response) == expected_error
        assert read_snapshot(sandbox.connection) == initial_rows
