import pytest

from fieldround.core.database import get_engine
from fieldround.core.settings import get_settings
from tests.helpers import get_error


@pytest.fixture
def database_outage(client, closed_port, monkeypatch):
    url = f"mysql+pymysql://root@127.0.0.1:{closed_port}/fieldround"
    monkeypatch.setattr(get_settings(), "database_url", url)
    get_engine.cache_clear()
    yield
    get_engine.cache_clear()


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_ping_needs_no_token(client, method):
    assert client.request(method, "/health/ping").status_code == 204


def test_health_is_ok_with_mysql_and_redis(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_is_degraded_without_redis(client, redis_outage):
    assert client.get("/health").json() == {"status": "degraded"}


def test_an_unreachable_database_is_a_retryable_error(client, database_outage):
    assert get_error(client.get("/health")) == (503, "service_unavailable")
