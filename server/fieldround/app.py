import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from fieldround.core.domains import import_domain_modules, load_models
from fieldround.core.error_handlers import ErrorResponse, add_error_handlers
from fieldround.core.logs import configure_logging
from fieldround.core.mail import MailSender
from fieldround.core.middleware import BodyLimitMiddleware, RequestMiddleware
from fieldround.core.settings import get_settings
from fieldround.events.hub import EventHub
from fieldround.mail.tasks import enqueue_mail
from fieldround.tracking.ingest import PingQueue, commit_group


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    # Refuse to start without the required settings.
    get_settings()
    configure_logging()
    app.state.event_hub = EventHub()
    app.state.ping_queue = PingQueue(commit_group)
    tasks = [
        asyncio.create_task(app.state.event_hub.run_forever()),
        asyncio.create_task(app.state.ping_queue.run_forever()),
    ]
    yield
    for task in tasks:
        task.cancel()
    await asyncio.wait(tasks)


def create_app(mail_sender: MailSender = enqueue_mail) -> FastAPI:
    app = FastAPI(
        title="Fieldround API",
        version="1.0.0",
        lifespan=lifespan,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
    )
    app.state.mail_sender = mail_sender
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=4)
    app.add_middleware(RequestMiddleware)
    load_models()
    for module in import_domain_modules("router"):
        app.include_router(module.router)
    return app
