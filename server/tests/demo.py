"""Seeding the demo company is slow, so a worker seeds it once and restores it for each test."""

from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest
import time_machine

from dev.database import create_database
from dev.roster import COMPANY_TIMEZONE
from dev.seed.__main__ import seed_database
from fieldround.core.database import get_engine
from fieldround.core.models import Base
from fieldround.core.settings import get_settings
from tests.cleanup import delete_all_rows

# Long before working hours.
SEEDED_AT = datetime(2026, 3, 10, 1, tzinfo=ZoneInfo(COMPANY_TIMEZONE)).astimezone(UTC)


def get_snapshot_url():
    url = get_engine().url
    return url.set(database=f"{url.database}_demo")


def list_stored_columns(table):
    return ", ".join(f"`{column.name}`" for column in table.columns if not column.computed)


def create_demo_snapshot(media_directory):
    """Seed the test database, and copy its rows to a second one."""
    delete_all_rows()
    with pytest.MonkeyPatch.context() as monkeypatch, time_machine.travel(SEEDED_AT, tick=False):
        monkeypatch.setattr(get_settings(), "media_directory", media_directory)
        seed_database()

    url = get_snapshot_url()
    create_database(url.render_as_string(hide_password=False), reset=True)
    with get_engine().begin() as connection:
        for name, table in Base.metadata.tables.items():
            connection.exec_driver_sql(
                f"CREATE TABLE `{url.database}`.`{name}` "
                f"AS SELECT {list_stored_columns(table)} FROM `{name}`"
            )


def restore_demo_snapshot():
    """Requires empty tables."""
    with get_engine().begin() as connection:
        connection.exec_driver_sql("SET foreign_key_checks = 0")
        for name, table in Base.metadata.tables.items():
            columns = list_stored_columns(table)
            connection.exec_driver_sql(
                f"INSERT INTO `{name}` ({columns}) "
                f"SELECT {columns} FROM `{get_snapshot_url().database}`.`{name}`"
            )
        connection.exec_driver_sql("SET foreign_key_checks = 1")
