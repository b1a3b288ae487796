from fieldround.imports.columns import ID_COLUMN, ImportKind
from fieldround.imports.limits import MAX_EXCERPT_LENGTH
from fieldround.imports.parsing import ParsedFile
from fieldround.imports.planning import ImportPlan
from fieldround.imports.schemas import (
    ImportColumnMatch,
    ImportNewReferences,
    ImportReport,
    ImportSourceColumn,
)
from fieldround.imports.table import Table


def describe_source_column(table: Table, index: int) -> ImportSourceColumn:
    texts = (cells[index] for _, cells in table.rows if index < len(cells))
    return ImportSourceColumn(
        header=table.header[index][:MAX_EXCERPT_LENGTH],
        example=next(filter(None, texts), "")[:MAX_EXCERPT_LENGTH],
    )


def build_report(kind: ImportKind, file: ParsedFile, plan: ImportPlan) -> ImportReport:
    return ImportReport(
        source_columns=[
            describe_source_column(file.table, index) for index in range(len(file.table.header))
        ],
        columns=[
            ImportColumnMatch(
                attribute=attribute,
                label=column.label,
                is_required=column.is_required,
                source_index=file.mapping.get(attribute),
            )
            for attribute, column in kind.columns_by_attribute.items()
            if column is not ID_COLUMN or attribute in file.mapping
        ],
        new_count=len(plan.inserts),
        changed_count=len(plan.updates),
        unchanged_count=plan.unchanged_count,
        refusals=plan.refusals,
        new_references=[
            ImportNewReferences(
                column_label=resolver.column_label, names=sorted(resolver.new_records_by_name)
            )
            for resolver in plan.resolvers_by_attribute.values()
            if resolver.new_records_by_name
        ],
    )
