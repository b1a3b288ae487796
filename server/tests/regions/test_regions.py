from pydantic import TypeAdapter

from fieldround.regions.schemas import TimezoneName


def test_currencies_have_names(client):
    assert {"code": "INR", "name": "Indian Rupee"} in client.get("/regions").json()["currencies"]


def test_withdrawn_currencies_are_not_listed(client):
    assert "DEM" not in {item["code"] for item in client.get("/regions").json()["currencies"]}


def test_timezones_have_their_offsets(client):
    timezones = client.get("/regions").json()["timezones"]

    assert {"name": "Asia/Kathmandu", "offsetMinutes": 345} in timezones


def test_every_listed_timezone_is_accepted(client):
    names = [item["name"] for item in client.get("/regions").json()["timezones"]]

    assert TypeAdapter(list[TimezoneName]).validate_python(names) == names
