"""Keeps the visits of every series generated up to the horizon."""

from datetime import date, datetime
from uuid import UUID

from sqlmodel import Session, col, select

from tournelle.clock import get_civil_date
from tournelle.patients.models import Patient
from tournelle.practices.models import Practice
from tournelle.series.models import VisitSeries
from tournelle.series.planner import Planner
from tournelle.series.recurrence import get_horizon_date, is_care_suspended, list_occurrences
from tournelle.sync.authorship import Author
from tournelle.sync.bulk import format_ids, get_table, match_ids
from tournelle.sync.writer import open_writer
from tournelle.visits.models import Visit


def generate_visits(session: Session, *, now: datetime) -> None:
    """Create the missing visits. A practice that lacks none is not locked."""
    has_series = select(VisitSeries.id).where(VisitSeries.practice_id == Practice.id).exists()
    practices = session.exec(select(Practice.id, Practice.time_zone).where(has_series)).all()
    for practice_id, time_zone in practices:
        today = get_civil_date(now, time_zone)
        if patient_ids := find_unplanned_patient_ids(session, practice_id=practice_id, today=today):
            with open_writer(session, practice_id=practice_id) as writer:
                author = Author(is_generated=True)
                planner = Planner(writer, today=today, first_date=today, author=author)
                for patient_id in patient_ids:
                    planner.plan_patient(patient_id)
        session.commit()


def find_unplanned_patient_ids(session: Session, *, practice_id: UUID, today: date) -> set[UUID]:
    current_series = (
        select(VisitSeries, Patient)
        .join(Patient)
        .where(
            VisitSeries.practice_id == practice_id,
            col(VisitSeries.end_date).is_(None) | (col(VisitSeries.end_date) >= today),
        )
    )
    patient_ids_by_visit_id = {
        occurrence.id: patient.id
        for series, patient in session.exec(current_series)
        for occurrence in list_occurrences(series, today, get_horizon_date(today))
        if not is_care_suspended(patient, occurrence.date)
    }
    stored_ids = select(Visit.id).where(
        Visit.practice_id == practice_id, match_ids(get_table(Visit).columns.id)
    )
    for visit_id in session.exec(stored_ids, params={"ids": format_ids(patient_ids_by_visit_id)}):
        del patient_ids_by_visit_id[visit_id]
    return set(patient_ids_by_visit_id.values())
