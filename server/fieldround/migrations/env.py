from typing import Any, Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext

from fieldround.core.columns import BinaryUuid, UtcDateTime
from fieldround.core.database import get_engine
from fieldround.core.domains import import_domain_modules
from fieldround.core.models import Base


def render_item(kind: str, item: Any, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render the storage types, so that a migration does not depend on application code."""
    if kind == "type" and isinstance(item, BinaryUuid):
        return "sa.BINARY(16)"
    if kind == "type" and isinstance(item, UtcDateTime):
        autogen_context.imports.add("from sqlalchemy.dialects import mysql")
        return "mysql.DATETIME(fsp=6)"
    return False


import_domain_modules("models")

with get_engine().connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
