from uuid import uuid4

import pytest
from PIL import ImageFile

from fieldround.core.database import open_transaction
from fieldround.core.revisions import lock_company
from fieldround.media.images import MAX_IMAGE_BYTES
from tests.factories import update_row
from tests.helpers import build_headers, get_error, run_concurrently
from tests.media.helpers import encode_image, list_files, post_photo


def test_url_holds_the_creators_id(client, rep):
    media_id = uuid4()

    response = post_photo(client, rep, media_id=media_id)

    assert (response.status_code, response.json()) == (201, {"url": f"/media/{media_id}"})


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_download_has_the_uploaded_bytes_and_their_real_type(client, rep, image_format):
    content = encode_image(image_format)
    url = post_photo(client, rep, content).json()["url"]

    response = client.get(url, headers=build_headers(rep))

    assert response.content == content
    assert response.headers["content-type"] == f"image/{image_format.lower()}"


def test_repeated_upload_keeps_the_first_file(client, rep, media_directory):
    media_id, first_content = uuid4(), encode_image()
    post_photo(client, rep, first_content, media_id=media_id)

    response = post_photo(client, rep, encode_image("PNG"), media_id=media_id)

    assert response.status_code == 201
    assert [path.read_bytes() for path in list_files(media_directory)] == [first_content]


def test_concurrent_uploads_of_one_id_store_one_file(client, rep, media_directory):
    media_id = uuid4()

    responses = run_concurrently(*[lambda: post_photo(client, rep, media_id=media_id)] * 4)

    assert [response.status_code for response in responses] == [201] * 4
    assert len(list_files(media_directory)) == 1


def test_id_of_another_members_photo_is_a_conflict(client, rep, other_rep, media_directory):
    media_id = uuid4()
    post_photo(client, rep, media_id=media_id)

    assert get_error(post_photo(client, other_rep, media_id=media_id)) == (409, "already_exists")
    assert len(list_files(media_directory)) == 1


def test_stored_name_does_not_come_from_the_client(client, rep, media_directory):
    media_id = uuid4()

    post_photo(client, rep, media_id=media_id, file_name="../receipt.jpg")

    [path] = list_files(media_directory)
    assert path.parent == media_directory / str(rep.id)
    assert "receipt" not in path.name
    assert media_id.hex not in path.name.replace("-", "")


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", encode_image("GIF"), encode_image(size=(800, 600))[:2000]],
    ids=["empty", "svg", "gif", "truncated"],
)
def test_content_that_is_no_supported_image_is_refused(client, rep, media_directory, content):
    assert get_error(post_photo(client, rep, content)) == (422, "image_invalid")
    assert list_files(media_directory) == []


@pytest.mark.parametrize("edge_length", [5001, 14_000])
def test_too_many_pixels_are_refused_without_decoding(client, rep, monkeypatch, edge_length):
    content = encode_image("PNG", (edge_length, edge_length), "1")
    monkeypatch.setattr(ImageFile.ImageFile, "load", lambda _: pytest.fail("Image was decoded"))

    assert get_error(post_photo(client, rep, content)) == (422, "image_too_large")


def test_oversized_file_is_refused_with_the_limit(client, rep):
    response = post_photo(client, rep, encode_image().ljust(MAX_IMAGE_BYTES + 1))

    assert get_error(response) == (422, "image_too_large")
    assert str(MAX_IMAGE_BYTES) in response.json()["message"]


def test_deactivated_member_cannot_upload(client, rep):
    update_row(rep, active=False)

    assert get_error(post_photo(client, rep)) == (403, "member_deactivated")


def test_upload_does_not_wait_for_the_companys_write_lock(client, company, rep):
    with open_transaction() as session:
        lock_company(session, company.id)

        assert post_photo(client, rep).status_code == 201
