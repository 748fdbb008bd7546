"""The real API on a clock that the sync simulation sets, with routes that stand in for Celery beat.

The clock is global to the process, so the simulation sends one request at a time.
"""

import shutil
from datetime import UTC, datetime
from io import BytesIO

import time_machine
from fastapi import FastAPI, Response
from PIL import Image
from redis import Redis
from sqlmodel import SQLModel
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

from dev.seed.practice_factory import create_test_practice
from tournelle.config import get_settings
from tournelle.database import get_engine
from tournelle.main import create_app
from tournelle.series.tasks import run_generation_job
from tournelle.visits.tasks import run_missed_job


class SimulatedClockMiddleware:
    """Freezes the process's clock at the instant in each request's `Simulated-Time` header."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self.traveller = time_machine.travel(datetime.now(UTC), tick=False).start()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and (instant := Headers(scope=scope).get("simulated-time")):
            self.traveller.move_to(datetime.fromisoformat(instant))
        await self.app(scope, receive, send)


def run_jobs() -> None:
    run_missed_job()
    run_generation_job()


def delete_all_data() -> None:
    """Keep the jobs of one seed from also working on the practices of the earlier seeds."""
    settings = get_settings()
    with get_engine().begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(table.delete())
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}*", count=10_000):
            redis.delete(key)
    shutil.rmtree(settings.media_directory, ignore_errors=True)


def create_sample_jpeg() -> Response:
    output = BytesIO()
    Image.new("L", (8, 8)).save(output, "JPEG")
    return Response(output.getvalue(), media_type="image/jpeg")


def create_simulation_app() -> FastAPI:
    app = create_app()
    app.add_middleware(SimulatedClockMiddleware)
    app.post("/simulation/practices")(create_test_practice)
    app.post("/simulation/jobs")(run_jobs)
    app.delete("/simulation/data")(delete_all_data)
    app.get("/simulation/jpeg")(create_sample_jpeg)
    return app
