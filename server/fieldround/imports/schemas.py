from enum import StrEnum

from pydantic import Field

from fieldround.core.schemas import Schema


class ImportKindName(StrEnum):
    CLIENTS = "clients"
    PRODUCTS = "products"


class RefusalCause(StrEnum):
    REQUIRED = "required"
    TOO_LONG = "too_long"
    TOO_SMALL = "too_small"
    TOO_LARGE = "too_large"
    TOO_MANY_DECIMALS = "too_many_decimals"
    NOT_A_NUMBER = "not_a_number"
    AMBIGUOUS_NUMBER = "ambiguous_number"
    AMBIGUOUS_PERCENTAGE = "ambiguous_percentage"
    SCIENTIFIC_NOTATION = "scientific_notation"
    DATE_VALUE = "date_value"
    FORMULA_ERROR = "formula_error"
    UNKNOWN_OPTION = "unknown_option"
    UNKNOWN_REFERENCE = "unknown_reference"
    AMBIGUOUS_REFERENCE = "ambiguous_reference"
    SELF_REFERENCE = "self_reference"
    STILL_REFERENCED = "still_referenced"
    INCOMPLETE_PIN = "incomplete_pin"
    EXTRA_CELLS = "extra_cells"
    TOTAL_ROW = "total_row"
    DUPLICATE_ROW = "duplicate_row"
    AMBIGUOUS_MATCH = "ambiguous_match"
    KEY_TAKEN = "key_taken"
    INVALID_VALUE = "invalid_value"


class ImportRefusal(Schema):
    row_number: int = Field(description="As a spreadsheet program numbers the row.")
    cause: RefusalCause
    column_label: str | None
    value: str | None
    detail: str | None = Field(description="The limit, the options, or the other row's number.")


class ImportColumnMatch(Schema):
    attribute: str
    label: str
    is_required: bool = Field(description="For a new record.")
    source_index: int | None = Field(description="An index of `sourceColumns`.")


class ImportSourceColumn(Schema):
    header: str
    example: str = Field(description="The first non-empty cell.")


class ImportNewReferences(Schema):
    column_label: str
    names: list[str]


class ImportReport(Schema):
    source_columns: list[ImportSourceColumn]
    columns: list[ImportColumnMatch]
    new_count: int
    changed_count: int
    unchanged_count: int
    refusals: list[ImportRefusal] = Field(description="One per refused row, in file order.")
    new_references: list[ImportNewReferences] = Field(description="Such as new territories.")
