"""Writes openapi.json to the working directory: `python -m fieldround.export_openapi`."""

import json
from pathlib import Path

from fieldround.app import create_app


def main() -> None:
    document = json.dumps(create_app().openapi(), indent=2, ensure_ascii=False)
    Path("openapi.json").write_text(f"{document}\n", encoding="utf-8")


if __name__ == "__main__":
    main()
