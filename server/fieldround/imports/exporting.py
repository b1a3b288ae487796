from collections.abc import Iterator

from fieldround.core.context import Context
from fieldround.core.csv_export import Cell
from fieldround.imports.columns import ImportKind
from fieldround.imports.stored_records import load_records


def generate_export_rows(context: Context, kind: ImportKind) -> Iterator[list[Cell]]:
    """Yield each record, archived ones too, in the order of `kind.columns_by_attribute`."""
    names_by_attribute = {
        column.attribute: column.reference.load_names(context)
        for column in kind.columns
        if column.reference
    }
    for record in load_records(context, kind):
        for attribute, names_by_id in names_by_attribute.items():
            record[attribute] = names_by_id.get(record[attribute])
        yield [
            column.format_value(record[attribute])
            for attribute, column in kind.columns_by_attribute.items()
        ]
