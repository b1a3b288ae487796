from datetime import date

import pytest

from fieldround.core.errors import InvalidInputError
from fieldround.core.records import check_date_range
from fieldround.members.models import Role
from tests.core.memos import fetch_memos, patch_memo, post_memo
from tests.factories import create_member, update_row
from tests.helpers import get_error


@pytest.mark.parametrize("reader", ["rep", "manager", "admin"])
def test_a_record_is_in_scope_for_its_owner_and_those_above(client, memo, reader, request):
    assert fetch_memos(client, request.getfixturevalue(reader)) == [memo]


@pytest.mark.parametrize("reader", ["other_rep", "foreign_admin"])
def test_a_list_omits_records_out_of_scope(client, memo, reader, request):
    assert fetch_memos(client, request.getfixturevalue(reader)) == []


@pytest.mark.parametrize("writer", ["other_rep", "foreign_admin"])
def test_an_update_out_of_scope_is_not_found(client, memo, writer, request):
    response = patch_memo(client, request.getfixturevalue(writer), memo, {"title": "Mine"})

    assert get_error(response) == (404, "not_found")


def test_a_managers_scope_has_any_depth(client, company, manager, memo):
    director = create_member(company, role=Role.MANAGER)
    regional_manager = create_member(company, role=Role.MANAGER, manager_id=director.id)
    update_row(manager, manager_id=regional_manager.id)

    assert fetch_memos(client, director) == [memo]


def test_an_unrelated_manager_sees_nothing(client, company, memo):
    assert fetch_memos(client, create_member(company, role=Role.MANAGER)) == []


def test_a_demoted_manager_loses_the_team(client, manager, memo):
    update_row(manager, role=Role.REP)

    assert fetch_memos(client, manager) == []


@pytest.mark.parametrize("writer", ["rep", "other_rep", "foreign_admin"])
def test_a_create_never_updates(client, rep, memo, writer, request):
    response = post_memo(client, request.getfixturevalue(writer), id=memo["id"], title="Mine")

    assert get_error(response) == (409, "already_exists")
    assert memo["title"] not in response.text
    assert fetch_memos(client, rep) == [memo]


def test_a_record_keeps_its_entry_time_beside_its_arrival_time(client, rep):
    memo = post_memo(client, rep, changed_at="2025-03-01T10:30:00+05:30").json()

    assert memo["enteredAt"] == "2025-03-01T05:00:00.000Z" < memo["receivedAt"]


def test_a_future_entry_time_is_clamped_to_the_arrival_time(client, rep):
    memo = post_memo(client, rep, changed_at="2099-01-01T00:00:00Z").json()

    assert memo["enteredAt"] == memo["receivedAt"]


def test_the_last_second_of_a_day_is_not_rounded_into_the_next(client, rep):
    post_memo(client, rep, changed_at="2025-03-01T23:59:59.700Z")

    assert fetch_memos(client, rep)[0]["enteredAt"] == "2025-03-01T23:59:59.700Z"


def test_a_refused_request_changes_nothing(client, rep):
    post_memo(client, rep, title="refused after insert")

    assert fetch_memos(client, rep) == []


def test_emoji_and_all_scripts_round_trip(client, rep):
    title = "🛒 Épicerie किराना 商店 متجر '); --"
    post_memo(client, rep, title=title)

    assert fetch_memos(client, rep)[0]["title"] == title


def test_a_patch_can_clear_a_nullable_field(client, rep, memo):
    patch_memo(client, rep, memo, {"note": "Text"})

    assert patch_memo(client, rep, memo, {"note": None}).json()["note"] is None


@pytest.mark.parametrize("changes", [{"title": None}, {"title": "  "}, {"memberId": "1"}])
def test_a_patch_refuses_null_blank_and_unknown_fields(client, rep, memo, changes):
    response = patch_memo(client, rep, memo, changes)

    assert (response.status_code, list(response.json()["fields"])) == (422, list(changes))


@pytest.mark.parametrize(
    ("to_date", "message"), [(date(2023, 12, 31), "before"), (date(2025, 1, 1), "366 days")]
)
def test_a_reversed_or_overlong_date_range_is_refused(to_date, message):
    with pytest.raises(InvalidInputError, match=message):
        check_date_range(date(2024, 1, 1), to_date)
