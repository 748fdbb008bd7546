"""Transitions and permissions. The app has the same rules; `rule-cases/` tests both."""

from enum import StrEnum, auto

from tournelle.errors import ErrorCode
from tournelle.visits.models import VisitStatus

EARLIEST_TIME = "05:00"
LATEST_TIME = "23:00"

USER_TRANSITIONS = {
    (VisitStatus.PLANNED, VisitStatus.IN_PROGRESS),
    (VisitStatus.PLANNED, VisitStatus.CANCELLED),
    (VisitStatus.IN_PROGRESS, VisitStatus.PLANNED),
    (VisitStatus.IN_PROGRESS, VisitStatus.DONE),
    (VisitStatus.IN_PROGRESS, VisitStatus.CANCELLED),
    (VisitStatus.DONE, VisitStatus.IN_PROGRESS),
}
LATE_ENTRY_TRANSITIONS = {
    (VisitStatus.PLANNED, VisitStatus.DONE),
    (VisitStatus.MISSED, VisitStatus.DONE),
}


class VisitAction(StrEnum):
    CREATE = auto()
    START = auto()
    COMPLETE = auto()
    REOPEN = auto()
    CANCEL = auto()
    MOVE = auto()
    REORDER = auto()


ASSIGNEE_ACTIONS = {VisitAction.START, VisitAction.COMPLETE, VisitAction.REOPEN}


def is_transition_allowed(
    from_status: VisitStatus, to_status: VisitStatus, *, is_late_entry: bool = False
) -> bool:
    transition = (from_status, to_status)
    return transition in USER_TRANSITIONS or (
        is_late_entry and transition in LATE_ENTRY_TRANSITIONS
    )


def get_permission_error(
    action: VisitAction,
    *,
    status: VisitStatus,
    is_own_visit: bool,
    can_plan: bool,
    is_same_day: bool = True,
) -> ErrorCode | None:
    if action in ASSIGNEE_ACTIONS and not is_own_visit:
        return ErrorCode.NOT_ASSIGNED
    if not is_own_visit and not can_plan:
        return ErrorCode.PLANNING_RIGHT_REQUIRED
    if action == VisitAction.REOPEN and not is_same_day:
        return ErrorCode.REOPEN_EXPIRED
    if action == VisitAction.MOVE and status in (VisitStatus.DONE, VisitStatus.CANCELLED):
        return ErrorCode.VISIT_NOT_MOVABLE
    return None
