from tests.contract.example import EARLIER_TODAY, NOW, TEAM_FILTER, TODAY, TOMORROW, build_example

POSITION = {"at": EARLIER_TODAY, "lat": 18.52, "lng": 73.85, "accuracyM": 10}
FORGOTTEN_SESSION = {
    "checkInAt": "${last_sunday}T09:00:00+05:30",
    "checkOutAt": "${last_sunday}T17:00:00+05:30",
    "correctionNote": "$team_text",
}
PLAN_DAY = {"memberId": "$rep", "plannedDate": TOMORROW}
PLANNED_VISITS = {"visitIds": ["$planned_visit"]}
HANDOVER = {"fromMemberId": "$rep", "toMemberId": "$teammate"}
SCHEDULE = {
    "memberId": "$rep",
    "name": "$team_text",
    "clientIds": ["$client"],
    "weekdays": [1],
    "intervalWeeks": 2,
    "startDate": TODAY,
}
TASK = {"title": "$team_text", "assigneeId": "$rep", "due": NOW}
PHOTOS = {"photoUrls": ["/media/$photo"]}
FIELD_REPORT = {"type": "market", "text": "$team_text", "clientId": "$client", **PHOTOS}
EXPENSE = {
    "category": "travel",
    "mode": "car",
    "amount": "12.50",
    "date": TODAY,
    "note": "$team_text",
    "receiptUrl": "/media/$photo",
}

EXAMPLES = {
    "create_attendance": build_example(
        "manager", body={"id": "$new_attendance", "memberId": "$rep", **FORGOTTEN_SESSION}
    ),
    "list_attendance": build_example("rep", query=TEAM_FILTER),
    "get_attendance": build_example("rep", "$attendance"),
    "update_attendance": build_example("rep", "$attendance", body={"checkOutAt": NOW}),
    "create_pings": build_example(
        "rep", body={"pings": [{"attendanceId": "$attendance", **POSITION, "at": NOW}]}
    ),
    "list_live_positions": build_example("rep"),
    "get_trail": build_example("rep", query={"memberId": "$rep", "date": TODAY}),
    "create_visit": build_example(
        "manager", body={"id": "$new_visit", "clientId": "$client", **PLAN_DAY}
    ),
    "list_visits": build_example("rep", query=TEAM_FILTER | {"clientId": "$client"}),
    "reorder_visits": build_example("rep", body=PLAN_DAY | PLANNED_VISITS),
    "get_visit": build_example("rep", "$visit"),
    "update_visit": build_example("manager", "$planned_visit", body={"memberId": "$teammate"}),
    "end_visit": build_example(
        "rep",
        "$visit",
        body={
            "endAt": NOW,
            "outcome": "rescheduled",
            "nextVisit": {"id": "$new_visit", "plannedDate": TOMORROW},
        },
    ),
    "add_visit_photos": build_example("rep", "$visit", body=PHOTOS),
    "plan_visits": build_example(
        "manager", body={**PLAN_DAY, "visits": [{"id": "$new_visit", "clientId": "$distributor"}]}
    ),
    "move_visits": build_example(
        "manager", body={**PLANNED_VISITS, "memberId": "$teammate", "plannedDate": TOMORROW}
    ),
    "cancel_visits": build_example("manager", body=PLANNED_VISITS),
    "restore_visits": build_example("manager", body=PLANNED_VISITS),
    "hand_over_visits": build_example("manager", body=HANDOVER),
    "create_schedule": build_example("manager", body={"id": "$new_schedule", **SCHEDULE}),
    "list_schedules": build_example("rep", query={"memberId": "$rep"}),
    "get_schedule": build_example("rep", "$schedule"),
    "update_schedule": build_example("manager", "$schedule", body=SCHEDULE),
    "delete_schedule": build_example("manager", "$schedule"),
    "create_task": build_example("manager", body={"id": "$new_task", **TASK}),
    "list_tasks": build_example("rep", query={"assigneeId": "$rep"}),
    "hand_over_tasks": build_example("manager", body=HANDOVER),
    "get_task": build_example("rep", "$task"),
    "update_task": build_example("manager", "$task", body=TASK),
    "create_task_comment": build_example(
        "rep", "$task", body={"id": "$new_comment", "text": "$team_text", **PHOTOS}
    ),
    "create_field_report": build_example("rep", body={"id": "$new_field_report", **FIELD_REPORT}),
    "list_field_reports": build_example("rep", query=TEAM_FILTER | {"clientId": "$client"}),
    "get_field_report": build_example("rep", "$field_report"),
    "update_field_report": build_example("rep", "$field_report", body=FIELD_REPORT),
    "delete_field_report": build_example("rep", "$field_report"),
    "create_expense": build_example(
        "rep", body={"id": "$new_expense", "status": "submitted", **EXPENSE}
    ),
    "list_expenses": build_example("rep", query=TEAM_FILTER),
    "get_expense_queue_summary": build_example("rep"),
    "review_expenses": build_example(
        "manager", body={"expenses": [{"id": "$expense", "amount": "12.50"}], "status": "approved"}
    ),
    "get_expense": build_example("rep", "$expense"),
    "update_expense": build_example("rep", "$expense", body=EXPENSE),
    "delete_expense": build_example("rep", "$draft_expense"),
}
