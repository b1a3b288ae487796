from tests.contract.example import build_example
from tests.factories import PASSWORD

ASSIGNMENT = {"role": "rep", "territoryId": "$territory", "managerId": "$manager"}

EXAMPLES = {
    "check_health": build_example("applicant"),
    "answer_ping": build_example("applicant"),
    "list_regions": build_example("applicant"),
    "register_account": build_example(
        "applicant", body={"name": "Asha", "email": "asha@example.com", "password": PASSWORD}
    ),
    "sign_in": build_example("rep", body={"email": "$email", "password": PASSWORD}),
    "refresh_session": build_example("rep", body={"refreshToken": "$refresh_token"}),
    "sign_out": build_example("rep", body={"refreshToken": "$refresh_token"}),
    "request_password_reset": build_example("rep", body={"email": "$email"}),
    "confirm_password_reset": build_example(
        "rep", body={"email": "$email", "code": "$reset_code", "password": PASSWORD}
    ),
    "request_deletion_while_deactivated": build_example(
        "rep", body={"email": "$deactivated_email", "password": PASSWORD, "reason": "$team_text"}
    ),
    "get_me": build_example("rep"),
    "change_password": build_example(
        "rep", body={"currentPassword": PASSWORD, "newPassword": f"new {PASSWORD}"}
    ),
    "erase_own_account": build_example("applicant", body={"password": PASSWORD}),
    "create_company": build_example(
        "applicant", body={"name": "Acme", "currency": "INR", "timezone": "Asia/Kolkata"}
    ),
    "join_company": build_example("applicant", body={"inviteCode": "$invite_code"}),
    "update_company": build_example(
        "admin", "$company", body={"mileageRates": [{"mode": "car", "ratePerKm": "0.415"}]}
    ),
    "replace_invite_code": build_example("admin", "$company"),
    "get_currency_status": build_example("admin", "$company"),
    "create_invitation": build_example(
        "admin", body={"id": "$new_invitation", "email": "$new_email@example.com", **ASSIGNMENT}
    ),
    "resend_invitation": build_example("admin", "$invitation"),
    "revoke_invitation": build_example("admin", "$invitation"),
    "list_members": build_example("rep"),
    "get_member": build_example("rep", "$rep"),
    "update_member": build_example("admin", "$teammate", body=ASSIGNMENT),
    "deactivate_member": build_example("admin", "$teammate"),
    "reactivate_member": build_example("admin", "$teammate"),
    "erase_member": build_example("admin", "$deactivated_rep"),
    "create_deletion_request": build_example(
        "rep", body={"id": "$new_deletion_request", "reason": "$team_text"}
    ),
    "list_deletion_requests": build_example("rep"),
    "get_deletion_request": build_example("teammate", "$deletion_request"),
    "withdraw_deletion_request": build_example("teammate", "$deletion_request"),
    "complete_deletion_request": build_example("admin", "$deletion_request"),
    "refuse_deletion_request": build_example("admin", "$deletion_request", body={"reason": "No"}),
    "list_notifications": build_example("rep"),
    "read_notifications": build_example("rep", body={"notificationIds": ["$notification"]}),
    "store_push_token": build_example("rep", body={"pushToken": "token"}),
    "get_sync_page": build_example("rep"),
    "upload_photo": build_example("rep", body={"id": "$new_photo"}),
    "download_photo": build_example("rep", "$photo"),
}
