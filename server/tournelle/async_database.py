"""Sessions that run on the event loop, for pull and push.

These two routes are most of the traffic, and each request is a series of short statements. In
threads, a third of their processor time goes to passing the GIL between cores.
"""

from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from typing import Annotated, TypeVar

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel import Session
from sqlmodel.ext.asyncio.session import AsyncSession

from tournelle.database import build_engine_options

Result = TypeVar("Result")

# Under a device's timeout, so that an overloaded server does no work that nobody awaits.
POOL_TIMEOUT_SECONDS = 10


@asynccontextmanager
async def open_async_engine() -> AsyncIterator[AsyncEngine]:
    engine = create_async_engine(
        **build_engine_options(), max_overflow=0, pool_timeout=POOL_TIMEOUT_SECONDS
    )
    try:
        yield engine
    finally:
        await engine.dispose()


async def provide_async_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield the request's session. The route commits; anything else is rolled back."""
    async with AsyncSession(request.app.state.async_engine, expire_on_commit=False) as session:
        yield session


async def run_in_session(session: AsyncSession, function: Callable[[Session], Result]) -> Result:
    """Run ordinary `Session` code, which yields at each statement. It must do no other I/O."""
    return await session.run_sync(lambda _session: function(session.sync_session))


AsyncDatabaseSession = Annotated[AsyncSession, Depends(provide_async_session, scope="function")]
