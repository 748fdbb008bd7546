"""Builds the changes of a series, and reads back the visits. Dates are offsets from today."""

from datetime import timedelta
from types import SimpleNamespace
from uuid import UUID

from tests.changes import build_change, build_instant, build_update, pull_page
from tests.factories import get_today
from tournelle.clock import format_instant, get_current_time
from tournelle.series.recurrence import get_occurrence_id
from tournelle.series.schemas import SeriesRule


def get_date(day_offset):
    return get_today() + timedelta(days=day_offset)


def get_now():
    return format_instant(get_current_time())


def get_past_instant(day_offset):
    return build_instant("08:00", get_date(day_offset))


def build_series_create(patient, practitioner, *, at=None, **fields):
    defaults = {
        "patientId": patient.id,
        "practitionerId": practitioner.id,
        "careItems": ["Insuline"],
        "times": ["08:00", "18:00"],
        "durationMin": 10,
        "intervalDays": 1,
        "startDate": get_today(),
    }
    series_id = UUID("5e21e500-0000-4000-8000-000000000001")
    return build_change("visitSeries", series_id, "create", defaults | fields, at=at or get_now())


def build_rule_edit(series, day_offset, *, at=None, **fields):
    """Edit "this and following" as a device does: the current rule becomes an earlier one."""
    rule = SeriesRule.model_validate(series).model_dump(mode="json")
    new_rule = rule | {"startDate": get_date(day_offset), "earlierRules": [rule]} | fields
    return build_update(series, at or get_now(), **new_rule)


def build_pause(patient, first_offset, last_offset=None, *, at=None):
    end_date = None if last_offset is None else get_date(last_offset)
    return build_update(
        patient, at or get_now(), pauseStartDate=get_date(first_offset), pauseEndDate=end_date
    )


def build_resume(patient):
    return build_update(patient, get_now(), pauseStartDate=None, pauseEndDate=None)


def list_visits(client, day_offset=None):
    visits = sorted(pull_page(client)["visits"], key=lambda visit: (visit["date"], visit["time"]))
    if day_offset is None:
        return visits
    return [visit for visit in visits if visit["date"] == str(get_date(day_offset))]


def list_values(client, day_offset, field="time"):
    return [visit[field] for visit in list_visits(client, day_offset)]


def pull_occurrence(client, series, day_offset, time_index=0):
    """Return the visit as a device holds it, in the shape that `build_update` takes."""
    visit_id = str(get_occurrence_id(series.id, get_date(day_offset), time_index))
    visit = next(visit for visit in list_visits(client) if visit["id"] == visit_id)
    return SimpleNamespace(
        entity_name="visit",
        patient_id=visit["patientId"],
        practitioner_id=visit["practitionerId"],
        **{name: visit[name] for name in ("id", "rev", "date", "time")},
    )
