from typing import Annotated
from uuid import UUID

from pydantic import Field

from fieldround.companies.schemas import Company
from fieldround.core.fields import Email, Name, limit_text
from fieldround.core.limits import MAX_TOKEN_LENGTH
from fieldround.core.schemas import Schema
from fieldround.members.schemas import Member

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

Password = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]


class AccountCreate(Schema):
    name: Name
    email: Email
    password: NewPassword


class Credentials(Schema):
    email: Email
    password: Password


class RefreshTokenBody(Schema):
    refresh_token: Annotated[str, Field(max_length=MAX_TOKEN_LENGTH)]


class PasswordResetRequest(Schema):
    email: Email


class PasswordResetConfirmation(Schema):
    email: Email
    code: Annotated[str, limit_text(32, min_length=1)]
    password: NewPassword


class PasswordChange(Schema):
    current_password: Password
    new_password: NewPassword


class AccountErasure(Schema):
    password: Password


class TokenPair(Schema):
    access_token: str
    refresh_token: str


class Account(Schema):
    id: UUID
    name: str
    email: str


class Me(Schema):
    account: Account
    member: Member | None
    company: Company | None
