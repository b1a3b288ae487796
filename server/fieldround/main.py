"""The production entry point: `uvicorn fieldround.main:app`."""

from fieldround.app import create_app

app = create_app()
