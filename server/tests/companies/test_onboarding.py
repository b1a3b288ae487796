from functools import partial

import pytest

from fieldround.companies.router import JOIN_LIMIT
from tests.accounts.helpers import post_registration
from tests.helpers import build_bearer_headers, build_headers, get_error, run_concurrently


@pytest.fixture
def headers(client):
    """The headers of a new account without a company."""
    return build_bearer_headers(post_registration(client).json()["accessToken"])


def post_company(client, headers, **overrides):
    body = {"name": "Acme Foods", "currency": "INR", "timezone": "Asia/Kolkata"} | overrides
    return client.post("/companies", json=body, headers=headers)


def post_join(client, headers, invite_code, **extra_fields):
    body = {"inviteCode": invite_code, **extra_fields}
    return client.post("/companies/join", json=body, headers=headers)


def test_the_creator_of_a_company_is_its_admin(client, headers):
    assert post_company(client, headers).json()["member"]["role"] == "admin"


def test_the_token_from_before_the_company_existed_can_sync_it(client, headers):
    me = post_company(client, headers).json()

    records = client.get("/sync", headers=headers).json()["records"]

    assert records == {"companies": [me["company"]], "members": [me["member"]]}


def test_an_account_without_a_company_cannot_sync(client, headers):
    assert get_error(client.get("/sync", headers=headers)) == (403, "company_required")


def test_a_legacy_timezone_alias_is_accepted(client, headers):
    company = post_company(client, headers, timezone="Asia/Calcutta").json()["company"]

    assert [offset["offsetMinutes"] for offset in company["utcOffsets"]] == [330]


@pytest.mark.parametrize(
    "overrides",
    [{"name": " "}, {"currency": "ZZZ"}, {"timezone": "Asia"}, {"timezone": "../UTC"}],
    ids=str,
)
def test_an_invalid_company_is_refused_by_field(client, headers, overrides):
    assert list(post_company(client, headers, **overrides).json()["fields"]) == list(overrides)


def test_concurrent_requests_create_one_company(client, headers):
    responses = run_concurrently(*[partial(post_company, client, headers)] * 3)

    assert sorted(map(get_error, responses)) == [(201, None)] + [(409, "already_in_company")] * 2


def test_the_invite_code_admits_only_as_a_rep(client, headers, company):
    member = post_join(client, headers, company.invite_code, role="admin").json()["member"]

    assert (member["companyId"], member["role"]) == (str(company.id), "rep")


def test_an_invite_code_ignores_case_and_surrounding_spaces(client, headers, company):
    assert post_join(client, headers, f" {company.invite_code.lower()} ").status_code == 200


def test_an_unknown_invite_code_is_refused(client, headers):
    assert get_error(post_join(client, headers, "00000000")) == (422, "invite_code_invalid")


def test_a_member_cannot_join_a_second_company(client, company, foreign_admin):
    response = post_join(client, build_headers(foreign_admin), company.invite_code)

    assert get_error(response) == (409, "already_in_company")


def test_joining_is_rate_limited(client, headers, company):
    for _ in range(JOIN_LIMIT.max_attempts):
        post_join(client, headers, "00000000")

    assert get_error(post_join(client, headers, company.invite_code)) == (429, "rate_limited")


def test_a_manager_sees_the_invite_code(client, company, manager):
    me = client.get("/me", headers=build_headers(manager)).json()

    assert me["company"]["inviteCode"] == company.invite_code


@pytest.mark.parametrize("path", ["/me", "/sync"])
def test_a_rep_does_not_see_the_invite_code(client, company, rep, path):
    assert company.invite_code not in client.get(path, headers=build_headers(rep)).text
