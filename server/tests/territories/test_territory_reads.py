from tests.factories import create_territory
from tests.helpers import build_headers, get_error


def test_a_rep_lists_the_companys_territories_by_name(client, company, rep):
    create_territory(company, "South")
    create_territory(company, "North")

    page = client.get("/territories", headers=build_headers(rep)).json()

    assert [item["name"] for item in page["items"]] == ["North", "South"]


def test_a_rep_reads_a_territory(client, company, rep):
    territory = create_territory(company, "North")

    response = client.get(f"/territories/{territory.id}", headers=build_headers(rep))

    assert response.json()["name"] == "North"


def test_another_companys_territory_is_not_found(client, company, foreign_admin):
    territory = create_territory(company)

    response = client.get(f"/territories/{territory.id}", headers=build_headers(foreign_admin))

    assert get_error(response) == (404, "not_found")
