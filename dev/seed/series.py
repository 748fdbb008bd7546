"""Repeating visits for a few of the sample's patients, planned by the server's own planner."""

from datetime import date, timedelta
from uuid import uuid5

from sqlmodel import Session

from dev.seed.members import Team
from dev.seed.rounds import DAY_OFFSETS, ROSTER, get_patient_id
from dev.seed.sample import SAMPLE, SampleSeries
from tournelle.clock import get_civil_date
from tournelle.patients.models import CarePlanItem
from tournelle.series.models import VisitSeries
from tournelle.series.planner import Planner
from tournelle.sync.authorship import Author
from tournelle.sync.writer import Writer, open_writer
from tournelle.visits.models import Visit


def build_care_plan_item(team: Team, sample: SampleSeries, today: date) -> CarePlanItem:
    practice = team.practice
    return CarePlanItem(
        id=uuid5(practice.id, f"{sample.patient}/{sample.act}"),
        practice_id=practice.id,
        patient_id=get_patient_id(practice, sample.patient),
        frequency=sample.frequency,
        start_date=today,
        end_date=today + timedelta(days=sample.day_count - 1),
        **dict(SAMPLE.acts[sample.act]),
    )


def build_series(team: Team, sample: SampleSeries, item: CarePlanItem) -> VisitSeries:
    return VisitSeries(
        id=uuid5(item.id, "series"),
        practice_id=item.practice_id,
        patient_id=item.patient_id,
        practitioner_id=team.practitioners[0].id,
        care_items=[item.label],
        care_plan_item_ids=[item.id],
        times=[sample.time],
        duration_min=sample.duration_min,
        interval_days=sample.interval_days,
        weekdays=sample.weekdays,
        start_date=item.start_date,
        end_date=item.end_date,
    )


def hand_over_days_off(writer: Writer, team: Team, series: VisitSeries) -> None:
    """Give each visit to the nurse who does the first round of its day."""
    for visit in writer.find_rows(Visit, Visit.series_id == series.id):
        day_offset = (visit.date - series.start_date).days
        if day_offset in DAY_OFFSETS:
            nurse = team.practitioners[ROSTER[day_offset % len(ROSTER)][0]]
            author = Author(practitioner_id=series.practitioner_id)
            writer.update_row(visit, {"practitioner_id": nurse.id}, author=author)


def seed_series(session: Session, team: Team) -> None:
    """Create the sample's series from today, unless an earlier run has."""
    with open_writer(session, practice_id=team.practice.id) as writer:
        today = get_civil_date(writer.received_at, team.practice.time_zone)
        planner = Planner(writer, today=today, first_date=today, author=Author(is_generated=True))
        for sample in SAMPLE.series:
            item = build_care_plan_item(team, sample, today)
            if writer.get_row(CarePlanItem, item.id) is None:
                series = build_series(team, sample, item)
                writer.create_row(item, author=Author())
                writer.create_row(series, author=Author())
                planner.plan_patient(series.patient_id)
                hand_over_days_off(writer, team, series)
