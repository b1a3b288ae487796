"""Removes an erased member's records in short transactions.

A job stores no progress. Each step selects what still refers to the member, so a run can stop
anywhere, repeat, or overlap with another run.
"""

import logging
from uuid import UUID

from sqlalchemy import delete, or_, select, tuple_
from sqlalchemy.orm import Session

from fieldround.core.database import open_transaction
from fieldround.core.models import IdempotentResponseRow
from fieldround.core.revisions import lock_company
from fieldround.erasure.company import delete_company_rows, delete_in_batches
from fieldround.erasure.models import ErasureJobRow
from fieldround.erasure.rule import Batch, Rule
from fieldround.erasure.rules import RULES
from fieldround.media.service import delete_member_photos
from fieldround.members.models import FORMER_MEMBER_NAME, MemberRow, Role, get_former_member_id
from fieldround.tracking.models import PingRow

logger = logging.getLogger(__name__)

# The number of records that one transaction changes while it holds the company's lock.
BATCH_SIZE = 100


def get_or_create_former_member(session: Session, company_id: UUID) -> MemberRow:
    """Requires the company's lock."""
    member_id = get_former_member_id(company_id)
    member = session.get(MemberRow, member_id)
    if member is None:
        member = MemberRow(
            id=member_id,
            company_id=company_id,
            name=FORMER_MEMBER_NAME,
            role=Role.REP,
            active=False,
            is_former=True,
        )
        session.add(member)
        session.flush()
    return member


def apply_rule(job: ErasureJobRow, rule: Rule) -> None:
    """Search without the company's lock, then change the matching rows batch by batch."""
    condition = rule.build_condition(job)
    with open_transaction() as session:
        row_ids = session.scalars(select(rule.model.id).where(condition)).all()
    for start in range(0, len(row_ids), BATCH_SIZE):
        is_in_batch = rule.model.id.in_(row_ids[start : start + BATCH_SIZE])
        with open_transaction() as session:
            lock_company(session, job.company_id)
            former_member = get_or_create_former_member(session, job.company_id)
            rows = session.scalars(select(rule.model).where(is_in_batch, condition)).all()
            rule.apply(Batch(session, rows, job.member_id, former_member.id))


def delete_personal_data(member_id: UUID) -> None:
    """Delete the bulk data that has no revision, and so needs no lock."""
    delete_in_batches(delete(PingRow).where(PingRow.member_id == member_id))
    delete_in_batches(
        delete(IdempotentResponseRow).where(IdempotentResponseRow.member_id == member_id)
    )
    with open_transaction() as session:
        delete_member_photos(session, member_id)


def delete_responses_about_member(job: ErasureJobRow) -> None:
    """Colleagues' stored responses can hold the member's records, name or email address."""
    # A notification names its actor without an id, so each response that names one is deleted.
    markers = [str(job.member_id), '"actorName":"', *([f'"{job.email}"'] if job.email else [])]
    key = (IdempotentResponseRow.member_id, IdempotentResponseRow.idempotency_key)
    statement = (
        select(*key)
        .join(MemberRow)
        .where(
            MemberRow.company_id == job.company_id,
            or_(*(IdempotentResponseRow.body.contains(text, autoescape=True) for text in markers)),
        )
    )
    with open_transaction() as session:
        for keys in session.execute(statement).partitions(BATCH_SIZE):
            session.execute(delete(IdempotentResponseRow).where(tuple_(*key).in_(keys)))


def erase_member(job: ErasureJobRow) -> None:
    delete_personal_data(job.member_id)
    for rule in RULES:
        apply_rule(job, rule)
    delete_responses_about_member(job)
    with open_transaction() as session:
        lock_company(session, job.company_id)
        # A foreign key fails this if a row was added meanwhile. The next run then removes it.
        session.execute(delete(MemberRow).where(MemberRow.id == job.member_id))


def erase_company(job: ErasureJobRow) -> None:
    with open_transaction() as session:
        statement = select(MemberRow.id).where(MemberRow.company_id == job.company_id)
        member_ids = session.scalars(statement).all()
    for member_id in member_ids:
        delete_personal_data(member_id)
    delete_company_rows(job.company_id)


def run_pending_jobs() -> None:
    with open_transaction() as session:
        jobs = session.scalars(select(ErasureJobRow).order_by(ErasureJobRow.created_at)).all()
    for job in jobs:
        try:
            if job.deletes_company:
                erase_company(job)
            else:
                erase_member(job)
        except Exception:
            logger.exception("Erasure of member %s failed; the next run resumes it", job.member_id)
