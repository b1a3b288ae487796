"""Parsers for the text of a non-empty cell. Each raises `RefusedRowError` and never guesses."""

import re
import unicodedata
from collections.abc import Callable, Mapping
from decimal import Decimal
from uuid import UUID

from babel.numbers import list_currencies

from fieldround.core.csv_export import unescape_formula
from fieldround.imports.errors import RefusedRowError
from fieldround.imports.schemas import RefusalCause
from fieldround.imports.text import normalize_name


class NumberText(str):
    """A workbook's numeric cell. Its point is always a decimal point."""


class DateText(str):
    """A workbook's date or time cell."""


CellParser = Callable[[str], object]

FORMULA_ERRORS = {"#N/A", "#REF!", "#VALUE!", "#DIV/0!", "#NAME?", "#NUM!", "#NULL!"}
# Accounting programs write ="007" to keep leading zeros.
TEXT_FORMULA_PATTERN = re.compile(r'="([^"]*)"')
SCIENTIFIC_PATTERN = re.compile(r"\d([.,]\d+)?E\+\d\d")
UNGROUPED_PATTERN = re.compile(r"[+-]?(\d{1,18}([.,]\d*)?|[.,]\d+)")
# Groups of two digits are Indian: 1,23,456.
GROUPED_PATTERN = re.compile(
    r"(?P<integer>[+-]?[1-9]\d{0,2}(?P<separator>[.,'\u2019\s])(\d{2,3}(?P=separator)){0,4}\d{3})"
    r"((?!(?P=separator))[.,](?P<fraction>\d+))?"
)
AMOUNT_PATTERN = re.compile(
    r"(?P<sign>[+-]?)(?P<prefix>[^\d.,+-]*(?:(?<=[^\W\d])\.)?)\s*"
    r"(?P<number>[+-]?[\d.,][\d.,'\u2019\s]*)(?P<suffix>.*)",
    re.DOTALL,
)
CURRENCY_CODES = frozenset(list_currencies())
# Signs that consist of letters. `/-` ends an amount in India.
CURRENCY_ABBREVIATIONS = {"rs", "kr", "r", "rp", "rm", "ksh", "fr", "zł", "kč", "ft", "lei", "/-"}


def check_cell(text: str) -> None:
    """Refuse what a spreadsheet program has put in place of the typed value."""
    if isinstance(text, DateText):
        raise RefusedRowError(RefusalCause.DATE_VALUE)
    if text in FORMULA_ERRORS:
        raise RefusedRowError(RefusalCause.FORMULA_ERROR)


def parse_text(text: str) -> str:
    formula = TEXT_FORMULA_PATTERN.fullmatch(text)
    return formula[1] if formula else unescape_formula(text)


def parse_uuid(text: str) -> UUID:
    try:
        return UUID(text)
    except ValueError:
        raise RefusedRowError(RefusalCause.INVALID_VALUE) from None


def parse_identifier(text: str) -> str:
    """Parse a code or a phone number. `9.19877E+11` has lost digits."""
    if SCIENTIFIC_PATTERN.fullmatch(text):
        raise RefusedRowError(RefusalCause.SCIENTIFIC_NOTATION)
    return parse_text(text)


def parse_ungrouped_number(text: str) -> Decimal:
    number = parse_text(text).strip().replace("\N{MINUS SIGN}", "-")
    if not UNGROUPED_PATTERN.fullmatch(number):
        raise RefusedRowError(RefusalCause.NOT_A_NUMBER)
    return Decimal(number.replace(",", "."))


def parse_coordinate(text: str) -> float:
    return float(parse_ungrouped_number(text.removesuffix("°")))


def parse_percentage(text: str) -> Decimal:
    """Without a percent sign, `0.05` may be 0.05% or a spreadsheet's fraction for 5%."""
    percentage = parse_ungrouped_number(text.removesuffix("%"))
    if 0 < percentage < 1 and not text.endswith("%"):
        raise RefusedRowError(RefusalCause.AMBIGUOUS_PERCENTAGE)
    return percentage


def format_percentage(percentage: Decimal) -> Decimal | str:
    """Add the percent sign where `parse_percentage` requires it."""
    return f"{percentage}%" if 0 < percentage < 1 else percentage


def is_currency_sign(text: str) -> bool:
    return (
        text.upper() in CURRENCY_CODES
        or text.lower().removesuffix(".") in CURRENCY_ABBREVIATIONS
        or (len(text) <= 3 and unicodedata.category(text[-1]) == "Sc")
    )


def remove_currency_sign(text: str) -> str:
    amount = AMOUNT_PATTERN.fullmatch(text.replace("\N{MINUS SIGN}", "-"))
    if amount is None:
        raise RefusedRowError(RefusalCause.NOT_A_NUMBER)
    affixes = (amount["prefix"].strip(), amount["suffix"].strip())
    if not all(is_currency_sign(affix) for affix in affixes if affix):
        raise RefusedRowError(RefusalCause.NOT_A_NUMBER)
    return amount["sign"] + amount["number"].strip()


def parse_money(text: str) -> Decimal:
    if isinstance(text, NumberText):
        return parse_ungrouped_number(text)
    number = remove_currency_sign(parse_text(text))
    grouped = GROUPED_PATTERN.fullmatch(number)
    if grouped is None:
        return parse_ungrouped_number(number)
    if UNGROUPED_PATTERN.fullmatch(number):
        raise RefusedRowError(RefusalCause.AMBIGUOUS_NUMBER)
    integer = grouped["integer"].replace(grouped["separator"], "")
    return Decimal(f"{integer}.{grouped['fraction'] or 0}")


def create_option_parser(
    options: Mapping[str, object], synonyms: Mapping[str, object]
) -> CellParser:
    """Both mappings have lower-case keys. A refusal lists the keys of `options`."""
    values = {**synonyms, **options}

    def parse_option(text: str) -> object:
        name = normalize_name(parse_text(text))
        if name not in values:
            raise RefusedRowError(RefusalCause.UNKNOWN_OPTION, detail=", ".join(options))
        return values[name]

    return parse_option


parse_boolean = create_option_parser(
    {"yes": True, "no": False},
    dict.fromkeys(["y", "true", "1"], True) | dict.fromkeys(["n", "false", "0"], False),
)
