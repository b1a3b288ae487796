import re
from uuid import uuid4

from tests.helpers import build_headers


def post_invitation(client, caller, **fields):
    body = {"id": str(uuid4()), "email": "nina@example.com", "role": "rep"} | fields
    return client.post("/invitations", json=body, headers=build_headers(caller))


def read_mailed_code(mail):
    return re.search(r"Your code is (\S+)", mail.body)[1]
