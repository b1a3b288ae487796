from contextlib import contextmanager
from decimal import Decimal
from uuid import uuid4

import pytest

from dev.photos import create_photo, draw_receipt, draw_shelf
from fieldround.core.clock import get_now
from fieldround.core.context import Context
from fieldround.core.database import open_transaction
from fieldround.core.errors import InvalidInputError
from fieldround.core.identity import load_membership
from fieldround.media.images import verify_image
from fieldround.media.service import append_photos, attach_photos, delete_member_photos
from tests.helpers import build_headers, get_error
from tests.media.helpers import list_files, upload_photo


@contextmanager
def open_context(member):
    with open_transaction() as session:
        membership = load_membership(session, member.account_id)
        yield Context(session, *membership, received_at=get_now(), entered_at=get_now())


def attach_as(member, row, urls):
    with open_context(member) as context:
        attach_photos(context, row, urls)


def get_status(client, member, url):
    return client.get(url, headers=build_headers(member)).status_code


@pytest.mark.parametrize(
    ("reader", "expected"),
    [("rep", 200), ("manager", 200), ("admin", 200), ("other_rep", 404), ("foreign_admin", 404)],
)
def test_photo_is_readable_within_the_uploaders_scope(client, rep, request, reader, expected):
    url = upload_photo(client, rep)

    assert get_status(client, request.getfixturevalue(reader), url) == expected


def test_download_requires_a_token(client, rep):
    assert get_error(client.get(upload_photo(client, rep))) == (401, "token_invalid")


def test_missing_file_is_not_found(client, rep, media_directory):
    url = upload_photo(client, rep)
    list_files(media_directory)[0].unlink()

    assert get_status(client, rep, url) == 404


@pytest.mark.parametrize(("reader", "expected"), [("rep", 200), ("other_rep", 404)])
def test_attached_photo_follows_its_records_scope(client, manager, rep, request, reader, expected):
    url = upload_photo(client, manager)

    attach_as(manager, rep, [url])

    assert get_status(client, request.getfixturevalue(reader), url) == expected


def test_only_the_uploader_can_attach_a_photo(client, manager, rep):
    url = upload_photo(client, rep)

    with pytest.raises(InvalidInputError, match="not a photo that the caller uploaded"):
        attach_as(manager, rep, [url])


def test_unknown_photo_cannot_be_attached(rep):
    with pytest.raises(InvalidInputError, match="not a photo that the caller uploaded"):
        attach_as(rep, rep, [f"/media/{uuid4()}"])


def test_append_keeps_a_colleagues_photo_and_skips_duplicates(client, manager, rep):
    rep_url, manager_url = upload_photo(client, rep), upload_photo(client, manager)
    attach_as(rep, rep, [rep_url])

    with open_context(manager) as context:
        urls = append_photos(context, rep, [rep_url], [rep_url, manager_url])

    assert urls == [rep_url, manager_url]


def test_append_past_the_limit_is_refused(client, rep):
    current_urls, url = [f"/media/{uuid4()}" for _ in range(20)], upload_photo(client, rep)

    with pytest.raises(InvalidInputError, match="20 photos"), open_context(rep) as context:
        append_photos(context, rep, current_urls, [url])


def test_erasure_deletes_only_that_members_photos(client, admin, rep, manager, media_directory):
    url = upload_photo(client, rep)
    attach_as(rep, rep, [url])
    upload_photo(client, manager)

    with open_transaction() as session:
        delete_member_photos(session, rep.id)

    assert get_status(client, admin, url) == 404
    assert [path.parent.name for path in list_files(media_directory)] == [str(manager.id)]


@pytest.mark.parametrize(
    "image", [draw_shelf(1), draw_receipt("Corner Cafe", "2027-03-01", [("Lunch", Decimal(12))])]
)
def test_demo_photo_is_served_as_a_jpeg(client, rep, image):
    with open_transaction() as session:
        url = create_photo(session, rep, image, attach_to=rep)

    assert verify_image(client.get(url, headers=build_headers(rep)).content) == "image/jpeg"
