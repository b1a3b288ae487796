import shutil

import pytest
from celery.schedules import crontab

from fieldround.core.database import open_transaction
from fieldround.core.jobs import celery_app
from fieldround.core.revisions import get_committed_revision
from fieldround.erasure import job
from fieldround.erasure.models import ErasureJobRow
from fieldround.erasure.rule import Rule, delete_batch
from fieldround.erasure.tasks import run_erasure_jobs
from fieldround.expenses.models import ExpenseRow
from tests.erasure.support import count_rows, erase_member, finish_jobs, start_erasure
from tests.expenses.factories import create_expense
from tests.factories import reload_row
from tests.helpers import run_concurrently
from tests.media.helpers import list_files, upload_photo


@pytest.fixture
def expenses(rep, monkeypatch):
    """Three batches."""
    monkeypatch.setattr(job, "BATCH_SIZE", 2)
    return [create_expense(rep) for _ in range(5)]


def raise_os_error(*_):
    raise OSError


def test_interrupted_job_keeps_its_finished_batches_and_resumes(client, admin, rep, expenses):
    handlers = iter([delete_batch, raise_os_error])
    failing_rule = Rule(ExpenseRow.member_id, lambda batch: next(handlers)(batch))
    start_erasure(client, admin, rep)
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(job, "RULES", [failing_rule])
        job.run_pending_jobs()
    assert count_rows(ExpenseRow) == 3

    finish_jobs()

    assert (count_rows(ExpenseRow), reload_row(rep)) == (0, None)


def test_file_error_is_retried(client, admin, rep, media_directory):
    upload_photo(client, rep)
    start_erasure(client, admin, rep)
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(shutil, "rmtree", raise_os_error)
        job.run_pending_jobs()

    finish_jobs()

    assert list_files(media_directory) == []


def test_overlapping_runs_finish_the_job(client, admin, rep, expenses):
    start_erasure(client, admin, rep)

    run_concurrently(job.run_pending_jobs, job.run_pending_jobs)

    assert (count_rows(ExpenseRow), count_rows(ErasureJobRow)) == (0, 0)


def test_finished_job_does_not_run_again(client, company, admin, rep):
    erase_member(client, admin, rep)
    with open_transaction() as session:
        revision = get_committed_revision(session, company.id)

        job.run_pending_jobs()

        assert get_committed_revision(session, company.id) == revision


def test_job_whose_message_was_lost_runs_later(client, admin, rep, monkeypatch):
    monkeypatch.setattr(run_erasure_jobs, "delay", raise_os_error)
    start_erasure(client, admin, rep)

    run_erasure_jobs()

    assert reload_row(rep) is None


def test_scheduler_looks_for_unfinished_jobs(app):
    celery_app.finalize()

    entry = celery_app.conf.beat_schedule[run_erasure_jobs.name]

    assert entry["schedule"] == crontab(minute="*/5")
