"""The cases that the app's rules also pass."""

import pytest

from tests.rule_cases import load_cases
from tournelle.visits.models import VisitStatus
from tournelle.visits.rules import VisitAction, get_permission_error, is_transition_allowed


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
