"""Reads every row of the database in one statement."""

from functools import cache

from fieldround.core.columns import BinaryUuid
from fieldround.core.models import Base


def build_column_expression(column):
    name = f"`{column.name}`"
    return f"LOWER(HEX({name}))" if isinstance(column.type, BinaryUuid) else name


@cache
def build_snapshot_query():
    return " UNION ALL ".join(
        f"SELECT JSON_ARRAY('{name}', {', '.join(map(build_column_expression, table.columns))}) "
        f"FROM `{name}`"
        for name, table in Base.metadata.tables.items()
    )


def read_snapshot(connection):
    """Return each row as text, without dashes, so that a UUID has one form in every column."""
    rows = connection.exec_driver_sql(build_snapshot_query()).scalars()
    return {row.replace("-", "") for row in rows}
