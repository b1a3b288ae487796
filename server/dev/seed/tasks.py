from datetime import date, timedelta
from random import Random
from uuid import uuid4

from dev.photos import create_photo, draw_shelf
from dev.roster import REPS, DemoRep
from dev.seed.company import DemoCompany
from fieldround.core.company_time import get_day_start
from fieldround.members.models import MemberRow
from fieldround.tasks.models import (
    ACTIVE_STATUSES,
    TaskCommentRow,
    TaskPriority,
    TaskRow,
    TaskStatus,
)

DESCRIPTIONS_BY_TITLE = {
    "Photograph the new end-cap display": "Head office wants one wide shot and one of the prices.",
    "Collect the signed credit form": "Both pages, signed by the owner. We cannot ship without it.",
    "Deliver the spring price list": "Walk the buyer through the three new case sizes.",
    "Check expiry dates in the cooler": "Pull anything with under 14 days left and note the count.",
    "Pick up the damaged cases": "They are by the back door. Bring them to the warehouse.",
    "Set up Saturday's tasting table": "Cups, banner and two cases of samples are in bay 4.",
    "Confirm holiday opening hours": "Ask your ten largest accounts, so that we can plan the vans.",
    "Replace the faded shelf labels": "",
    "Follow up on the late invoice": "It is 20 days overdue. Ask for a date, and keep it friendly.",
}
TITLES = list(DESCRIPTIONS_BY_TITLE)
# The days from today until the due date, the status and the priority.
ACTIVE_TASKS = (
    (-1, TaskStatus.IN_PROGRESS, TaskPriority.HIGH),
    (1, TaskStatus.OPEN, TaskPriority.NORMAL),
    (4, TaskStatus.OPEN, TaskPriority.LOW),
)


def add_task(
    demo: DemoCompany, rep: DemoRep, title: str, due_date: date, status: TaskStatus
) -> TaskRow:
    due = get_day_start(due_date, demo.company.timezone) + timedelta(hours=17)
    entered_at = min(due, demo.now) - timedelta(days=2, hours=5)
    task = TaskRow(
        id=uuid4(),
        company_id=demo.company.id,
        title=title,
        description=DESCRIPTIONS_BY_TITLE[title],
        assignee_id=demo.get_member(rep).id,
        assigner_id=demo.get_manager(rep).id,
        due=due,
        status=status,
        closed_at=None if status in ACTIVE_STATUSES else due - timedelta(hours=3),
        entered_at=entered_at,
        received_at=entered_at,
    )
    demo.session.add(task)
    return task


def add_thread(demo: DemoCompany, rep: DemoRep, task: TaskRow) -> None:
    member, manager = demo.get_member(rep), demo.get_manager(rep)
    photo_url = create_photo(demo.session, member, draw_shelf(7), attach_to=task)
    comments: tuple[tuple[MemberRow, str, list[str]], ...] = (
        (member, "The owner was out this morning. This is how the shelf looks now.", [photo_url]),
        (manager, "Thanks. Try again after 3, she is usually back by then.", []),
    )
    for index, (author, text, photo_urls) in enumerate(comments):
        demo.session.add(
            TaskCommentRow(
                task_id=task.id,
                member_id=author.id,
                text=text,
                photo_urls=photo_urls,
                entered_at=demo.now - timedelta(hours=20 - 18 * index),
            )
        )


def seed_tasks(demo: DemoCompany) -> None:
    random = Random("tasks")
    for rep_index, rep in enumerate(REPS):
        for due_date in random.sample(demo.past_dates, 8):
            status = TaskStatus.DONE if random.random() < 0.88 else TaskStatus.CANCELLED
            add_task(demo, rep, random.choice(TITLES), due_date, status)
        # Every third rep has an overdue task.
        for index, (day_count, status, priority) in enumerate(ACTIVE_TASKS[rep_index % 3 :]):
            title = TITLES[(rep_index * 2 + index) % len(TITLES)]
            task = add_task(demo, rep, title, demo.today + timedelta(days=day_count), status)
            task.priority = priority
            if status is TaskStatus.IN_PROGRESS:
                add_thread(demo, rep, task)
