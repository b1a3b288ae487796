from fieldround.core.database import get_engine
from fieldround.core.models import Base
from fieldround.core.redis import get_redis, get_redis_prefix


def delete_all_rows():
    with get_engine().begin() as connection:
        connection.exec_driver_sql("SET foreign_key_checks = 0")
        for table in Base.metadata.tables.values():
            connection.execute(table.delete())
        connection.exec_driver_sql("SET foreign_key_checks = 1")


def delete_redis_keys():
    for key in get_redis().scan_iter(f"{get_redis_prefix()}*"):
        get_redis().delete(key)
