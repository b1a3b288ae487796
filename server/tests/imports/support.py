import json
from io import BytesIO
from pathlib import Path

import pytest
from openpyxl import Workbook

from tests.helpers import build_headers

SAMPLE_DIRECTORY = Path(__file__).parents[3] / "docs" / "samples"


def read_sample(name):
    return (SAMPLE_DIRECTORY / name).read_bytes()


def build_workbook(*sheets):
    """Each sheet is a list of rows."""
    workbook = Workbook(write_only=True)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def list_counts(report):
    """Return the numbers of new, changed, unchanged and refused rows."""
    counts = [report[name] for name in ("newCount", "changedCount", "unchangedCount")]
    return [*counts, len(report["refusals"])]


def list_causes(report):
    return [(refusal["rowNumber"], refusal["cause"]) for refusal in report["refusals"]]


class Importer:
    """Calls the endpoints of one kind as one member."""

    def __init__(self, client, member, kind):
        self.client = client
        self.headers = build_headers(member)
        self.kind = kind

    def post_file(self, content, *, suffix="", mapping=None):
        return self.client.post(
            f"/imports/{self.kind}{suffix}",
            files={"file": ("upload", content)},
            data={} if mapping is None else {"mapping": json.dumps(mapping)},
            headers=self.headers,
        )

    def commit_file(self, content, **options):
        response = self.post_file(content, **options)
        if response.status_code != 200:
            pytest.fail(response.text)
        return response.json()

    def preview_file(self, content):
        return self.commit_file(content, suffix="/preview")

    def download_file(self, path, decimal_comma=False):
        params = {"decimalComma": decimal_comma}
        return self.client.get(path, params=params, headers=self.headers).content

    def list_values(self, *fields):
        """Return a tuple of `fields` for each record, by name."""
        items = self.client.get(f"/{self.kind}", headers=self.headers).json()["items"]
        return [tuple(item[field] for field in fields) for item in items]
