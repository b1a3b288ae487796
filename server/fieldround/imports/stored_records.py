from collections.abc import Iterator

from sqlalchemy import select

from fieldround.core.context import Context
from fieldround.imports.columns import ID_COLUMN, ImportKind, Values


def load_records(context: Context, kind: ImportKind) -> Iterator[Values]:
    """Yield the id and the importable attributes of all the company's records, by name."""
    columns = kind.model.__table__.c
    attributes = [ID_COLUMN.attribute, *kind.defaults]
    statement = (
        select(*(columns[attribute] for attribute in attributes))
        .where(columns.company_id == context.company.id)
        .order_by(columns.name, columns.id)
    )
    for row in context.session.execute(statement):
        yield dict(zip(attributes, row, strict=True))
