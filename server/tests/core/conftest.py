import pytest
from fastapi.testclient import TestClient

from fieldround.app import create_app
from fieldround.core.database import get_engine
from fieldround.sync.record_set import SYNCED_ENTITIES
from tests.core import memos


@pytest.fixture(scope="module")
def memo_client(migrated_database):
    app = create_app()
    app.include_router(memos.router)
    memos.MemoRow.__table__.create(get_engine())
    with TestClient(app) as client:
        yield client
    memos.MemoRow.__table__.drop(get_engine())


@pytest.fixture
def client(memo_client, database, monkeypatch):
    """The API with the /memos routes."""
    monkeypatch.setitem(SYNCED_ENTITIES, "memos", memos.MEMOS)
    with get_engine().begin() as connection:
        connection.execute(memos.MemoRow.__table__.delete())
    return memo_client


@pytest.fixture
def memo(client, rep):
    return memos.post_memo(client, rep, changed_at="2025-03-01T08:00:00Z").json()
