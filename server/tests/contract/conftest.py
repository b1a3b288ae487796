"""The dataset is built once per module, in a transaction. Each request is rolled back."""

from datetime import date

import pytest

from tests.cleanup import delete_all_rows
from tests.contract.dataset import build_dataset
from tests.contract.sandbox import open_sandbox


@pytest.fixture(scope="module")
def sandbox(running_client, tmp_path_factory):
    delete_all_rows()
    media_directory = tmp_path_factory.mktemp("media")
    with open_sandbox(running_client, date(2026, 3, 10), media_directory) as sandbox:
        yield sandbox


@pytest.fixture(scope="module")
def dataset(app, sandbox):
    sent_mail = []
    app.state.mail_sender = sent_mail.append
    return build_dataset(sandbox.client, sent_mail)
