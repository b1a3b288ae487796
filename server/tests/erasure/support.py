from uuid import uuid4

from sqlalchemy import func, select

from fieldround.core.database import get_engine, open_transaction
from fieldround.core.models import Base
from fieldround.erasure.job import run_pending_jobs
from fieldround.erasure.models import ErasureJobRow
from tests.factories import PASSWORD
from tests.helpers import build_headers


def post_request(client, member, reason="I am leaving"):
    body = {"id": str(uuid4()), "reason": reason}
    return client.post("/deletion-requests", json=body, headers=build_headers(member))


def create_request(client, member):
    response = post_request(client, member)
    assert response.status_code == 201, response.text
    return response.json()


def post_decision(client, admin, request, action, **body):
    path = f"/deletion-requests/{request['id']}/{action}"
    return client.post(path, json=body, headers=build_headers(admin))


def start_erasure(client, admin, member):
    """Complete a request of `member` without running the job. Return the request."""
    response = post_decision(client, admin, create_request(client, member), "complete")
    assert response.status_code == 200, response.text
    return response.json()


def finish_jobs():
    run_pending_jobs()
    assert count_rows(ErasureJobRow) == 0


def erase_member(client, admin, member):
    request = start_erasure(client, admin, member)
    finish_jobs()
    return request


def post_own_erasure(client, member, password=PASSWORD):
    return client.post("/me/erasure", json={"password": password}, headers=build_headers(member))


def fetch_json(client, member, path):
    response = client.get(path, headers=build_headers(member))
    assert response.status_code == 200, response.text
    return response.json()


def count_rows(table):
    with open_transaction() as session:
        return session.scalar(select(func.count()).select_from(table))


def list_columns_containing(*values):
    """Search the text form of every cell in the database. Return names as `table.column`."""
    texts = [str(value) for value in values]
    with get_engine().connect() as connection:
        return {
            f"{table.name}.{name}"
            for table in Base.metadata.tables.values()
            for row in connection.execute(select(table)).mappings()
            for name, cell in row.items()
            if any(text in str(cell) for text in texts)
        }
