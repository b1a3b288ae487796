from fieldround.core.database import get_engine
from fieldround.core.models import Base
from fieldround.core.redis import get_redis, get_redis_prefix


def list_filled_table_names(connection):
    queries = (f"(SELECT '{name}' FROM `{name}` LIMIT 1)" for name in Base.metadata.tables)
    return connection.exec_driver_sql(" UNION ALL ".join(queries)).scalars().all()


def delete_all_rows():
    """Runs before each test, and most tests fill only a few of the tables."""
    with get_engine().begin() as connection:
        connection.exec_driver_sql("SET foreign_key_checks = 0")
        for name in list_filled_table_names(connection):
            connection.exec_driver_sql(f"DELETE FROM `{name}`")
        connection.exec_driver_sql("SET foreign_key_checks = 1")


def delete_redis_keys():
    for key in get_redis().scan_iter(f"{get_redis_prefix()}*"):
        get_redis().delete(key)
