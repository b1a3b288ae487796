"""The development entry point: `uvicorn dev.main:app`."""

import logging

from fastapi.middleware.cors import CORSMiddleware

from dev import day_end, mail
from dev.environment import apply_dev_environment
from fieldround.app import create_app

apply_dev_environment()
# The simulated reps would log several lines a second.
logging.getLogger("fieldround.requests").setLevel(logging.WARNING)

app = create_app(mail_sender=mail.store_mail)
app.include_router(day_end.router)
app.include_router(mail.router)
# The browser preview runs on another port. Phones need no CORS.
app.add_middleware(
    CORSMiddleware,
    allow_origins=["*"],
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=[
        "X-Server-Time",
        "X-Row-Count",
        "X-Request-Id",
        "Retry-After",
        "Content-Disposition",
    ],
)
