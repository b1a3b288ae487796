from sqlalchemy import NullPool, create_engine, make_url


def create_database(database_url: str, *, reset: bool = False) -> None:
    """Create the database named in `database_url` if it is missing. `reset` drops it first."""
    url = make_url(database_url)
    engine = create_engine(url.set(database=""), poolclass=NullPool)
    name = engine.dialect.identifier_preparer.quote_identifier(str(url.database))
    with engine.begin() as connection:
        if reset:
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name}")
        connection.exec_driver_sql(
            f"CREATE DATABASE IF NOT EXISTS {name} CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci"
        )
