"""Fills a practice with the sample's patients and with rounds around today.

Ids derive from the sample, so that a later run adds the missing days and changes nothing else.
"""

from datetime import date, datetime, time, timedelta
from uuid import UUID, uuid5
from zoneinfo import ZoneInfo

from sqlmodel import Session

from dev.seed.measurements import build_measurements
from dev.seed.members import Team
from dev.seed.sample import SAMPLE, SampleVisit
from tournelle.clock import get_civil_date
from tournelle.notes.models import Note
from tournelle.patients.models import CarePlanItem, LocationSource, Patient
from tournelle.practices.models import Practice, Practitioner
from tournelle.sync.authorship import Author
from tournelle.sync.base import PracticeRow
from tournelle.sync.writer import Writer, open_writer
from tournelle.visits.models import Visit, VisitStatus

NURSE_COUNT = 3
DAY_OFFSETS = range(-3, 8)
# The indexes of the nurses who do the first and the second round, from today. The list repeats.
ROSTER = [(0, 1), (0, 2), (2, 1), (2, 1), (0, 2), (0, 2), (1, 2)]
ORDER_STEP_PER_MINUTE = 1024
# Today's last visits stay open at any hour, so that there is always a round to work through.
LATEST_DONE_TIME_TODAY = "08:10"


def get_patient_id(practice: Practice, name: str) -> UUID:
    return uuid5(practice.id, name)


def get_care_plan_item_ids(practice: Practice, sample_visit: SampleVisit) -> list[UUID]:
    return [uuid5(practice.id, f"{sample_visit.patient}/{act}") for act in sample_visit.acts]


def get_instant(practice: Practice, day: date, civil_time: str) -> datetime:
    return datetime.combine(day, time.fromisoformat(civil_time), ZoneInfo(practice.time_zone))


def build_patients(practice: Practice) -> list[Patient]:
    return [
        Patient(
            id=get_patient_id(practice, f"{patient.first_name} {patient.last_name}"),
            practice_id=practice.id,
            location_source=LocationSource.GEOCODED,
            located_address=patient.address,
            **dict(patient),
        )
        for patient in SAMPLE.patients
    ]


def build_care_plan_items(practice: Practice, today: date) -> list[CarePlanItem]:
    return [
        CarePlanItem(
            id=item_id,
            practice_id=practice.id,
            patient_id=get_patient_id(practice, visit.patient),
            frequency="Tous les jours",
            start_date=today - timedelta(days=30),
            **dict(SAMPLE.acts[act]),
        )
        for sample_round in SAMPLE.rounds
        for visit in sample_round
        for item_id, act in zip(get_care_plan_item_ids(practice, visit), visit.acts, strict=True)
    ]


def build_visit(
    practice: Practice, nurse: Practitioner, day: date, sample: SampleVisit, now: datetime
) -> Visit:
    start = get_instant(practice, day, sample.time)
    end = start + timedelta(minutes=sample.duration_min)
    acts = [SAMPLE.acts[act] for act in sample.acts]
    visit = Visit(
        id=uuid5(practice.id, f"{sample.patient}/{day}/{sample.time}"),
        practice_id=practice.id,
        patient_id=get_patient_id(practice, sample.patient),
        practitioner_id=nurse.id,
        date=day,
        time=sample.time,
        duration_min=sample.duration_min,
        order=(start.hour * 60 + start.minute) * ORDER_STEP_PER_MINUTE,
        care_items=[act.label for act in acts],
        care_plan_item_ids=get_care_plan_item_ids(practice, sample),
    )
    today = get_civil_date(now, practice.time_zone)
    if end <= min(now, get_instant(practice, today, LATEST_DONE_TIME_TODAY)):
        visit.status = VisitStatus.DONE
        visit.started_at = start
        visit.completed_at = end
        visit.performed_care = [
            act.model_dump(by_alias=True) | {"isPerformed": True} for act in acts
        ]
    return visit


def build_notes(practice: Practice, nurses: list[Practitioner], today: date) -> list[Note]:
    return [
        Note(
            id=uuid5(practice.id, note.text),
            practice_id=practice.id,
            patient_id=get_patient_id(practice, note.patient),
            author_id=nurses[note.author].id,
            text=note.text,
            for_next_visit=note.for_next_visit,
            created_at=get_instant(practice, today + timedelta(days=note.day_offset), note.time),
        )
        for note in SAMPLE.notes
    ]


def write_missing_rows(writer: Writer, *, practice: Practice, nurses: list[Practitioner]) -> None:
    now = writer.received_at
    today = get_civil_date(now, practice.time_zone)
    visits = [
        build_visit(practice, nurses[nurse_index], today + timedelta(days=offset), sample, now)
        for offset in DAY_OFFSETS
        for nurse_index, samples in zip(ROSTER[offset % len(ROSTER)], SAMPLE.rounds, strict=True)
        for sample in samples
    ]
    writer.load_rows(Visit, [visit.id for visit in visits])
    new_visits = [visit for visit in visits if writer.get_row(Visit, visit.id) is None]
    rows: list[PracticeRow] = [
        *build_patients(practice),
        *build_care_plan_items(practice, today),
        *new_visits,
        *(measurement for visit in new_visits for measurement in build_measurements(visit)),
        *build_notes(practice, nurses, today),
    ]
    for row in rows:
        if writer.get_row(type(row), row.id) is None:
            writer.create_row(row, author=Author())


def seed_rounds(session: Session, team: Team) -> None:
    with open_writer(session, practice_id=team.practice.id) as writer:
        write_missing_rows(writer, practice=team.practice, nurses=team.practitioners[:NURSE_COUNT])
