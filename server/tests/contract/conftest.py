"""The dataset is built once per module, in a transaction. Each request is rolled back."""

from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime

import pytest
import time_machine

from fieldround.core import database
from fieldround.core.settings import get_settings
from tests.cleanup import delete_all_rows, delete_redis_keys
from tests.contract.dataset import build_dataset
from tests.contract.example import NOW
from tests.contract.requests import send_request


@dataclass(frozen=True)
class Sandbox:
    client: object
    connection: object

    @contextmanager
    def open_request(self, operation, inputs, account_id):
        """Yield the response. The request's writes are visible until the block ends."""
        savepoint = self.connection.begin_nested()
        try:
            yield send_request(self.client, operation, inputs, account_id)
        finally:
            savepoint.rollback()
            # Rate limits would otherwise answer in place of the operation.
            delete_redis_keys()

    def send_request(self, operation, inputs, account_id):
        with self.open_request(operation, inputs, account_id) as response:
            return response


@pytest.fixture(scope="module")
def sandbox(running_client, tmp_path_factory):
    delete_all_rows()
    delete_redis_keys()
    with (
        database.get_engine().connect() as connection,
        pytest.MonkeyPatch.context() as monkeypatch,
        time_machine.travel(datetime.fromisoformat(NOW), tick=False),
    ):
        # On a connection that has a savepoint, a session's commit only releases its own savepoint.
        connection.begin_nested()
        monkeypatch.setattr(database, "get_engine", lambda: connection)
        monkeypatch.setattr(get_settings(), "media_directory", tmp_path_factory.mktemp("media"))
        yield Sandbox(running_client, connection)


@pytest.fixture(scope="module")
def dataset(app, sandbox):
    sent_mail = []
    app.state.mail_sender = sent_mail.append
    return build_dataset(sandbox.client, sent_mail)
