"""Deletes a company from every table that has a `company_id`. Other tables follow by cascade."""

from uuid import UUID

from sqlalchemy import Delete, Table, delete, update

from fieldround.companies.models import CompanyRow
from fieldround.core.database import open_transaction
from fieldround.core.models import Base, RevisionCounterRow
from fieldround.core.revisions import lock_company
from fieldround.erasure.models import ErasureJobRow
from fieldround.members.models import MemberRow

DELETE_LIMIT = 5000
# These go in the last transaction, because the job's row must outlive everything else.
FINAL_TABLE_NAMES = {
    model.__tablename__ for model in (ErasureJobRow, MemberRow, RevisionCounterRow)
}


def delete_in_batches(statement: Delete) -> None:
    deleted_count = DELETE_LIMIT
    while deleted_count == DELETE_LIMIT:
        with open_transaction() as session:
            result = session.connection().execute(
                statement.with_dialect_options(mysql_limit=DELETE_LIMIT)
            )
            deleted_count = result.rowcount


def list_company_tables() -> list[Table]:
    """Return them in an order in which no table comes before one that refers to it."""
    return [table for table in reversed(Base.metadata.sorted_tables) if "company_id" in table.c]


def clear_blocking_references(company_id: UUID) -> None:
    """Clear the references within a table, and those of the members, who are deleted last."""
    with open_transaction() as session:
        session.execute(
            update(MemberRow).filter_by(company_id=company_id).values(territory_id=None)
        )
        for table in list_company_tables():
            for key in table.foreign_keys:
                if key.references(table):
                    statement = update(table).where(table.c.company_id == company_id)
                    session.execute(statement.values({key.parent: None}))


def delete_company_rows(company_id: UUID) -> None:
    clear_blocking_references(company_id)
    for table in list_company_tables():
        if table.name not in FINAL_TABLE_NAMES:
            delete_in_batches(delete(table).where(table.c.company_id == company_id))
    with open_transaction() as session:
        lock_company(session, company_id)
        session.execute(delete(MemberRow).filter_by(company_id=company_id))
        session.execute(delete(RevisionCounterRow).filter_by(company_id=company_id))
        session.execute(delete(CompanyRow).filter_by(id=company_id))
