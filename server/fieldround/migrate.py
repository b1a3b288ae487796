"""Upgrades the database at DATABASE_URL: `python -m fieldround.migrate`."""

from alembic import command
from alembic.config import Config


def create_alembic_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "fieldround:migrations")
    return config


def upgrade_database() -> None:
    command.upgrade(create_alembic_config(), "head")


if __name__ == "__main__":
    upgrade_database()
