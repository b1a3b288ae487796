from tests.contract.example import MONTH, TEAM_FILTER, TODAY, build_example

REPORT_FILTER = TEAM_FILTER | {"territoryId": "$territory"}

EXAMPLES = {
    "get_report_summary": build_example("rep", query=REPORT_FILTER),
    "get_top_products": build_example("rep", query=REPORT_FILTER),
    "get_top_clients": build_example("rep", query=REPORT_FILTER),
    "list_report_records": build_example(
        "rep",
        path={"kind": "orders"},
        query=REPORT_FILTER | {"productId": "$product", "clientId": "$client"},
    ),
    "export_report": build_example("rep", path={"kind": "order-lines"}, query=REPORT_FILTER),
    "assign_targets": build_example(
        "manager",
        body={"month": MONTH, "memberIds": ["$teammate"], "orderValue": "900", "visitCount": 9},
    ),
    "copy_targets": build_example("manager", body={"month": "$next_month"}),
    "get_leaderboard": build_example("manager", query={"month": MONTH}),
    "get_scorecard": build_example("rep", query={"memberId": "$rep", "month": MONTH}),
    "get_attention_list": build_example("manager"),
    "get_timeline": build_example("rep", query={"memberId": "$rep", "date": TODAY}),
}
