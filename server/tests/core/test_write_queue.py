import time
from concurrent.futures import ThreadPoolExecutor

from fieldround.core.database import open_transaction
from fieldround.core.revisions import lock_company
from fieldround.core.routing import get_write_limiter
from fieldround.core.settings import get_settings
from tests.expenses.support import post_expense
from tests.helpers import build_headers

TIMEOUT_SECONDS = 30


def wait_until_queued(write_count):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    limiter = get_write_limiter()
    while limiter.borrowed_tokens + limiter.statistics().tasks_waiting < write_count:
        assert time.monotonic() < deadline, f"Fewer than {write_count} writes are queued"
        time.sleep(0.01)


def test_a_read_is_answered_while_more_writes_wait_than_the_pool_has_connections(client, rep):
    write_count = get_settings().database_pool_size + 1
    with ThreadPoolExecutor(write_count) as executor, open_transaction() as session:
        lock_company(session, rep.company_id)
        writes = [executor.submit(post_expense, client, rep) for _ in range(write_count)]
        wait_until_queued(write_count)

        read = client.get("/expenses", headers=build_headers(rep))

    assert read.json()["items"] == []
    assert {write.result().status_code for write in writes} == {201}
