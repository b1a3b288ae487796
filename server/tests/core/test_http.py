from datetime import UTC, datetime
from functools import partial
from uuid import uuid4

import pytest
import time_machine

from fieldround.core.limits import MAX_JSON_BODY_BYTES
from tests.core.memos import post_memo
from tests.helpers import build_headers, get_error, run_concurrently

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize("path", ["/health/ping", "/me", "/unknown"])
def test_every_response_has_the_server_time(client, path):
    with time_machine.travel(datetime(2026, 3, 1, 10, 10, tzinfo=UTC), tick=False):
        assert client.get(path).headers["X-Server-Time"] == "2026-03-01T10:10:00.000Z"


def test_a_crash_is_an_api_error_that_names_the_request_id(client, rep):
    response = post_memo(client, rep, title="crash after insert")

    assert get_error(response) == (500, "internal_error")
    assert response.headers["X-Request-Id"] in response.json()["message"]


def test_an_unknown_path_has_the_error_shape(client):
    expected = {"code": "not_found", "message": "Not Found", "fields": {}}

    assert client.get("/unknown").json() == expected


def test_overlong_text_is_refused_with_its_field_and_limit(client, rep):
    assert "120" in post_memo(client, rep, title="x" * 121).json()["fields"]["title"]


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"{",
        b"[]",
        b"\xff\xfe\xfd",
        b"[" * 100_000,
        b'{"id": ' + b"9" * 5000 + b"}",
        f'{{"id": "{uuid4()}", "title": "\\ud800"}}'.encode(),
    ],
    ids=["empty", "truncated", "array", "binary", "deep", "huge number", "lone surrogate"],
)
def test_a_malformed_body_is_a_client_error(client, rep, content):
    response = client.post("/memos", content=content, headers=build_headers(rep) | JSON_HEADERS)

    assert get_error(response) in [(400, "bad_request"), (422, "validation_failed")]


def test_an_unknown_field_with_a_lone_surrogate_is_a_client_error(client, rep, memo):
    headers = build_headers(rep) | JSON_HEADERS

    response = client.patch(f"/memos/{memo['id']}", content=b'{"\\ud800": 1}', headers=headers)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("X-Changed-At", "yesterday"),
        ("X-Changed-At", "2025-03-01T10:00:00"),
        ("X-Changed-At", "0001-01-01T00:00:00+05:00"),
        ("X-Base-Revision", "-1"),
        ("Idempotency-Key", "k" * 129),
    ],
)
def test_a_malformed_write_header_is_refused_by_name(client, rep, memo, name, value):
    response = client.delete(f"/memos/{memo['id']}", headers=build_headers(rep) | {name: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [name])


@pytest.mark.parametrize("is_chunked", [False, True])
def test_an_oversized_body_is_refused_with_the_limit(client, is_chunked):
    body = b" " * (MAX_JSON_BODY_BYTES + 1)

    response = client.post(
        "/auth/session", content=iter([body]) if is_chunked else body, headers=JSON_HEADERS
    )

    assert get_error(response) == (413, "payload_too_large")
    assert str(MAX_JSON_BODY_BYTES) in response.json()["message"]


def test_a_large_response_is_compressed(client):
    assert client.get("/regions").headers["Content-Encoding"] == "gzip"


def test_more_writers_than_threads_and_connections_all_succeed(client, rep):
    responses = run_concurrently(*[partial(post_memo, client, rep)] * 80)

    assert len({response.json()["revision"] for response in responses}) == 80


def test_a_write_succeeds_without_redis(client, rep, redis_outage):
    assert post_memo(client, rep).status_code == 201
