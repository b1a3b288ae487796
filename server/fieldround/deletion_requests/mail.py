from fieldround.core.mail import Mail


def build_refusal_mail(email: str, company_name: str, reason: str) -> Mail:
    return Mail(
        to=email,
        subject="Your request to delete your Fieldround data",
        body=(
            f"An admin of {company_name} has refused your request, for this reason:\n\n"
            f"{reason}\n\n"
            "You can ask again from the app's sign-in screen.\n"
        ),
    )
