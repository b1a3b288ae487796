import json

from tests.audits.factories import build_answer, build_audit_line, build_question, create_audit
from tests.audits.support import patch_audit, post_audit
from tests.helpers import build_headers
from tests.media.helpers import upload_photo


def fetch_last_audit(client, member, outlet):
    response = client.get(f"/clients/{outlet.id}", headers=build_headers(member))
    return response.json()["summary"]["lastAudit"]


def test_a_colleague_gets_the_last_audits_values(client, rep, other_rep, outlet, lines, cola):
    post_audit(client, rep, outlet, lines)
    assert fetch_last_audit(client, other_rep, outlet)["lines"][0] == {
        "productId": str(cola.id),
        "inStock": True,
        "facings": 12,
        "shelfPrice": "1.50",
    }


def test_the_last_audit_holds_no_member_and_no_photo(client, rep, other_rep, outlet, lines):
    url = upload_photo(client, rep)
    answers = [build_answer(build_question(kind="photo"), photoUrl=url)]
    post_audit(client, rep, outlet, lines, answers=answers, photoUrls=[url])
    summary_text = json.dumps(fetch_last_audit(client, other_rep, outlet))
    assert [value for value in (str(rep.id), rep.name, url) if value in summary_text] == []


def test_an_older_audit_that_arrives_late_is_not_the_last(client, rep, outlet, lines):
    newer_audit = post_audit(client, rep, outlet, lines, "2026-03-02T12:00:00Z").json()
    post_audit(client, rep, outlet, lines, "2026-03-02T09:00:00Z")
    assert fetch_last_audit(client, rep, outlet)["id"] == newer_audit["id"]


def test_a_correction_updates_the_last_audit(client, rep, outlet, lines, cola):
    patch_audit(client, rep, create_audit(rep, outlet, lines), [build_audit_line(cola)])
    assert fetch_last_audit(client, rep, outlet)["availabilityPct"] == 100
