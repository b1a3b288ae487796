from tests.factories import PASSWORD


def post_registration(client, email="asha@example.com", password=PASSWORD):
    body = {"name": "Asha", "email": email, "password": password}
    return client.post("/auth/register", json=body)


def post_credentials(client, email="asha@example.com", password=PASSWORD):
    return client.post("/auth/session", json={"email": email, "password": password})


def post_refresh(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})
