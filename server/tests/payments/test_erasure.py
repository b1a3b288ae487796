from tests.erasure.support import finish_jobs, start_erasure
from tests.media.helpers import upload_photo
from tests.payments.support import fetch_balance, fetch_json, post_payment, post_void
from tests.visits.factories import create_visit


def test_an_erased_reps_payment_loses_its_personal_data(client, admin, rep, outlet):
    links = {"visitId": str(create_visit(rep, outlet).id), "photoUrl": upload_photo(client, rep)}
    post_payment(client, rep, outlet, **links)
    start_erasure(client, admin, rep)
    finish_jobs()
    [record] = fetch_json(client, admin, "/payments")["items"]
    assert (record["visitId"], record["photoUrl"]) == (None, None)
    assert record["memberId"] != str(rep.id)


def test_erasure_keeps_the_clients_balance(client, admin, rep, outlet, payment):
    start_erasure(client, admin, rep)
    finish_jobs()
    post_payment(client, admin, outlet, "1.00")
    assert fetch_balance(client, admin, outlet) == "-101.00"


def test_a_void_no_longer_names_an_erased_manager(client, admin, manager, payment):
    post_void(client, manager, payment.id)
    start_erasure(client, admin, manager)
    finish_jobs()
    assert fetch_json(client, admin, f"/payments/{payment.id}")["voidedBy"] != str(manager.id)
