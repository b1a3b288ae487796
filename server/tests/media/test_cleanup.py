from datetime import timedelta
from uuid import uuid4

import pytest

from fieldround.media.tasks import clean_up_photos
from tests.helpers import build_headers
from tests.media.helpers import list_files, upload_photo


@pytest.fixture
def photo_url(client, rep, time_machine):
    time_machine.move_to("2026-03-02T10:00:00Z", tick=False)
    return upload_photo(client, rep)


def send_report(client, member, *photo_urls):
    """Send a field report as an outbox item. Return its path."""
    body = {"id": str(uuid4()), "type": "issue", "text": "Empty shelf", "photoUrls": photo_urls}
    response = client.post("/field-reports", json=body, headers=build_headers(member, key=uuid4()))
    assert response.status_code == 201, response.text
    return f"/field-reports/{body['id']}"


@pytest.fixture
def run_cleanup_after(client, time_machine):
    """`member` sends an item after `sent_after_days`, and the job runs `drain_days` later."""

    def run_cleanup(member, sent_after_days=180, drain_days=31):
        time_machine.shift(timedelta(days=sent_after_days))
        send_report(client, member)
        time_machine.shift(timedelta(days=drain_days))
        clean_up_photos()

    return run_cleanup


def is_stored(client, member, url):
    return client.get(url, headers=build_headers(member)).status_code == 200


def test_an_unused_photo_is_deleted_with_its_file(
    rep, photo_url, run_cleanup_after, media_directory
):
    run_cleanup_after(rep)
    assert list_files(media_directory) == []


def test_an_attached_photo_is_kept(client, rep, photo_url, run_cleanup_after):
    send_report(client, rep, photo_url)
    run_cleanup_after(rep)
    assert is_stored(client, rep, photo_url)


def test_a_photo_is_kept_while_its_uploader_is_offline(
    client, rep, other_rep, photo_url, run_cleanup_after
):
    run_cleanup_after(other_rep, sent_after_days=1000)
    assert is_stored(client, rep, photo_url)


def test_a_photo_is_kept_while_a_returning_phone_sends_its_outbox(
    client, rep, photo_url, run_cleanup_after
):
    run_cleanup_after(rep, sent_after_days=1000, drain_days=29)
    assert is_stored(client, rep, photo_url)


def test_a_photo_is_kept_during_the_retention_period(client, rep, photo_url, run_cleanup_after):
    run_cleanup_after(rep, sent_after_days=179)
    assert is_stored(client, rep, photo_url)


def test_the_photo_of_a_deleted_record_is_deleted(client, rep, photo_url, run_cleanup_after):
    client.delete(send_report(client, rep, photo_url), headers=build_headers(rep))
    run_cleanup_after(rep)
    assert not is_stored(client, rep, photo_url)


def test_only_the_photo_that_an_edit_removed_is_deleted(client, rep, photo_url, run_cleanup_after):
    kept_url = upload_photo(client, rep)
    path = send_report(client, rep, photo_url, kept_url)
    client.patch(path, json={"photoUrls": [kept_url]}, headers=build_headers(rep))

    run_cleanup_after(rep)

    assert [is_stored(client, rep, url) for url in (photo_url, kept_url)] == [False, True]
