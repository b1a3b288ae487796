"""Finds orders by words, each of which is part of the client's name or the whole order number."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, String, cast, false, or_, select, true

from fieldround.core.context import Context
from fieldround.core.records import contains_text
from fieldround.orders.models import OrderRow

# With more matching names, a scan from the newest order fills a page sooner.
MAX_CANDIDATE_NAME_COUNT = 100


def build_word_condition(word: str) -> ColumnElement[bool]:
    return or_(
        contains_text(OrderRow.client_name, word),
        cast(OrderRow.number, String) == word.removeprefix("#"),
    )


def list_matching_names(context: Context, words: Sequence[str]) -> Sequence[str]:
    """With HAVING in place of WHERE, MySQL reads one index entry per name and not per order."""
    statement = (
        select(OrderRow.client_name)
        .where(OrderRow.company_id == context.company.id)
        .group_by(OrderRow.company_id, OrderRow.client_name)
        .having(*(contains_text(OrderRow.client_name, word) for word in words))
    )
    return context.session.scalars(statement.limit(MAX_CANDIDATE_NAME_COUNT + 1)).all()


def build_candidate_condition(context: Context, words: Sequence[str]) -> ColumnElement[bool]:
    """Select an indexed superset of the matches, so that a rare name scans no other order."""
    names = list_matching_names(context, words)
    if len(names) > MAX_CANDIDATE_NAME_COUNT:
        return true()
    digits = [word.removeprefix("#") for word in words]
    numbers = [int(text) for text in digits if text.isdecimal()]
    conditions = [OrderRow.client_name.in_(names)] if names else []
    if numbers:
        conditions.append(OrderRow.number.in_(numbers))
    return or_(false(), *conditions)
