"""The checks that refuse a pushed change of a visit."""

from datetime import timedelta

from tournelle.errors import ErrorCode, ForbiddenError, InvalidInputError
from tournelle.notes.models import Note
from tournelle.patients.models import CarePlanItem
from tournelle.practices.models import Practitioner
from tournelle.series.models import VisitSeries
from tournelle.sync.authorship import get_last_write
from tournelle.sync.base import EntityName, Values
from tournelle.sync.edit import Edit, PushContext
from tournelle.visits.history import was_assigned
from tournelle.visits.models import Visit, VisitStatus
from tournelle.visits.rules import (
    ASSIGNEE_ACTIONS,
    EARLIEST_TIME,
    LATEST_TIME,
    VisitAction,
    get_permission_error,
    is_transition_allowed,
)

# How long a practitioner without the planning right can take back a visit that she handed over.
HANDOVER_UNDO_WINDOW = timedelta(minutes=10)


def is_handover_undo(context: PushContext, edit: Edit, visit: Visit) -> bool:
    write = get_last_write(visit, "practitioner_id")
    return (
        write is not None
        and write.author.practitioner_id == context.practitioner.id
        and edit.values.get("practitioner_id") == context.practitioner.id
        and edit.author.updated_at - write.author.updated_at <= HANDOVER_UNDO_WINDOW
    )


def check_permission(
    context: PushContext, edit: Edit, visit: Visit, action: VisitAction, *, is_same_day: bool = True
) -> None:
    """Judge `action` on what its author could see. The merge settles concurrent changes."""
    can_plan = context.practitioner.can_plan
    if action in ASSIGNEE_ACTIONS:
        is_own_visit = was_assigned(context, edit, visit)
    else:
        is_own_visit = (
            can_plan or was_assigned(context, edit, visit) or is_handover_undo(context, edit, visit)
        )
    is_status_stale = edit.get_concurrent_write(visit, "status") is not None
    error_code = get_permission_error(
        action,
        status=VisitStatus.PLANNED if is_status_stale else visit.status,
        is_own_visit=is_own_visit,
        can_plan=can_plan,
        is_same_day=is_same_day,
    )
    if error_code:
        message = f"Practitioner {context.practitioner.id} cannot {action} visit {visit.id}"
        raise ForbiddenError(error_code, message)


def check_status_change(context: PushContext, edit: Edit, visit: Visit) -> None:
    """Check a start, the undo of a start, or a cancellation."""
    status = edit.values["status"]
    is_cancellation = status == VisitStatus.CANCELLED
    check_permission(
        context, edit, visit, VisitAction.CANCEL if is_cancellation else VisitAction.START
    )
    is_allowed = (
        status == visit.status
        or is_transition_allowed(visit.status, status)
        or edit.get_concurrent_write(visit, "status") is not None
    )
    if status == VisitStatus.MISSED or not is_allowed:
        message = f"status cannot change from {visit.status} to {status}"
        raise InvalidInputError(ErrorCode.INVALID_TRANSITION, message)
    if is_cancellation and not has_reason_note(context, visit):
        message = f"Cancelling visit {visit.id} requires a note with this visitId"
        raise InvalidInputError(ErrorCode.CANCELLATION_NOTE_REQUIRED, message)


def has_reason_note(context: PushContext, visit: Visit) -> bool:
    is_in_batch = any(
        edit.entity == EntityName.NOTE and edit.values.get("visit_id") == visit.id
        for edit in context.edits
    )
    return is_in_batch or bool(
        context.writer.find_rows(
            Note, Note.visit_id == visit.id, Note.author_id == context.practitioner.id
        )
    )


def check_new_values(context: PushContext, row: Visit | VisitSeries, values: Values) -> None:
    """Check the values that a change gives to a new `row`, or that differ from its own."""
    if "time" in values and not EARLIEST_TIME <= values["time"] <= LATEST_TIME:
        message = f"time {values['time']} is not between {EARLIEST_TIME} and {LATEST_TIME}"
        raise InvalidInputError(ErrorCode.TIME_OUT_OF_RANGE, message)
    if "practitioner_id" in values:
        practitioner = context.writer.get_row(Practitioner, values["practitioner_id"])
        if practitioner and (not practitioner.active or practitioner.deleted_at):
            message = f"Practitioner {practitioner.id} is inactive"
            raise InvalidInputError(ErrorCode.PRACTITIONER_INACTIVE, message)
    for item_id in values.get("care_plan_item_ids", ()):
        item = context.writer.get_row(CarePlanItem, item_id)
        if item and item.patient_id != row.patient_id:
            message = f"Care plan item {item_id} is not an item of patient {row.patient_id}"
            raise InvalidInputError(ErrorCode.INVALID_INPUT, message)
