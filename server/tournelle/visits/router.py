from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import tuple_
from sqlmodel import col, select

from tournelle.accounts.dependencies import CurrentMember
from tournelle.database import DatabaseSession
from tournelle.errors import ErrorCode, NotFoundError
from tournelle.schemas import CivilDate
from tournelle.visits.models import Visit
from tournelle.visits.schemas import VisitPage, VisitRecord

router = APIRouter(tags=["visits"])


@router.get("/visits")
def list_visits(
    session: DatabaseSession,
    member: CurrentMember,
    start_date: Annotated[CivilDate | None, Query(alias="startDate")] = None,
    end_date: Annotated[CivilDate | None, Query(alias="endDate")] = None,
    patient_id: Annotated[UUID | None, Query(alias="patientId")] = None,
    cursor: UUID | None = None,
    limit: Annotated[int, Query(ge=1, le=2000)] = 500,
) -> VisitPage:
    """List visits of any age, newest first. Both dates are inclusive."""
    sort_key = (col(Visit.date), col(Visit.time), col(Visit.id))
    statement = select(Visit).where(
        Visit.practice_id == member.practice.id, col(Visit.deleted_at).is_(None)
    )
    if start_date:
        statement = statement.where(Visit.date >= start_date)
    if end_date:
        statement = statement.where(Visit.date <= end_date)
    if patient_id:
        statement = statement.where(Visit.patient_id == patient_id)
    if cursor:
        previous = session.get(Visit, (member.practice.id, cursor))
        if previous is None:
            raise NotFoundError(ErrorCode.NOT_FOUND, f"cursor {cursor} is not a visit")
        statement = statement.where(tuple_(*sort_key) < (previous.date, previous.time, previous.id))

    statement = statement.order_by(*(column.desc() for column in sort_key)).limit(limit + 1)
    visits = session.exec(statement).all()
    return VisitPage(
        visits=[VisitRecord.model_validate(visit) for visit in visits[:limit]],
        next_cursor=visits[limit - 1].id if len(visits) > limit else None,
    )
