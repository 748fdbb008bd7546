"""The visits that a series calls for. The app has the same rules; `rule-cases/` tests both."""

import datetime as dt
from collections.abc import Iterator
from dataclasses import dataclass
from uuid import UUID, uuid5

from tournelle.patients.models import Patient
from tournelle.series.models import VisitSeries
from tournelle.series.schemas import SeriesRule

HORIZON_DAYS = 8 * 7


@dataclass(frozen=True, slots=True)
class Occurrence:
    id: UUID
    series: VisitSeries
    rule: SeriesRule
    date: dt.date
    time: str


def get_horizon_date(today: dt.date) -> dt.date:
    """Return the last date for which visits are generated."""
    return today + dt.timedelta(days=HORIZON_DAYS - 1)


def get_occurrence_id(series_id: UUID, date: dt.date, time_index: int) -> UUID:
    return uuid5(series_id, f"{date.isoformat()}/{time_index}")


def list_rules(series: VisitSeries) -> list[SeriesRule]:
    """Return the rules of `series`, oldest first."""
    return [SeriesRule.model_validate(rule) for rule in (*series.earlier_rules, series)]


def is_rule_date(rule: SeriesRule, date: dt.date) -> bool:
    if rule.weekdays:
        return date.isoweekday() in rule.weekdays
    return (date - rule.start_date).days % (rule.interval_days or 1) == 0


def list_occurrences(
    series: VisitSeries, first_date: dt.date, last_date: dt.date
) -> Iterator[Occurrence]:
    """Yield the occurrences between both dates, inclusive, whether or not care is suspended."""
    newest_rules = list_rules(series)[::-1]
    last_date = min(last_date, series.end_date or last_date)
    for day_offset in range((last_date - first_date).days + 1):
        date = first_date + dt.timedelta(days=day_offset)
        rule = next((rule for rule in newest_rules if rule.start_date <= date), None)
        if rule and is_rule_date(rule, date):
            for index, time in enumerate(rule.times):
                if time:
                    yield Occurrence(
                        get_occurrence_id(series.id, date, index), series, rule, date, time
                    )


def is_care_suspended(patient: Patient, date: dt.date) -> bool:
    if patient.archived_at:
        return True
    return (patient.pause_start_date or dt.date.max) <= date <= (patient.pause_end_date or date)


def is_newly_suspended(patient: Patient, previous_patient: Patient, date: dt.date) -> bool:
    """Return whether an edit has paused `date`, or has archived the patient."""
    if patient.archived_at and not previous_patient.archived_at:
        return True
    return is_care_suspended(patient, date) and not is_care_suspended(previous_patient, date)
