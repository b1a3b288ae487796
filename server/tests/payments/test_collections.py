from fieldround.payments.models import PaymentMethod, PaymentStatus
from tests.payments.factories import create_payment
from tests.payments.support import fetch_all_items, fetch_json
from tests.visits.factories import create_visit

NEXT_DAY = "2026-03-03T11:00:00+05:30"
COLLECTIONS_PATH = "/payments/collections"
TOTALS_PATH = "/payments/collection-totals"


def test_a_reps_day_is_summed_by_method(client, manager, rep, outlet, payment):
    create_payment(rep, outlet, "0.10")
    create_payment(rep, outlet, "40.00", method=PaymentMethod.CHEQUE)
    assert fetch_json(client, manager, COLLECTIONS_PATH)["items"] == [
        {
            "date": "2026-03-02",
            "memberId": str(rep.id),
            "paymentCount": 3,
            "total": "140.10",
            "cash": "100.10",
            "cheque": "40.00",
            "transfer": "0.00",
        }
    ]


def test_pages_hold_each_rep_and_day_once_newest_first(client, admin, rep, other_rep, outlet):
    for member in (rep, other_rep):
        create_payment(member, outlet, "1.00")
        create_payment(member, outlet, "2.00", NEXT_DAY)
    items = fetch_all_items(client, admin, COLLECTIONS_PATH, limit=1)
    assert [item["total"] for item in items] == ["2.00", "2.00", "1.00", "1.00"]


def test_a_voided_payment_is_not_collected(client, manager, rep, outlet, payment):
    create_payment(rep, outlet, "40.00", status=PaymentStatus.VOIDED)
    assert fetch_json(client, manager, TOTALS_PATH)["total"] == "100.00"


def test_another_teams_payments_are_left_out(client, manager, other_rep, outlet, payment):
    create_payment(other_rep, outlet, "40.00")
    assert fetch_json(client, manager, TOTALS_PATH)["total"] == "100.00"


def test_totals_cover_the_given_dates(client, manager, rep, outlet, payment):
    create_payment(rep, outlet, "40.00", NEXT_DAY)
    assert fetch_json(client, manager, TOTALS_PATH, to="2026-03-02")["total"] == "100.00"


def test_totals_without_payments_are_zero(client, foreign_admin, payment):
    assert fetch_json(client, foreign_admin, TOTALS_PATH)["total"] == "0.00"


def test_totals_are_split_by_method(client, admin, rep, outlet, payment):
    create_payment(rep, outlet, "40.00", NEXT_DAY, method=PaymentMethod.TRANSFER)
    assert fetch_json(client, admin, TOTALS_PATH) == {
        "paymentCount": 2,
        "total": "140.00",
        "cash": "100.00",
        "cheque": "0.00",
        "transfer": "40.00",
    }


def test_a_day_with_work_but_no_payment_is_not_listed(client, manager, rep, outlet):
    create_visit(rep, outlet)
    assert fetch_json(client, manager, COLLECTIONS_PATH)["items"] == []
