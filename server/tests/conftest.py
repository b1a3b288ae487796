"""Tests run on real MySQL and Redis, at TEST_DATABASE_URL and TEST_REDIS_URL."""

import os
import shutil
import socket
from datetime import datetime

import pytest
import time_machine
from fastapi.testclient import TestClient
from hypothesis import HealthCheck, settings
from sqlalchemy import make_url

from dev.database import create_database
from fieldround.app import create_app
from fieldround.core.domains import import_domain_modules
from fieldround.core.redis import get_redis
from fieldround.core.settings import get_settings
from fieldround.members.models import Role
from fieldround.migrate import upgrade_database
from tests.cleanup import delete_all_rows, delete_redis_keys
from tests.clients.factories import create_client
from tests.demo import SEEDED_AT, create_demo_snapshot, restore_demo_snapshot
from tests.factories import create_company, create_member

DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/fieldround_test"
# Noon in the test company, in the middle of a month, and after the dates in the tests' records.
SESSION_START = datetime.fromisoformat("2027-01-13T12:00:00+05:30")

# Hypothesis generates the same values in every run, and ignores how long they take.
settings.register_profile(
    "deterministic", derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)
settings.load_profile("deterministic")


def pytest_configure():
    url = make_url(os.environ.get("TEST_DATABASE_URL", DEFAULT_DATABASE_URL))
    url = url.set(database=f"{url.database}_{os.environ.get('PYTEST_XDIST_WORKER', 'main')}")
    os.environ.update(
        DATABASE_URL=url.render_as_string(hide_password=False),
        REDIS_URL=os.environ.get("TEST_REDIS_URL", "redis://127.0.0.1:6379/1"),
        SECRET_KEY="test-secret-key-of-at-least-32-characters",
        # A loaded machine must not look like an outage, which turns off rate limits and events.
        REDIS_TIMEOUT_SECONDS="30",
        BCRYPT_ROUNDS="4",
        # Tests that move the clock keep their tokens.
        ACCESS_TOKEN_LIFETIME_SECONDS=str(20 * 365 * 24 * 60 * 60),
    )
    # Celery builds its schedule once, from the tasks that are imported by then.
    import_domain_modules("tasks")


@pytest.fixture(scope="session", autouse=True)
def running_clock():
    """Every run starts at the same instant, so that no test meets a midnight or a new month."""
    with time_machine.travel(SESSION_START, tick=True):
        yield


@pytest.fixture(scope="session")
def migrated_database():
    create_database(get_settings().database_url, reset=True)
    upgrade_database()


@pytest.fixture
def media_directory(tmp_path, monkeypatch):
    monkeypatch.setattr(get_settings(), "media_directory", tmp_path / "media")
    return tmp_path / "media"


@pytest.fixture
def database(migrated_database, media_directory):
    """Empty tables and no Redis keys."""
    delete_all_rows()
    delete_redis_keys()


@pytest.fixture(scope="session")
def app():
    return create_app()


@pytest.fixture(scope="session")
def running_client(app, migrated_database):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def sent_mail(app):
    messages = []
    app.state.mail_sender = messages.append
    return messages


@pytest.fixture
def client(running_client, database, sent_mail):
    """Act as a member with `headers=build_headers(member)`."""
    return running_client


@pytest.fixture
def company(app, database):
    return create_company()


@pytest.fixture
def admin(company):
    return create_member(company, role=Role.ADMIN, name="Asha Admin")


@pytest.fixture
def manager(company):
    return create_member(company, role=Role.MANAGER, name="Manu Manager")


@pytest.fixture
def rep(company, manager):
    """Reports to `manager`."""
    return create_member(company, name="Ravi Rep", manager_id=manager.id)


@pytest.fixture
def other_rep(company):
    """Reports to nobody, so only admins have this rep in scope."""
    return create_member(company, name="Omar Other")


@pytest.fixture
def foreign_admin(app, database):
    """The admin of another company."""
    return create_member(create_company(name="Other Company"), role=Role.ADMIN)


@pytest.fixture
def outlet(company):
    """A `ClientRow`. In tests, `client` is the HTTP client."""
    return create_client(company)


@pytest.fixture(scope="session")
def demo_media_snapshot(migrated_database, tmp_path_factory):
    directory = tmp_path_factory.mktemp("demo-media")
    create_demo_snapshot(directory)
    return directory


@pytest.fixture
def demo_company(demo_media_snapshot, database, media_directory, time_machine):
    """The demo company's rows and photos, with the clock at the moment of their seeding."""
    restore_demo_snapshot()
    shutil.copytree(demo_media_snapshot, media_directory)
    time_machine.move_to(SEEDED_AT, tick=False)


@pytest.fixture
def closed_port():
    """A loopback port that refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def redis_outage(client, closed_port, monkeypatch):
    monkeypatch.setattr(get_settings(), "redis_url", f"redis://127.0.0.1:{closed_port}/0")
    get_redis.cache_clear()
    yield
    get_redis.cache_clear()
