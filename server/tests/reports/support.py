import csv
from io import StringIO

from tests.helpers import build_headers

WEEK = {"from": "2026-03-02", "to": "2026-03-08"}


def request_report(client, member, path, params=None):
    return client.get(
        f"/reports/{path}", params=WEEK | (params or {}), headers=build_headers(member)
    )


def fetch_report(client, member, path, params=None):
    response = request_report(client, member, path, params)
    assert response.status_code == 200, response.text
    return response.json()


def fetch_totals(client, member, params=None):
    return fetch_report(client, member, "summary", params)["totals"]


def fetch_csv_rows(client, member, kind, params=None):
    response = request_report(client, member, f"exports/{kind}", params)
    assert response.status_code == 200, response.text
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig"))))
