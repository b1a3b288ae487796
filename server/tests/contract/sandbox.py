"""Runs every request in one transaction that is never committed."""

from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, time

import pytest
import time_machine
from sqlalchemy import event

from fieldround.core import database
from fieldround.core.settings import get_settings
from tests.cleanup import delete_redis_keys
from tests.contract.requests import send_request

# The time of day of `example.NOW`.
FROZEN_TIME = time(6, 30, tzinfo=UTC)


@dataclass(frozen=True)
class Sandbox:
    client: object
    connection: object

    @contextmanager
    def open_savepoint(self):
        savepoint = self.connection.begin_nested()
        try:
            yield
        finally:
            savepoint.rollback()
            # Rate limits would otherwise answer in place of the operation.
            delete_redis_keys()

    @contextmanager
    def open_request(self, operation, inputs, account_id):
        """Yield the response. The request's writes are visible until the block ends."""
        with self.open_savepoint():
            yield send_request(self.client, operation, inputs, account_id)

    def send_request(self, operation, inputs, account_id):
        with self.open_request(operation, inputs, account_id) as response:
            return response

    def count_statements(self, operation, inputs, account_id):
        statements = []

        def record_statement(connection, cursor, statement, *_):
            statements.append(statement)

        event.listen(self.connection, "before_cursor_execute", record_statement)
        self.send_request(operation, inputs, account_id)
        event.remove(self.connection, "before_cursor_execute", record_statement)
        return len(statements)


@contextmanager
def open_sandbox(client, today, media_directory):
    delete_redis_keys()
    with (
        database.get_engine().connect() as connection,
        pytest.MonkeyPatch.context() as monkeypatch,
        time_machine.travel(datetime.combine(today, FROZEN_TIME), tick=False),
    ):
        # On a connection that has a savepoint, a session's commit only releases its own savepoint.
        connection.begin_nested()
        monkeypatch.setattr(database, "get_engine", lambda: connection)
        monkeypatch.setattr(get_settings(), "media_directory", media_directory)
        yield Sandbox(client, connection)
