import pytest
from fastapi.testclient import TestClient

from dev.main import app


@pytest.fixture
def dev_client(database):
    with TestClient(app) as client:
        yield client


def test_the_dev_mailbox_holds_a_reset_code(dev_client, rep):
    dev_client.post("/auth/password-reset", json={"email": rep.email})

    [mail] = dev_client.get("/dev/mail", params={"to": rep.email}).json()

    assert mail["body"].startswith("Your code is")


def test_the_preview_can_read_the_server_time_of_an_error(dev_client):
    response = dev_client.get("/me", headers={"Origin": "http://localhost:8081"})

    assert "X-Server-Time" in response.headers["Access-Control-Expose-Headers"]
