from dataclasses import replace
from typing import Annotated

from fastapi import APIRouter, Depends, Form, UploadFile
from pydantic import TypeAdapter, ValidationError

from fieldround.clients.import_columns import CLIENT_IMPORT
from fieldround.core.csv_export import CsvResponse, DecimalComma, create_csv_response
from fieldround.core.database import open_transaction
from fieldround.core.errors import InvalidInputError
from fieldround.core.routing import (
    Call,
    ReadContext,
    create_context,
    parse_call,
    run_in_transaction,
)
from fieldround.imports.exporting import generate_export_rows
from fieldround.imports.headers import ColumnMapping
from fieldround.imports.parsing import ParsedFile, parse_file
from fieldround.imports.planning import plan_import
from fieldround.imports.report import build_report
from fieldround.imports.schemas import ImportKindName, ImportReport
from fieldround.imports.writing import write_plan
from fieldround.products.import_columns import PRODUCT_IMPORT

router = APIRouter(tags=["imports"])

KINDS = {ImportKindName.CLIENTS: CLIENT_IMPORT, ImportKindName.PRODUCTS: PRODUCT_IMPORT}
MAPPING_ADAPTER = TypeAdapter(ColumnMapping)

RequestCall = Annotated[Call, Depends(parse_call)]
MappingField = Annotated[
    str | None,
    Form(description='Column indexes by attribute, such as {"name": 0}. Default: by header.'),
]


def parse_upload(
    call: RequestCall, kind: ImportKindName, file: UploadFile, mapping: MappingField = None
) -> ParsedFile:
    """Authorize first, then parse with no connection and no lock held."""
    with open_transaction() as session:
        create_context(session, call).require_admin()
    try:
        column_mapping = None if mapping is None else MAPPING_ADAPTER.validate_json(mapping)
    except ValidationError as error:
        raise InvalidInputError.for_field("mapping", "Must be a JSON object of integers") from error
    return parse_file(KINDS[kind], file.file.read(), column_mapping)


ParsedUpload = Annotated[ParsedFile, Depends(parse_upload)]


@router.post("/imports/{kind}/preview")
@run_in_transaction
def preview_import(context: ReadContext, kind: ImportKindName, file: ParsedUpload) -> ImportReport:
    """Report what importing a CSV or XLSX file would do."""
    return build_report(KINDS[kind], file, plan_import(context, KINDS[kind], file))


@router.post("/imports/{kind}")
def commit_import(call: RequestCall, kind: ImportKindName, file: ParsedUpload) -> ImportReport:
    """Write the rows that are not refused, in one transaction. Repeating it changes nothing."""
    with open_transaction() as session:
        context = create_context(session, replace(call, takes_lock=True))
        # The role may have changed while the file was parsed.
        context.require_admin()
        plan = plan_import(context, KINDS[kind], file)
        write_plan(context, KINDS[kind], plan)
    return build_report(KINDS[kind], file, plan)


@router.get("/imports/{kind}/template", response_class=CsvResponse)
@run_in_transaction
def get_template(
    context: ReadContext, kind: ImportKindName, decimal_comma: DecimalComma = False
) -> CsvResponse:
    """The header and one example row."""
    context.require_admin()
    header = [column.label for column in KINDS[kind].columns]
    rows = [[column.example for column in KINDS[kind].columns]]
    name = f"{kind}-template"
    return create_csv_response(context, name, header, rows, decimal_comma=decimal_comma)


@router.get("/exports/{kind}", response_class=CsvResponse)
@run_in_transaction
def export_records(
    context: ReadContext, kind: ImportKindName, decimal_comma: DecimalComma = False
) -> CsvResponse:
    """The whole list, in a file that imports back unchanged."""
    context.require_admin()
    header = [column.label for column in KINDS[kind].columns_by_attribute.values()]
    rows = generate_export_rows(context, KINDS[kind])
    return create_csv_response(context, kind, header, rows, decimal_comma=decimal_comma)
