import hmac
from functools import cache

from passlib.context import CryptContext

from fieldround.core.settings import get_settings


@cache
def get_password_context() -> CryptContext:
    # Plain bcrypt accepts only 72 bytes, which is 18 emoji.
    return CryptContext(["bcrypt_sha256"], bcrypt_sha256__rounds=get_settings().bcrypt_rounds)


def hash_password(password: str) -> str:
    """Slow by design. Call it outside a transaction."""
    return get_password_context().hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Takes as long when `password_hash` is None, so that timing reveals no account."""
    return get_password_context().verify(password, password_hash)


def hash_secret(secret: str) -> str:
    """Hash a generated token or code. The key prevents guessing a short code from its hash."""
    key = get_settings().secret_key.get_secret_value()
    return hmac.new(key.encode(), secret.encode(), "sha256").hexdigest()
