"""The cases that the app's recurrence rules also pass."""

from datetime import date
from uuid import UUID

import pytest

from tests.rule_cases import load_cases
from tournelle.patients.models import Patient
from tournelle.patients.schemas import PatientFields
from tournelle.series.models import VisitSeries
from tournelle.series.recurrence import get_occurrence_id, is_care_suspended, list_occurrences
from tournelle.series.schemas import VisitSeriesFields

CASES = load_cases("recurrence.json")


def get_case_name(case):
    return case["name"]


@pytest.mark.parametrize("case", CASES["occurrences"], ids=get_case_name)
def test_occurrences(case):
    default_rule = CASES["defaultRule"]
    earlier_rules = [default_rule | rule for rule in case.get("earlierRules", [])]
    fields = default_rule | case["series"] | {"earlierRules": earlier_rules}
    series = VisitSeries(**VisitSeriesFields.model_validate(fields).get_values())

    occurrences = list_occurrences(series, *map(date.fromisoformat, case["range"]))

    assert [f"{item.date} {item.time}" for item in occurrences] == case["expected"]


@pytest.mark.parametrize("case", CASES["ids"], ids=str)
def test_occurrence_id(case):
    visit_id = get_occurrence_id(
        UUID(case["seriesId"]), date.fromisoformat(case["date"]), case["timeIndex"]
    )

    assert str(visit_id) == case["expected"]


@pytest.mark.parametrize("case", CASES["suspensions"], ids=get_case_name)
def test_suspension(case):
    patient = Patient(**PatientFields.model_validate(case["patient"]).get_values())

    assert is_care_suspended(patient, date.fromisoformat(case["date"])) == case["expected"]
