from tests.contract.example import build_example

CLIENT = {
    "name": "$company_text",
    "type": "retailer",
    "address": "$territory_text",
    "territoryId": "$territory",
    "distributorId": "$distributor",
}
PRODUCT = {"sku": "$new_sku", "name": "$company_text", "unitPrice": "10.00", "taxPct": "5"}
TEMPLATE = {
    "productIds": ["$product"],
    "questions": [{"id": "$new_question", "text": "$company_text", "kind": "photo"}],
}
CLIENTS_KIND = {"kind": "clients"}

EXAMPLES = {
    "create_territory": build_example("admin", body={"id": "$new_territory", "name": "$new_name"}),
    "list_territories": build_example("rep"),
    "get_territory": build_example("rep", "$territory"),
    "rename_territory": build_example("admin", "$territory", body={"name": "South"}),
    "delete_territory": build_example("admin", "$unused_territory"),
    "create_client": build_example("rep", body={"id": "$new_client", **CLIENT}),
    "list_clients": build_example("rep"),
    "search_clients": build_example("rep", query={"q": "text"}),
    "get_client": build_example("rep", "$client"),
    "update_client": build_example("manager", "$client", body=CLIENT),
    "review_clients": build_example(
        "manager", body={"clientIds": ["$pending_client"], "status": "approved"}
    ),
    "create_product": build_example("admin", body={"id": "$new_product", **PRODUCT}),
    "list_products": build_example("rep"),
    "get_product": build_example("rep", "$product"),
    "update_product": build_example("admin", "$product", body=PRODUCT),
    "create_audit_template": build_example(
        "admin", body={"id": "$new_audit_template", "clientType": "other", **TEMPLATE}
    ),
    "update_audit_template": build_example("admin", "$audit_template", body=TEMPLATE),
    "delete_audit_template": build_example("admin", "$audit_template"),
    "preview_import": build_example("admin", path=CLIENTS_KIND, body={}),
    "commit_import": build_example("admin", path=CLIENTS_KIND, body={}),
    "get_template": build_example("admin", path=CLIENTS_KIND),
    "export_records": build_example("admin", path=CLIENTS_KIND),
}
