import pytest

from tests.factories import create_member
from tests.helpers import build_headers, get_error


def list_member_names(client, member, **params):
    page = client.get("/members", params=params, headers=build_headers(member)).json()
    return [item["name"] for item in page["items"]]


@pytest.mark.usefixtures("admin", "rep", "other_rep", "foreign_admin")
@pytest.mark.parametrize(
    ("reader", "expected"),
    [
        ("rep", ["Ravi Rep"]),
        ("manager", ["Manu Manager", "Ravi Rep"]),
        ("admin", ["Asha Admin", "Manu Manager", "Omar Other", "Ravi Rep"]),
    ],
)
def test_the_list_holds_the_members_in_scope_by_name(client, reader, expected, request):
    assert list_member_names(client, request.getfixturevalue(reader)) == expected


def test_a_manager_reads_a_member_of_the_team(client, manager, rep):
    response = client.get(f"/members/{rep.id}", headers=build_headers(manager))

    assert response.json()["email"] == rep.email


def test_a_member_out_of_scope_is_not_found(client, manager, other_rep):
    response = client.get(f"/members/{other_rep.id}", headers=build_headers(manager))

    assert get_error(response) == (404, "not_found")


def test_search_ignores_case_and_accents(client, company, admin):
    create_member(company, name="Élodie")

    assert list_member_names(client, admin, q="elo") == ["Élodie"]


@pytest.mark.parametrize("character", ["%", "_", "\\", "/"])
def test_a_pattern_character_in_a_search_matches_only_itself(client, company, admin, character):
    create_member(company, name=f"A{character}B")

    assert list_member_names(client, admin, q=character) == [f"A{character}B"]
