import pytest

from tests.audits.factories import build_answer, build_question
from tests.audits.support import (
    delete_template,
    fetch_audit,
    patch_template,
    post_audit,
    post_template,
)
from tests.factories import update_row
from tests.helpers import fetch_sync_page, get_error

QUESTION = build_question()


@pytest.fixture
def template(client, admin, cola, water):
    return post_template(client, admin, [water, cola], questions=[QUESTION]).json()


def test_a_reps_phone_receives_the_template(client, rep, template):
    assert fetch_sync_page(client, rep)["records"]["audit-templates"] == [template]


def test_products_keep_the_admins_order(template, cola, water):
    assert template["productIds"] == [str(water.id), str(cola.id)]


def test_a_patch_changes_only_the_given_field(client, admin, template):
    updated = patch_template(client, admin, template, {"questions": []}).json()
    assert (updated["questions"], updated["productIds"]) == ([], template["productIds"])


def test_a_client_type_has_one_template(client, admin, template, cola):
    assert get_error(post_template(client, admin, [cola])) == (409, "audit_template_exists")


def test_only_an_admin_writes_templates(client, manager, template, cola):
    responses = [
        post_template(client, manager, [cola], clientType="clinic"),
        patch_template(client, manager, template, {"questions": []}),
        delete_template(client, manager, template),
    ]
    assert [response.status_code for response in responses] == [403, 403, 403]


def test_another_company_cannot_change_a_template(client, foreign_admin, template):
    assert patch_template(client, foreign_admin, template, {"questions": []}).status_code == 404


def test_another_companys_product_is_refused(client, foreign_admin, cola):
    assert list(post_template(client, foreign_admin, [cola]).json()["fields"]) == ["productIds"]


@pytest.mark.parametrize("product_count", [0, 2])
def test_an_empty_or_repeating_product_list_is_refused(client, admin, cola, product_count):
    response = post_template(client, admin, [cola] * product_count)
    assert list(response.json()["fields"]) == ["productIds"]


def test_a_blank_question_is_refused(client, admin, cola):
    response = post_template(client, admin, [cola], questions=[build_question("  ")])
    assert list(response.json()["fields"]) == ["questions.0.text"]


def test_a_deleted_template_leaves_the_phones(client, admin, rep, template):
    cursor = fetch_sync_page(client, rep)["cursor"]
    delete_template(client, admin, template)
    removed = fetch_sync_page(client, rep, cursor)["removed"]
    assert removed == [{"entity": "audit-templates", "id": template["id"]}]


def test_template_and_catalog_edits_leave_a_past_audit_unchanged(
    client, admin, rep, template, outlet, lines, cola, water
):
    answers = [build_answer(QUESTION, isYes=True)]
    audit = post_audit(client, rep, outlet, lines, answers=answers).json()
    changes = {"productIds": [str(water.id)], "questions": [QUESTION | {"text": "Reworded"}]}
    assert patch_template(client, admin, template, changes).status_code == 200
    update_row(cola, name="Cola Classic")
    assert fetch_audit(client, rep, audit["id"]).json() == audit


def test_an_audit_of_a_deleted_template_and_an_archived_product_is_accepted(
    client, admin, rep, template, outlet, lines, cola
):
    delete_template(client, admin, template)
    update_row(cola, active=False)
    answers = [build_answer(QUESTION, isYes=False)]
    audit = post_audit(client, rep, outlet, lines, answers=answers).json()
    assert (audit["lines"], audit["answers"]) == (lines, answers)
