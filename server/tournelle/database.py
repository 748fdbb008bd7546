"""The PostgreSQL engine and its sessions."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from enum import StrEnum
from functools import cache
from typing import Annotated, Any

import anyio
import orjson
from fastapi import Depends, Request
from sqlalchemy import Engine, Enum, create_engine, make_url
from sqlmodel import Session, SQLModel

from tournelle.config import get_settings

CONNECT_TIMEOUT_SECONDS = 5

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
}


def build_enum_type(enum_class: type[StrEnum]) -> Any:  # noqa: ANN401
    """Return an `sa_type` that stores values as text, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=40,
        values_callable=lambda members: [member.value for member in members],
    )


def build_engine_options() -> dict[str, Any]:
    settings = get_settings()
    return {
        "url": make_url(settings.database_url).set(drivername="postgresql+psycopg"),
        "pool_size": settings.database_pool_size,
        "pool_pre_ping": True,
        # Statement parameters hold patient data, which must not reach the logs.
        "hide_parameters": True,
        "json_deserializer": orjson.loads,
        "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c TimeZone=UTC"},
    }


@cache
def get_engine() -> Engine:
    return create_engine(**build_engine_options(), max_overflow=2)


def create_session() -> Session:
    """Return a session for a job or a command. The caller commits."""
    return Session(get_engine(), expire_on_commit=False)


async def provide_session(request: Request) -> AsyncIterator[Session]:
    """Yield the request's session. The route commits; anything else is rolled back.

    Requests queue here, on the event loop. If they queued for a connection in the thread pool,
    they could take every thread from the requests that already hold the connections.
    """
    async with request.app.state.session_semaphore:
        session = create_session()
        try:
            yield session
        finally:
            if session.in_transaction():
                with anyio.CancelScope(shield=True):
                    await anyio.to_thread.run_sync(session.close)
            else:
                # A commit has returned the connection, so this does no I/O.
                session.close()


@asynccontextmanager
async def suspend_session(request: Request, session: Session) -> AsyncIterator[None]:
    """Commit, and let other requests use the connection while this one waits for its client."""
    await anyio.to_thread.run_sync(session.commit)
    request.app.state.session_semaphore.release()
    try:
        yield
    finally:
        with anyio.CancelScope(shield=True):
            await request.app.state.session_semaphore.acquire()


# The "function" scope releases the connection before the response is sent or streamed.
DatabaseSession = Annotated[Session, Depends(provide_session, scope="function")]
