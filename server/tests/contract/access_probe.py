import re

from tests.contract.example import NEW_ID_PREFIX
from tests.contract.examples import EXAMPLES
from tests.contract.operations import OPERATIONS
from tests.contract.snapshot import read_snapshot

UUID_PATTERN = re.compile(r"[0-9a-f-]{36}")
# A statement lists a client's entries whoever recorded them, but names no colleague.
SHARED_NAMES_BY_OPERATION = {"list_statement_entries": {"confirmed_order", "payment"}}
# A client holds its creator's id, and the ids of the records that its summary includes.
CLIENT_REFERENCE_PATTERN = re.compile(r'("createdBy"|"last(Visit|Order|Audit)":\{"id"):"[^"]+"')


class AccessProbe:
    """Sends one operation as one caller, and fails on a leak or a change of the owner's data."""

    def __init__(self, sandbox, dataset, initial_rows, operation_name, caller):
        self.sandbox, self.initial_rows = sandbox, initial_rows
        self.operation, self.example = OPERATIONS[operation_name], EXAMPLES[operation_name]
        self.caller, self.team = caller, getattr(dataset, caller.team_name)
        self.owner_values = dataset.owner.values
        self.hidden_values = {
            name: value
            for name, value in self.owner_values.items()
            # The digits of a reset code can occur in a response by chance.
            if name not in caller.shared_names and name != "reset_code"
        }

    def render_inputs(self, **replaced_values):
        return self.example.render_inputs(self.team.values | replaced_values)

    def list_id_placeholders(self):
        """A write may use the ids of the company's data, but a read of them could still leak."""
        values = self.owner_values if self.operation.method == "GET" else self.hidden_values
        return [
            placeholder
            for placeholder in self.example.list_placeholders()
            if UUID_PATTERN.fullmatch(values.get(placeholder.removeprefix(NEW_ID_PREFIX), ""))
        ]

    def send_inputs(self, inputs):
        account_id = self.team.account_ids[self.caller.sender]
        with self.sandbox.open_request(self.operation, inputs, account_id) as response:
            changed_rows = read_snapshot(self.sandbox.connection) ^ self.initial_rows
        assert response.status_code < 500
        assert self.list_leaks(inputs, response) == [], inputs
        forbidden_rows = filter(self.is_owner_row, changed_rows)
        assert list(forbidden_rows if response.is_success else changed_rows) == [], inputs
        return response

    def is_owner_row(self, row):
        return any(value.replace("-", "") in row for value in self.list_hidden_ids())

    def list_hidden_ids(self):
        return filter(UUID_PATTERN.fullmatch, self.hidden_values.values())

    def list_leaks(self, inputs, response):
        """An error may repeat an id that the request held."""
        repeated_text = "" if response.is_success else str(inputs)
        shared_names = SHARED_NAMES_BY_OPERATION.get(self.operation.name, set())
        text = CLIENT_REFERENCE_PATTERN.sub("", response.text)
        return [
            name
            for name, value in self.hidden_values.items()
            if value in text and value not in repeated_text and name not in shared_names
        ]
