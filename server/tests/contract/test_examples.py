"""Keeps the examples complete and valid, so that no operation or id escapes the other suites."""

import pytest

from fieldround.media.schemas import URL_PREFIX
from tests.contract.examples import EXAMPLES
from tests.contract.inputs import find_value
from tests.contract.operations import OPERATIONS


def is_reference(field):
    return field.schema.get("format") == "uuid" or URL_PREFIX in field.schema.get("pattern", "")


def test_each_operation_has_an_example():
    assert EXAMPLES.keys() == OPERATIONS.keys()


def test_only_the_expected_operations_are_public():
    assert {operation.path for operation in OPERATIONS.values() if operation.is_public} == {
        "/auth/register",
        "/auth/session",
        "/auth/refresh",
        "/auth/sign-out",
        "/auth/password-reset",
        "/auth/password-reset/confirm",
        "/auth/deletion-request",
        "/health",
        "/health/ping",
        "/regions",
    }


def test_each_id_field_has_a_placeholder():
    fields_without_placeholder = [
        (name, field.location)
        for name, operation in OPERATIONS.items()
        for field in filter(is_reference, operation.fields)
        if "$" not in str(find_value(EXAMPLES[name].inputs, field.location))
    ]

    assert fields_without_placeholder == []


@pytest.mark.parametrize("name", OPERATIONS)
def test_the_example_succeeds_for_its_sender(sandbox, dataset, name):
    example, team = EXAMPLES[name], dataset.owner

    response = sandbox.send_request(
        OPERATIONS[name], example.render_inputs(team.values), team.account_ids[example.sender]
    )

    assert response.is_success, response.text
