"""Creates and migrates the database at DATABASE_URL: `python -m dev.prepare_database`."""

from argparse import ArgumentParser

from dev.database import create_database
from dev.environment import apply_dev_environment
from fieldround.core.settings import get_settings
from fieldround.migrate import upgrade_database


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    arguments = parser.parse_args()
    apply_dev_environment()
    create_database(get_settings().database_url, reset=arguments.reset)
    upgrade_database()


if __name__ == "__main__":
    main()
