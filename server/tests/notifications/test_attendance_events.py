from uuid import uuid4

from tests.factories import update_row
from tests.helpers import build_headers, fetch_sync_page


def test_a_correction_dated_before_the_minimum_year_syncs(client, company, manager, rep):
    update_row(company, timezone="America/New_York")
    body = {
        "id": str(uuid4()),
        "memberId": str(rep.id),
        "checkInAt": "2000-01-01T00:00:00Z",
        "checkOutAt": "2000-01-01T01:00:00Z",
        "correctionNote": "Forgotten",
    }
    client.post("/attendance", json=body, headers=build_headers(manager)).raise_for_status()

    notifications = fetch_sync_page(client, rep)["records"]["notifications"]

    assert [notification["date"] for notification in notifications] == ["1999-12-31"]
