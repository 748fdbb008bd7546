"""Marks planned visits as missed at 23:59 in their practice's time zone."""

from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, select

from tournelle.practices.models import Practice
from tournelle.sync.authorship import Author
from tournelle.sync.writer import open_writer
from tournelle.visits.models import Visit, VisitStatus

MISSED_TIME = time(23, 59)


def get_last_closed_date(now: datetime, time_zone: str) -> date:
    local_time = now.astimezone(ZoneInfo(time_zone))
    is_today_closed = local_time.time() >= MISSED_TIME
    return local_time.date() if is_today_closed else local_time.date() - timedelta(days=1)


def build_overdue_conditions(last_closed_date: date) -> list[ColumnElement[bool]]:
    return [
        col(Visit.status) == VisitStatus.PLANNED,
        col(Visit.deleted_at).is_(None),
        col(Visit.date) <= last_closed_date,
    ]


def mark_missed_visits(session: Session, *, now: datetime) -> None:
    """Mark every overdue visit, however old, so that a run after downtime catches up."""
    for time_zone in session.exec(select(Practice.time_zone).distinct()).all():
        conditions = build_overdue_conditions(get_last_closed_date(now, time_zone))
        overdue_visits = select(Visit.id).where(Visit.practice_id == Practice.id, *conditions)
        practice_ids = session.exec(
            select(Practice.id).where(Practice.time_zone == time_zone, overdue_visits.exists())
        ).all()
        for practice_id in practice_ids:
            mark_practice_visits(session, practice_id=practice_id, conditions=conditions)


def mark_practice_visits(
    session: Session, *, practice_id: UUID, conditions: list[ColumnElement[bool]]
) -> None:
    author = Author(is_generated=True)
    with open_writer(session, practice_id=practice_id) as writer:
        for visit in writer.find_rows(Visit, *conditions):
            writer.update_row(visit, {"status": VisitStatus.MISSED}, author=author)
    session.commit()
