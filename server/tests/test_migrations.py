from alembic import command

from fieldround.migrate import create_alembic_config


def test_migrations_match_the_models(migrated_database):
    command.check(create_alembic_config())
