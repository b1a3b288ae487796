from datetime import date

import pytest

from tests.expenses.factories import create_expense
from tests.helpers import get_error
from tests.reports.support import fetch_report, request_report

PATHS = ["summary", "top-products", "top-clients", "records/visits", "exports/visits"]


@pytest.mark.parametrize(
    ("to_date", "grouping", "first_group", "group_count"),
    [
        ("2026-01-31", "day", ("2026-01-01", "2026-01-01"), 31),
        ("2026-02-01", "week", ("2026-01-01", "2026-01-04"), 5),
        ("2026-12-31", "month", ("2026-01-01", "2026-01-31"), 12),
    ],
)
def test_the_length_of_a_range_sets_its_grouping(
    client, manager, to_date, grouping, first_group, group_count
):
    summary = fetch_report(client, manager, "summary", {"from": "2026-01-01", "to": to_date})

    groups = summary["groups"]
    assert (summary["grouping"], len(groups)) == (grouping, group_count)
    assert (groups[0]["from"], groups[0]["to"]) == first_group


def test_the_previous_range_defaults_to_the_preceding_days(client, rep):
    create_expense(rep, "5.00", date=date(2026, 2, 22))
    create_expense(rep, "7.00", date=date(2026, 2, 23))

    previous = fetch_report(client, rep, "summary")["previousTotals"]

    assert (previous["from"], previous["to"]) == ("2026-02-23", "2026-03-01")
    assert previous["expenseTotal"] == "7.00"


def test_the_caller_can_choose_the_previous_range(client, rep):
    create_expense(rep, "5.00", date=date(2026, 2, 2))
    params = {"previousFrom": "2026-02-02", "previousTo": "2026-02-08"}

    assert fetch_report(client, rep, "summary", params)["previousTotals"]["expenseTotal"] == "5.00"


def test_a_reversed_previous_range_is_refused(client, rep):
    params = {"previousFrom": "2026-02-08", "previousTo": "2026-02-02"}

    assert get_error(request_report(client, rep, "summary", params)) == (422, "validation_failed")


@pytest.mark.parametrize("path", PATHS)
def test_a_reversed_range_is_refused(client, manager, path):
    response = request_report(client, manager, path, {"to": "2026-03-01"})

    assert response.status_code == 422
    assert response.json()["fields"] == {"to": "Must not be before `from`"}


@pytest.mark.parametrize("path", PATHS)
def test_a_range_of_367_days_is_refused_with_the_limit(client, manager, path):
    response = request_report(client, manager, path, {"to": "2027-03-03"})

    assert response.status_code == 422
    assert response.json()["fields"] == {"to": "The limit is 366 days"}
