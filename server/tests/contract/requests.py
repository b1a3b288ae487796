"""Sends any inputs, including those that an HTTP library would refuse to encode."""

import json
from urllib.parse import quote, urlencode
from uuid import uuid4

from fieldround.core.tokens import create_access_token
from tests.helpers import build_bearer_headers
from tests.media.helpers import encode_image

CLIENTS_CSV = b"Name,Type\nCorner Shop,retailer\n"


def encode_text(value):
    return (value if isinstance(value, str) else json.dumps(value)).encode(errors="surrogatepass")


def build_url(operation, inputs):
    path_values = inputs.get("path", {})
    segments = {name: quote(encode_text(value), safe="") for name, value in path_values.items()}
    query = [
        (name, encode_text(item))
        for name, value in inputs.get("query", {}).items()
        for item in (value if isinstance(value, list) else [value])
    ]
    return f"{operation.path.format(**segments)}?{urlencode(query)}"


def build_form(operation, body):
    values = {name: encode_text(value) for name, value in body.items()}
    default_file = encode_image() if operation.name == "upload_photo" else CLIENTS_CSV
    return {"files": {"file": ("upload", values.pop("file", default_file))}, "data": values}


def send_request(client, operation, inputs, account_id):
    """`account_id` is None for an anonymous request."""
    headers = {name: encode_text(value) for name, value in inputs.get("header", {}).items()}
    if account_id:
        headers |= build_bearer_headers(create_access_token(account_id, uuid4()))
    options = {}
    if operation.is_multipart and isinstance(inputs["body"], dict):
        options = build_form(operation, inputs["body"])
    elif "body" in inputs:
        headers["Content-Type"] = "application/json"
        options = {"content": json.dumps(inputs["body"])}
    url = build_url(operation, inputs)
    return client.request(operation.method, url, headers=headers, **options)
