from uuid import uuid4

import pytest

from fieldround.audits.scores import calculate_percentage
from tests.audits.factories import build_answer, build_audit_line, build_question, create_audit
from tests.audits.support import patch_audit, post_audit
from tests.helpers import build_headers, get_error
from tests.media.helpers import upload_photo
from tests.products.factories import create_product
from tests.visits.factories import create_visit


def test_8_of_10_in_stock_with_12_of_48_facings_is_80_and_25_percent(client, company, rep, outlet):
    lines = [
        build_audit_line(create_product(company, f"Product {index}", "1.00", "0.00"), facings)
        for index, facings in enumerate([2, 2, 2, 2, 1, 1, 1, 1, 0, 0])
    ]
    audit = post_audit(client, rep, outlet, lines, categoryFacings=48).json()
    assert (audit["availabilityPct"], audit["shareOfShelfPct"]) == (80, 25)


@pytest.mark.parametrize(("part", "total", "expected"), [(1, 8, 13), (1, 3, 33), (0, 0, None)])
def test_percentages_round_half_up(part, total, expected):
    assert calculate_percentage(part, total) == expected


def test_an_empty_category_has_no_share_of_shelf(client, rep, outlet, cola):
    audit = post_audit(client, rep, outlet, [build_audit_line(cola, 0)], categoryFacings=0).json()
    assert (audit["availabilityPct"], audit["shareOfShelfPct"]) == (0, None)


def test_own_facings_above_the_category_total_are_refused(client, rep, outlet, lines):
    assert post_audit(client, rep, outlet, lines, categoryFacings=11).json()["fields"] == {
        "categoryFacings": "Must be at least the 12 facings of the audited products"
    }


def test_own_facings_may_equal_the_category_total(client, rep, outlet, lines):
    audit = post_audit(client, rep, outlet, lines, categoryFacings=12).json()
    assert audit["shareOfShelfPct"] == 100


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"facings": -1}, "lines.0.facings"),
        ({"facings": 1.5}, "lines.0.facings"),
        ({"shelfPrice": "-0.01"}, "lines.0.shelfPrice"),
        ({"inStock": False}, "lines.0"),
        ({"productId": str(uuid4())}, "lines.0.productId"),
    ],
)
def test_an_invalid_line_is_refused(client, rep, outlet, cola, values, expected_field):
    response = post_audit(client, rep, outlet, [build_audit_line(cola) | values])
    assert list(response.json()["fields"]) == [expected_field]


def test_a_repeated_product_is_refused(client, rep, outlet, cola):
    response = post_audit(client, rep, outlet, [build_audit_line(cola)] * 2)
    assert list(response.json()["fields"]) == ["lines"]


def test_an_answer_of_the_wrong_kind_is_refused(client, rep, outlet, lines):
    answers = [build_answer(build_question(kind="photo"), isYes=True)]
    response = post_audit(client, rep, outlet, lines, answers=answers)
    assert list(response.json()["fields"]) == ["answers.0"]


def test_an_answer_refuses_a_colleagues_photo(client, rep, other_rep, outlet, lines):
    answer = build_answer(build_question(kind="photo"), photoUrl=upload_photo(client, other_rep))
    response = post_audit(client, rep, outlet, lines, answers=[answer])
    assert get_error(response) == (422, "photo_not_found")


def test_the_manager_downloads_an_answers_photo(client, manager, rep, outlet, lines):
    answer = build_answer(build_question(kind="photo"), photoUrl=upload_photo(client, rep))
    audit = post_audit(client, rep, outlet, lines, answers=[answer]).json()
    response = client.get(audit["answers"][0]["photoUrl"], headers=build_headers(manager))
    assert response.status_code == 200


def test_an_audit_links_to_the_reps_visit(client, rep, outlet, lines):
    visit_id = str(create_visit(rep, outlet).id)
    assert post_audit(client, rep, outlet, lines, visitId=visit_id).json()["visitId"] == visit_id


def test_an_audit_is_dated_by_its_entry_in_company_time(client, rep, outlet, lines):
    audit = post_audit(client, rep, outlet, lines, "2026-02-28T23:30:00Z").json()
    assert audit["date"] == "2026-03-01"


def test_a_correction_entered_on_the_same_date_replaces_the_lines(client, rep, outlet, lines, cola):
    audit = create_audit(rep, outlet, lines)
    corrected_lines = [build_audit_line(cola, 24)]
    corrected = patch_audit(client, rep, audit, corrected_lines).json()
    assert (corrected["lines"], corrected["shareOfShelfPct"]) == (corrected_lines, 50)


def test_a_correction_entered_on_a_later_date_is_refused(client, rep, outlet, lines):
    audit = create_audit(rep, outlet, lines)
    response = patch_audit(client, rep, audit, lines, "2026-03-03T00:00:00+05:30")
    assert get_error(response) == (409, "audit_locked")


def test_a_manager_cannot_correct_a_reps_audit(client, manager, rep, outlet, lines):
    assert patch_audit(client, manager, create_audit(rep, outlet, lines), lines).status_code == 403
