import os

DEFAULTS = {
    "DATABASE_URL": "mysql+pymysql://root@127.0.0.1:3306/fieldround_dev",
    "SECRET_KEY": "development-secret-key-that-protects-nothing",
    "BCRYPT_ROUNDS": "4",
    # End-to-end tests sign in many times from one address.
    "AUTH_REQUESTS_PER_ADDRESS": "1000000",
}


def apply_dev_environment() -> None:
    for name, value in DEFAULTS.items():
        os.environ.setdefault(name, value)
