import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from fieldround.app import create_app
from fieldround.core.jobs import celery_app
from fieldround.core.settings import get_settings


@pytest.fixture
def uncached_settings():
    get_settings.cache_clear()
    yield
    get_settings.cache_clear()


def test_the_api_refuses_to_start_without_a_secret_key(monkeypatch, uncached_settings):
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(ValidationError, match="secret_key"), TestClient(create_app()):
        pass


def test_the_api_refuses_to_start_with_a_short_secret_key(monkeypatch, uncached_settings):
    monkeypatch.setenv("SECRET_KEY", "short")

    with pytest.raises(ValidationError, match="at least 32"), TestClient(create_app()):
        pass


def test_the_production_api_has_no_dev_mailbox(client):
    assert client.get("/dev/mail", params={"to": "asha@example.com"}).status_code == 404


def test_the_scheduler_finds_the_periodic_jobs_of_a_domain():
    celery_app.finalize()

    assert "fieldround.accounts.tasks.delete_expired_credentials" in celery_app.conf.beat_schedule
