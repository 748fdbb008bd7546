"""The route that load balancers and the app's reachability check call."""

from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from tournelle.database import DatabaseSession
from tournelle.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.head("/health", include_in_schema=False)
@router.get("/health")
def get_health(session: DatabaseSession) -> Health:
    """Answer 503 while PostgreSQL is unreachable. Sync does not depend on Redis."""
    session.exec(select(1))
    return Health(status="ok")
