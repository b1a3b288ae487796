from tests.factories import PASSWORD
from tests.helpers import build_bearer_headers

COMPANY = {"name": "Acme Foods", "currency": "INR", "timezone": "Asia/Kolkata"}


def register_account(client, email="asha@example.com"):
    body = {"name": "Asha", "email": email, "password": PASSWORD}
    return build_bearer_headers(client.post("/auth/register", json=body).json()["accessToken"])


def test_the_token_from_before_the_company_existed_can_sync_it(client):
    headers = register_account(client)
    me = client.post("/companies", json=COMPANY, headers=headers).json()

    records = client.get("/sync", headers=headers).json()["records"]

    assert records == {"companies": [me["company"]], "members": [me["member"]]}
