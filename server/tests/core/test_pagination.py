from uuid import uuid4

import pytest

from fieldround.core.pagination import encode_cursor
from tests.core.memos import fetch_memos, post_memo
from tests.helpers import build_headers


def fetch_memo_page(client, member, **params):
    return client.get("/memos", params=params, headers=build_headers(member))


def test_pages_return_rows_with_equal_sort_values_once(client, rep):
    for hour in [8, 9, 9, 9, 9]:
        post_memo(client, rep, changed_at=f"2025-03-01T0{hour}:00:00Z")

    first_page = fetch_memo_page(client, rep, limit=3).json()
    second_page = fetch_memo_page(client, rep, limit=3, cursor=first_page["nextCursor"]).json()

    assert first_page["items"] + second_page["items"] == fetch_memos(client, rep)


def test_a_full_last_page_has_no_next_cursor(client, rep, memo):
    assert fetch_memo_page(client, rep, limit=1).json() == {"items": [memo], "nextCursor": None}


@pytest.mark.parametrize(
    "cursor",
    [
        "é",
        "not a cursor",
        encode_cursor([1]),
        encode_cursor(["2025-03-01T00:00:00", uuid4()]),
        encode_cursor(["0001-01-01T00:00:00+05:00", uuid4()]),
    ],
    ids=["not ASCII", "not base64", "too short", "naive instant", "year 1"],
)
def test_a_malformed_cursor_is_refused(client, rep, cursor):
    assert list(fetch_memo_page(client, rep, cursor=cursor).json()["fields"]) == ["cursor"]


def test_an_oversized_page_is_refused_with_the_limit(client, rep):
    assert "500" in fetch_memo_page(client, rep, limit=501).json()["fields"]["limit"]
