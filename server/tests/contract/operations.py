"""The operations of openapi.json, and the input fields of each."""

import json
from dataclasses import dataclass
from pathlib import Path

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())


@dataclass(frozen=True)
class InputField:
    # "path", "query", "header" or "body", followed by keys and list indexes.
    location: tuple
    schema: dict


@dataclass(frozen=True)
class Operation:
    name: str
    method: str
    path: str
    is_public: bool
    is_multipart: bool
    fields: list[InputField]


def resolve_schema(schema):
    """Follow references, and reduce a nullable type to the type."""
    if "$ref" in schema:
        return resolve_schema(DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def generate_fields(location, unresolved_schema):
    schema = resolve_schema(unresolved_schema)
    yield InputField(location, schema)
    for name, property_schema in schema.get("properties", {}).items():
        yield from generate_fields((*location, name), property_schema)
    if "items" in schema:
        yield from generate_fields((*location, 0), schema["items"])


def parse_operation(path, method, definition):
    contents = definition.get("requestBody", {}).get("content", {})
    schemas = [((p["in"], p["name"]), p["schema"]) for p in definition.get("parameters", [])]
    schemas += [(("body",), content["schema"]) for content in contents.values()]
    return Operation(
        name=definition["operationId"],
        method=method.upper(),
        path=path,
        is_public="security" not in definition,
        is_multipart="multipart/form-data" in contents,
        fields=[field for entry in schemas for field in generate_fields(*entry)],
    )


OPERATIONS = {
    definition["operationId"]: parse_operation(path, method, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
}
