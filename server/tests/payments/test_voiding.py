from tests.helpers import get_error
from tests.notifications.support import list_notifications
from tests.payments.factories import create_payment
from tests.payments.support import fetch_balance, post_void


def test_a_manager_voids_a_payment_with_a_reason(client, manager, payment):
    [record] = post_void(client, manager, payment.id, "Entered twice").json()["payments"]
    expected = {"status": "voided", "voidReason": "Entered twice", "voidedBy": str(manager.id)}
    assert record.items() >= expected.items()


def test_voiding_restores_the_balance(client, manager, outlet, payment):
    post_void(client, manager, payment.id)
    assert fetch_balance(client, manager, outlet) == "0.00"


def test_a_blank_reason_is_refused(client, manager, payment):
    assert list(post_void(client, manager, payment.id, " ").json()["fields"]) == ["reason"]


def test_a_rep_cannot_void_their_payment(client, rep, payment):
    assert get_error(post_void(client, rep, payment.id)) == (403, "forbidden")


def test_another_teams_payment_is_not_found(client, manager, other_rep, outlet):
    payment = create_payment(other_rep, outlet)
    assert get_error(post_void(client, manager, payment.id)) == (404, "not_found")


def test_a_second_void_changes_nothing(client, admin, manager, payment):
    first_result = post_void(client, manager, payment.id, "Entered twice").json()
    assert post_void(client, admin, payment.id, "Wrong client").json() == first_result


def test_the_rep_is_notified_with_the_reason(client, manager, rep, payment):
    post_void(client, manager, payment.id, "Entered twice")
    assert list_notifications(client, rep, "kind", "amount", "detail") == [
        ("payment_voided", "100.00", "Entered twice")
    ]
