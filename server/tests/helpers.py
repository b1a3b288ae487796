from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier
from uuid import uuid4

from fieldround.core.tokens import create_access_token


def create_token(member):
    return create_access_token(member.account_id, uuid4())


def build_bearer_headers(access_token):
    return {"Authorization": f"Bearer {access_token}"}


def build_headers(member, *, key=None, changed_at=None, base_revision=None):
    """`changed_at` is an aware datetime or an ISO 8601 string."""
    optional_headers = {
        "Idempotency-Key": key,
        "X-Changed-At": changed_at,
        "X-Base-Revision": base_revision,
    }
    return build_bearer_headers(create_token(member)) | {
        name: str(value) for name, value in optional_headers.items() if value is not None
    }


def get_error(response):
    """Return (status, code), to compare in one assertion."""
    return response.status_code, response.json().get("code")


def fetch_sync_page(client, member, cursor=None):
    params = {"cursor": cursor} if cursor else {}
    response = client.get("/sync", params=params, headers=build_headers(member))
    assert response.status_code == 200, response.text
    return response.json()


def list_synced_ids(page, entity):
    return {record["id"] for record in page["records"].get(entity, [])}


def run_concurrently(*functions):
    """Start all functions at the same moment and return their results in order."""
    barrier = Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))


@contextmanager
def connect_events(client, member):
    """Open an authenticated /events socket."""
    with client.websocket_connect("/events") as socket:
        socket.send_json({"type": "authenticate", "accessToken": create_token(member)})
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def wait_for_close_code(socket):
    """Skip the messages that precede the socket's close."""
    while (message := socket.receive())["type"] != "websocket.close":
        continue
    return message["code"]
