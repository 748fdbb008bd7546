"""A completion that cannot apply to its visit is stored as a separate visit (merge rule 3)."""

from datetime import datetime
from uuid import UUID, uuid5

from sqlmodel import col

from tournelle.clock import format_instant
from tournelle.errors import ConflictError, ErrorCode
from tournelle.practices.models import Practitioner
from tournelle.sync.base import Values
from tournelle.sync.conflicts import AuthoredValues, create_conflict
from tournelle.sync.edit import Edit, PushContext
from tournelle.sync.policy import get_last_author
from tournelle.visits.history import (
    get_intended_values,
)
from tournelle.visits.models import (
    Visit,
    VisitOrigin,
)

# What a double care alert shows of each completion.
ALERT_COLUMNS = ("patient_id", "practitioner_id", "date", "time", "status", "completed_at")


def get_separate_visit_id(context: PushContext, visit: Visit, completion_key: datetime) -> UUID:
    return uuid5(visit.id, f"{context.practitioner.id} {format_instant(completion_key)}")


def create_separate_visit(context: PushContext, edit: Edit, visit: Visit, values: Values) -> None:
    """Keep the completion as an unplanned visit, warn of double care, and answer 409."""
    visit_id = get_separate_visit_id(context, visit, values["completion_key"])
    separate_visit = context.writer.get_row(Visit, visit_id)
    if separate_visit is None:
        separate_visit = Visit(
            id=visit_id,
            practice_id=visit.practice_id,
            patient_id=visit.patient_id,
            duration_min=visit.duration_min,
            care_items=visit.care_items,
            care_plan_item_ids=visit.care_plan_item_ids,
            origin=VisitOrigin.UNPLANNED,
            **get_intended_values(context, edit, visit, ["order"]),
            **values,
        )
        context.writer.create_row(separate_visit, author=edit.author)
        create_double_care_alerts(context, edit, visit, separate_visit)
    elif separate_visit.deleted_at:
        # The completion was undone, then entered again with the same time.
        context.writer.update_row(separate_visit, values | {"deleted_at": None}, author=edit.author)
        create_double_care_alerts(context, edit, visit, separate_visit)
    message = f"The completion of visit {visit.id} is stored as visit {visit_id}"
    raise ConflictError(ErrorCode.DOUBLE_CARE, message)


def create_double_care_alerts(
    context: PushContext, edit: Edit, visit: Visit, separate_visit: Visit
) -> None:
    coordinators = context.writer.find_rows(
        Practitioner, col(Practitioner.can_plan).is_(True), col(Practitioner.active).is_(True)
    )
    recipient_ids = {visit.practitioner_id, separate_visit.practitioner_id}
    recipient_ids.update(coordinator.id for coordinator in coordinators)
    separate_values = {name: getattr(separate_visit, name) for name in ALERT_COLUMNS}
    original_values = {name: getattr(visit, name) for name in ALERT_COLUMNS}
    for recipient_id in recipient_ids:
        create_conflict(
            context.writer,
            visit,
            recipient_id=recipient_id,
            loser=AuthoredValues(edit.author, separate_values),
            winner=AuthoredValues(get_last_author(visit, "status"), original_values),
            separate_visit_id=separate_visit.id,
        )
