from uuid import uuid4

from tests.audits.factories import DEFAULT_ENTERED_AT, build_audit_content
from tests.helpers import build_headers


def post_audit(client, member, outlet, lines, changed_at=DEFAULT_ENTERED_AT, **values):
    body = build_audit_content(lines, id=str(uuid4()), clientId=str(outlet.id)) | values
    return client.post("/audits", json=body, headers=build_headers(member, changed_at=changed_at))


def patch_audit(client, member, audit, lines, changed_at="2026-03-02T23:59:00+05:30", **values):
    return client.patch(
        f"/audits/{audit.id}",
        json=build_audit_content(lines, **values),
        headers=build_headers(member, changed_at=changed_at),
    )


def fetch_audit(client, member, audit_id):
    return client.get(f"/audits/{audit_id}", headers=build_headers(member))


def post_template(client, member, products, **values):
    body = {
        "id": str(uuid4()),
        "clientType": "retailer",
        "productIds": [str(product.id) for product in products],
        "questions": [],
    }
    return client.post("/audit-templates", json=body | values, headers=build_headers(member))


def patch_template(client, member, template, body):
    path = f"/audit-templates/{template['id']}"
    return client.patch(path, json=body, headers=build_headers(member))


def delete_template(client, member, template):
    return client.delete(f"/audit-templates/{template['id']}", headers=build_headers(member))
