from tests.contract.example import TEAM_FILTER, VISIT_FILTER, build_example

VISIT_LINK = {"clientId": "$client", "visitId": "$visit"}
PRODUCT = {"productId": "$product", "name": "$company_text"}
ORDER = {
    "status": "submitted",
    "lines": [{**PRODUCT, "qty": 2, "unitPrice": "10.00", "taxPct": "5"}],
    "note": "$team_text",
}
PAYMENT = {"amount": "5.00", "method": "cash", "photoUrl": "/media/$photo"}
ANSWER = {"id": "$new_question", "text": "$team_text", "kind": "photo", "isYes": None}
AUDIT = {
    "lines": [{**PRODUCT, "inStock": True, "facings": 2, "shelfPrice": "12.00"}],
    "categoryFacings": 10,
    "answers": [{**ANSWER, "photoUrl": "/media/$answer_photo"}],
    "photoUrls": ["/media/$photo"],
}
STOCK_COUNT = {
    "clientId": "$distributor",
    "visitId": "$visit",
    "lines": [{"productId": "$product", "qty": 9}],
}

EXAMPLES = {
    "create_order": build_example("rep", body={"id": "$new_order", **VISIT_LINK, **ORDER}),
    "list_orders": build_example(
        "rep", query=VISIT_FILTER | {"awaitingDistributorId": "$distributor"}
    ),
    "get_order_queue_summary": build_example("manager"),
    "review_orders": build_example("manager", body={"orderIds": ["$order"], "status": "confirmed"}),
    "deliver_orders": build_example("rep", body={"orderIds": ["$confirmed_order"]}),
    "get_order": build_example("rep", "$order"),
    "update_order": build_example("rep", "$draft_order", body=ORDER),
    "delete_order": build_example("rep", "$draft_order"),
    "create_payment": build_example("rep", body={"id": "$new_payment", **VISIT_LINK, **PAYMENT}),
    "list_payments": build_example("rep", query=VISIT_FILTER),
    "list_daily_collections": build_example("rep", query=TEAM_FILTER),
    "get_collection_totals": build_example("rep", query=TEAM_FILTER),
    "get_payment": build_example("rep", "$payment"),
    "void_payment": build_example("manager", "$payment", body={"reason": "Bounced"}),
    "list_statement_entries": build_example("rep", "$client"),
    "list_debtors": build_example("manager"),
    "get_debtor_totals": build_example("manager"),
    "get_distributor_detail": build_example("rep", "$distributor"),
    "export_pick_list": build_example("rep", "$distributor"),
    "create_stock_count": build_example("rep", body={"id": "$new_stock_count", **STOCK_COUNT}),
    "list_stock_counts": build_example("rep", query=VISIT_FILTER),
    "get_stock_count": build_example("rep", "$stock_count"),
    "create_audit": build_example("rep", body={"id": "$new_audit", **VISIT_LINK, **AUDIT}),
    "list_audits": build_example("rep", query=VISIT_FILTER),
    "get_audit_overview": build_example("rep", query=VISIT_FILTER),
    "get_audit": build_example("rep", "$audit"),
    "update_audit": build_example("rep", "$audit", body=AUDIT),
}
