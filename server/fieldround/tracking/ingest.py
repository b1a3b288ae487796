"""Decides which pings are accepted, and in which transaction a batch is stored."""

from collections.abc import Sequence
from datetime import datetime

from fastapi.concurrency import run_in_threadpool

from fieldround.attendance.auto_close import recompute_auto_close
from fieldround.core.clock import get_now
from fieldround.core.database import open_transaction
from fieldround.core.identity import load_membership
from fieldround.core.revisions import lock_company
from fieldround.tracking.group_commit import GroupCommitQueue
from fieldround.tracking.schemas import PingBatchResult, PingCreate
from fieldround.tracking.sessions import (
    ReceivedBatch,
    SessionsById,
    list_provisional_ids,
    load_sessions,
)
from fieldround.tracking.writing import AcceptedPing, insert_pings, update_positions

MAX_ACCURACY_M = 200

PingQueue = GroupCommitQueue[ReceivedBatch, int | None]


def is_usable(ping: PingCreate) -> bool:
    return 0 <= ping.accuracy_m <= MAX_ACCURACY_M and abs(ping.lat) <= 90 and abs(ping.lng) <= 180


def normalize_battery(level: float | None) -> int | None:
    """A phone that cannot read its battery reports a negative level."""
    return round(level) if level is not None and 0 <= level <= 100 else None


def accept_pings(batch: ReceivedBatch, sessions: SessionsById, now: datetime) -> list[AcceptedPing]:
    return [
        AcceptedPing(
            member_id=tracked.member_id,
            attendance_id=ping.attendance_id,
            at=at,
            lat=ping.lat,
            lng=ping.lng,
            accuracy_m=ping.accuracy_m,
            battery=normalize_battery(ping.battery),
            mocked=ping.mocked,
        )
        for ping in batch.pings
        if is_usable(ping)
        and (tracked := sessions.get(ping.attendance_id))
        and tracked.check_in_at <= (at := min(ping.at, now)) <= tracked.accepts_until
    ]


def commit_group(batches: Sequence[ReceivedBatch]) -> list[int | None]:
    """Return each batch's number of new pings, or None if it needs `commit_batch`.

    A batch without a session may be unauthorized. One with a provisional session needs the
    company's lock, for which the other batches must not wait.
    """
    counts: list[int | None] = []
    group_sessions: SessionsById = {}
    group_pings: list[AcceptedPing] = []
    with open_transaction() as session:
        now = get_now()
        for batch, sessions in zip(batches, load_sessions(session, batches, now), strict=True):
            if not sessions or list_provisional_ids(sessions):
                counts.append(None)
                continue
            pings = accept_pings(batch, sessions, now)
            counts.append(insert_pings(session, pings))
            group_sessions |= sessions
            group_pings += pings
        update_positions(session, group_sessions, group_pings)
    return counts


def commit_batch(batch: ReceivedBatch) -> int:
    """Return the number of new pings. Raise if the sender is not authorized."""
    with open_transaction() as session:
        _, company = load_membership(session, batch.claims.account_id, batch.claims.sign_in_id)
        now = get_now()
        [sessions] = load_sessions(session, [batch], now)
        if provisional_ids := list_provisional_ids(sessions):
            # The lock orders this batch against the day-end job.
            lock_company(session, company.id)
        pings = accept_pings(batch, sessions, now)
        count = insert_pings(session, pings)
        if provisional_ids:
            recompute_auto_close(session, provisional_ids)
        update_positions(session, sessions, pings)
    return count


async def ingest_batch(queue: PingQueue, batch: ReceivedBatch) -> PingBatchResult:
    count = await queue.submit_item(batch)
    if count is None:
        count = await run_in_threadpool(commit_batch, batch)
    return PingBatchResult(accepted_count=count, discarded_count=len(batch.pings) - count)
