import logging
from io import StringIO

import pytest

from fieldround.core.logs import create_log_handler
from fieldround.orders import service as order_service
from tests.contract.examples import EXAMPLES
from tests.contract.examples.field_work import POSITION
from tests.contract.operations import OPERATIONS
from tests.factories import PASSWORD

JWT_PREFIX = "eyJ"
SECRET_NAMES = ("email", "refresh_token", "invite_code", "team_text", "company_text")


@pytest.fixture
def log(caplog):
    caplog.set_level(logging.INFO)
    # Importing the dev entry point raises the level of this logger.
    caplog.set_level(logging.INFO, logger="fieldround.requests")
    # The test client's own log holds the URLs that it requests.
    caplog.set_level(logging.WARNING, logger="httpx2")
    stream = StringIO()
    handler = create_log_handler(stream)
    logging.root.addHandler(handler)
    yield stream
    logging.root.removeHandler(handler)


def send_example(sandbox, team, name, **extra_inputs):
    example = EXAMPLES[name]
    inputs = example.render_inputs(team.values) | extra_inputs
    return sandbox.send_request(OPERATIONS[name], inputs, team.account_ids[example.sender])


def test_a_request_is_logged_with_its_id(sandbox, dataset, log):
    response = send_example(sandbox, dataset.owner, "create_order")

    assert f"[{response.headers['X-Request-Id']}] POST '/orders' 201" in log.getvalue()


def test_no_operation_logs_a_credential_coordinate_or_record_text(sandbox, dataset, log):
    secrets = [JWT_PREFIX, PASSWORD, str(POSITION["lat"]), str(POSITION["lng"])]
    secrets += [dataset.owner.values[name] for name in SECRET_NAMES]

    for name in OPERATIONS:
        send_example(sandbox, dataset.owner, name)

    assert [secret for secret in secrets if secret in log.getvalue()] == []


def test_a_search_term_is_not_logged(sandbox, dataset, log):
    send_example(sandbox, dataset.owner, "search_clients", query={"q": "pharmacy"})

    assert "pharmacy" not in log.getvalue()


def test_a_crash_is_logged_with_its_type_but_not_its_message(sandbox, dataset, log, monkeypatch):
    monkeypatch.setattr(order_service, "update_totals", lambda order: int(order.note))

    send_example(sandbox, dataset.owner, "create_order")

    assert "builtins.ValueError" in log.getvalue()
    assert dataset.owner.values["team_text"] not in log.getvalue()
