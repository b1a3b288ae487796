from datetime import timedelta

from dev.roster import REPS
from dev.seed.company import DemoCompany
from dev.seed.visits import FUTURE_DAYS, list_pinned_clients
from fieldround.schedules.generation import HORIZON, generate_range
from fieldround.schedules.models import ScheduleRow

CLIENTS_PER_SCHEDULE = 6
# Name, weekdays and interval in weeks.
PATTERNS = (("north loop", [1, 4], 1), ("south loop", [2, 5], 1), ("key accounts", [3], 2))


def seed_schedules(demo: DemoCompany) -> None:
    """Their visits begin where those of `seed_visits` end."""
    first_date = demo.today + timedelta(days=FUTURE_DAYS + 1)
    for rep_index, rep in enumerate(REPS):
        member = demo.get_member(rep)
        clients = list_pinned_clients(demo, rep)[rep_index % 4 :: 4]
        clients = sorted(clients, key=lambda client: -(client.lat or 0))
        groups = (clients, clients[::-1], clients[CLIENTS_PER_SCHEDULE:])
        for (name, weekdays, interval_weeks), group in zip(PATTERNS, groups, strict=True):
            route = sorted(group[:CLIENTS_PER_SCHEDULE], key=lambda client: client.lng or 0)
            schedule = ScheduleRow(
                company_id=demo.company.id,
                member_id=member.id,
                name=f"{member.name.split()[0]}'s {name}",
                client_ids=[str(client.id) for client in route],
                weekdays=weekdays,
                interval_weeks=interval_weeks,
                start_date=first_date,
            )
            demo.session.add(schedule)
            demo.session.flush()
            generate_range(demo.session, schedule, first_date, demo.today + HORIZON)
