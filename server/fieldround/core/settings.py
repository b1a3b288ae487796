from functools import cache
from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Each field is read from the environment variable with its name in upper case."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    secret_key: SecretStr = Field(min_length=32)
    database_url: str
    database_pool_size: int = 10
    redis_url: str = "redis://127.0.0.1:6379/0"
    # The longest that a request waits for Redis before it continues without it.
    redis_timeout_seconds: float = 0.5
    # Uploaded photos. Every API process must see the same directory.
    media_directory: Path = Path("var/media")

    access_token_lifetime_seconds: int = 15 * 60
    bcrypt_rounds: int = 12
    # Per 15 minutes. A whole office can sign in from one address.
    auth_requests_per_address: int = 1000
    # A new value makes every phone download its data again, as needed after a restore.
    sync_epoch: str = "1"

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_starttls: bool = True
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: str = "fieldround@example.com"


@cache
def get_settings() -> Settings:
    return Settings()
