from types import SimpleNamespace

from fieldround.companies.models import CompanyRow
from tests.erasure.support import (
    count_rows,
    erase_member,
    finish_jobs,
    list_columns_containing,
    post_own_erasure,
)
from tests.expenses.factories import create_expense
from tests.factories import create_account, create_member, reload_row
from tests.helpers import build_headers, get_error


def create_user_without_company():
    account = create_account()
    return SimpleNamespace(account_id=account.id, email=account.email)


def test_only_member_deletes_the_company_with_their_account(client, company, admin):
    post_own_erasure(client, admin)
    finish_jobs()

    assert list_columns_containing(company.id, admin.name, admin.email) == set()


def test_phone_of_a_deleted_company_gets_member_erased(client, admin):
    post_own_erasure(client, admin)
    finish_jobs()

    assert get_error(client.get("/me", headers=build_headers(admin))) == (403, "member_erased")


def test_other_companies_are_untouched(client, admin, foreign_admin):
    expense = create_expense(foreign_admin)

    post_own_erasure(client, admin)
    finish_jobs()

    assert reload_row(expense) is not None


def test_former_member_is_no_colleague(client, admin, other_rep):
    erase_member(client, admin, other_rep)

    post_own_erasure(client, admin)
    finish_jobs()

    assert count_rows(CompanyRow) == 0


def test_deactivated_colleague_prevents_the_deletion(client, company, admin):
    create_member(company, active=False)

    assert get_error(post_own_erasure(client, admin)) == (409, "company_has_members")


def test_rep_cannot_delete_the_company(client, other_rep):
    assert get_error(post_own_erasure(client, other_rep)) == (403, "forbidden")


def test_incorrect_password_is_refused(client, admin):
    assert get_error(post_own_erasure(client, admin, "wrong")) == (422, "password_incorrect")


def test_nobody_can_join_while_the_job_is_pending(client, company, admin):
    post_own_erasure(client, admin)

    headers = build_headers(create_user_without_company())
    response = client.post(
        "/companies/join", json={"inviteCode": company.invite_code}, headers=headers
    )

    assert get_error(response) == (422, "invite_code_invalid")


def test_account_without_a_company_is_erased_at_once(client):
    user = create_user_without_company()

    post_own_erasure(client, user)

    assert list_columns_containing(user.email) == set()
