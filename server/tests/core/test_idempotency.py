from functools import partial
from uuid import uuid4

from tests.core.memos import fetch_memos, patch_memo, post_memo
from tests.factories import update_row
from tests.helpers import build_headers, get_error, run_concurrently


def test_concurrent_requests_with_one_key_create_one_record(client, rep):
    request = partial(post_memo, client, rep, id=uuid4(), key="key-1")

    responses = run_concurrently(*[request] * 8)

    [stored_memo] = fetch_memos(client, rep)
    assert [(item.status_code, item.json()) for item in responses] == [(201, stored_memo)] * 8


def test_a_repeated_update_does_not_undo_a_later_one(client, rep, memo):
    patch_memo(client, rep, memo, {"title": "First"}, key="key-1")
    patch_memo(client, rep, memo, {"title": "Second"}, key="key-2")

    patch_memo(client, rep, memo, {"title": "First"}, key="key-1")

    assert fetch_memos(client, rep)[0]["title"] == "Second"


def test_a_repeated_delete_succeeds_again(client, rep, memo):
    headers = build_headers(rep, key="key-1")
    client.delete(f"/memos/{memo['id']}", headers=headers)

    assert client.delete(f"/memos/{memo['id']}", headers=headers).status_code == 204


def test_a_refusal_is_not_stored(client, rep):
    post_memo(client, rep, title="refused after insert", key="key-1")

    assert post_memo(client, rep, key="key-1").status_code == 201


def test_keys_are_per_member(client, rep, other_rep):
    post_memo(client, rep, key="key-1")

    assert post_memo(client, other_rep, key="key-1").json()["memberId"] == str(other_rep.id)


def test_a_key_cannot_be_reused_for_another_operation(client, rep):
    memo = post_memo(client, rep, key="key-1").json()

    response = patch_memo(client, rep, memo, {"title": "New"}, key="key-1")

    assert get_error(response) == (409, "idempotency_key_reused")


def test_a_deactivated_member_gets_no_stored_response(client, rep):
    post_memo(client, rep, key="key-1")
    update_row(rep, active=False)

    assert get_error(post_memo(client, rep, key="key-1")) == (403, "member_deactivated")
