from io import BytesIO
from uuid import uuid4

from PIL import Image

from tests.helpers import build_headers


def encode_image(image_format="JPEG", size=(32, 24), mode="RGB"):
    buffer = BytesIO()
    Image.new(mode, size).save(buffer, image_format)
    return buffer.getvalue()


def post_photo(client, member, content=None, *, media_id=None, file_name="photo.jpg"):
    return client.post(
        "/media",
        data={"id": str(media_id or uuid4())},
        files={"file": (file_name, encode_image() if content is None else content, "image/jpeg")},
        headers=build_headers(member),
    )


def upload_photo(client, member):
    """Return the URL of a new photo that `member` uploaded."""
    response = post_photo(client, member)
    assert response.status_code == 201, response.text
    return response.json()["url"]


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]
