from datetime import date, timedelta

from fieldround.schedules.models import ScheduleRow


def is_occurrence(schedule: ScheduleRow, day: date) -> bool:
    if not schedule.start_date <= day <= (schedule.end_date or date.max):
        return False
    first_monday = schedule.start_date - timedelta(days=schedule.start_date.weekday())
    week_index = (day - first_monday).days // 7
    return week_index % schedule.interval_weeks == 0 and day.isoweekday() in schedule.weekdays
