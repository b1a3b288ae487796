from fieldround.core.errors import InvalidInputError
from fieldround.imports.limits import MAX_EXCERPT_LENGTH
from fieldround.imports.schemas import ImportRefusal, RefusalCause


class InvalidFileError(InvalidInputError):
    """Refuses the whole file."""


class RefusedRowError(Exception):
    """Refuses one row. The other rows are still imported."""

    def __init__(
        self,
        cause: RefusalCause,
        *,
        column_label: str | None = None,
        value: str | None = None,
        detail: object = None,
    ) -> None:
        super().__init__(cause)
        self.cause = cause
        self.column_label = column_label
        self.value = value
        self.detail = detail

    def build_refusal(self, row_number: int) -> ImportRefusal:
        return ImportRefusal(
            row_number=row_number,
            cause=self.cause,
            column_label=self.column_label,
            value=self.value[:MAX_EXCERPT_LENGTH] if self.value else None,
            detail=None if self.detail is None else str(self.detail),
        )
