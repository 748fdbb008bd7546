"""The cases that the app's rules also pass."""

import json
from pathlib import Path

import pytest

from tournelle.visits.models import VisitStatus
from tournelle.visits.rules import VisitAction, get_permission_error, is_transition_allowed

CASES_DIRECTORY = Path(__file__).parents[3] / "rule-cases"


def load_cases(file_name):
    return json.loads((CASES_DIRECTORY / file_name).read_text(encoding="utf-8"))


@pytest.mark.parametrize("case", load_cases("visit-transitions.json"), ids=str)
def test_transition(case):
    is_allowed = is_transition_allowed(
        VisitStatus(case["fromStatus"]),
        VisitStatus(case["toStatus"]),
        is_late_entry=case["isLateEntry"],
    )

    assert is_allowed == case["isAllowed"]


@pytest.mark.parametrize(
    "case", load_cases("visit-permissions.json"), ids=lambda case: case["name"]
)
def test_permission(case):
    error_code = get_permission_error(
        VisitAction(case["action"]),
        status=VisitStatus(case["status"]),
        is_own_visit=case["isOwnVisit"],
        can_plan=case["canPlan"],
        is_same_day=case["isSameDay"],
    )

    assert error_code == case["expectedErrorCode"]
