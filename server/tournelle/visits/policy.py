from collections.abc import Iterator
from dataclasses import replace

from tournelle.errors import ErrorCode, InvalidInputError
from tournelle.patients.models import CarePlanItem
from tournelle.series.planner import Planner, is_withdrawn
from tournelle.sync.authorship import Author
from tournelle.sync.base import Values
from tournelle.sync.conflicts import AuthoredValues
from tournelle.sync.edit import Edit, PushContext
from tournelle.sync.merge import Merge
from tournelle.sync.policy import Policy, Reference, get_last_author
from tournelle.visits.checks import check_new_values, check_permission, check_status_change
from tournelle.visits.completion import complete_visit, record_overridden_move
from tournelle.visits.history import get_intended_values
from tournelle.visits.models import (
    ASSIGNMENT_COLUMNS,
    NOT_COMPLETED_VALUES,
    SCHEDULE_COLUMNS,
    Visit,
    VisitStatus,
)
from tournelle.visits.reopen import reopen_visit
from tournelle.visits.rules import VisitAction
from tournelle.visits.schemas import VisitFields

PLANNING_COLUMNS = (*ASSIGNMENT_COLUMNS, "duration_min", "care_items", "care_plan_item_ids")
CREATE_ONLY_COLUMNS = ("patient_id", "origin", "series_id")


def select_values(values: Values, *column_names: str) -> Values:
    return {name: values[name] for name in column_names if name in values}


class VisitPolicy(Policy[Visit]):
    model = Visit
    fields_schema = VisitFields
    create_only_columns = frozenset(CREATE_ONLY_COLUMNS)

    def list_references(self, values: Values) -> Iterator[Reference]:
        yield from super().list_references(values)
        for item_id in values.get("care_plan_item_ids", ()):
            yield CarePlanItem.__tablename__, item_id

    def check_create(self, context: PushContext, edit: Edit, row: Visit) -> None:
        check_permission(context, edit, row, VisitAction.CREATE)
        check_new_values(context, row, edit.values)

    def create_row(self, context: PushContext, edit: Edit) -> Visit:
        status = edit.values.get("status", VisitStatus.PLANNED)
        if status not in (VisitStatus.PLANNED, VisitStatus.DONE):
            message = f"A visit cannot be created with status {status}"
            raise InvalidInputError(ErrorCode.INVALID_TRANSITION, message)
        values = select_values(edit.values, *CREATE_ONLY_COLUMNS, *PLANNING_COLUMNS, "order")
        visit = super().create_row(context, replace(edit, values=values))
        if status == VisitStatus.DONE:
            complete_visit(context, edit, visit)
        if visit.series_id:
            # The device expected this occurrence, but a colleague's edit may have removed it.
            Planner.from_edit(context, edit).plan_patient(visit.patient_id)
        return visit

    def update_row(self, context: PushContext, edit: Edit, row: Visit) -> None:
        self.check_create_only_columns(edit, row)
        if edit.values.get("status") == VisitStatus.DONE:
            complete_visit(context, edit, row)
        elif is_reopen(edit, row):
            reopen_visit(context, edit, row)
        else:
            self.check_update(context, edit, row)
            if is_withdrawn(row):
                merge_into_withdrawn_visit(context, edit, row)
            else:
                merge_edit(context, edit, row)

    def check_update(self, context: PushContext, edit: Edit, row: Visit) -> None:
        if "status" in edit.values:
            check_status_change(context, edit, row)
        elif edit.values.keys() & {"started_at", "undone_completed_at", *NOT_COMPLETED_VALUES}:
            raise InvalidInputError(ErrorCode.INVALID_INPUT, "A status field requires status")

        if planning_values := select_values(edit.values, *PLANNING_COLUMNS):
            check_permission(context, edit, row, VisitAction.MOVE)
            new_values = {
                name: value
                for name, value in planning_values.items()
                if value != getattr(row, name)
            }
            check_new_values(context, row, new_values)
        elif "order" in edit.values:
            check_permission(context, edit, row, VisitAction.REORDER)

    def check_delete(self, context: PushContext, edit: Edit, row: Visit) -> None:
        check_permission(context, edit, row, VisitAction.MOVE)

    def delete_row(self, context: PushContext, edit: Edit, row: Visit) -> None:
        if row.status != VisitStatus.DONE:
            super().delete_row(context, edit, row)
            return
        self.check_delete(context, edit, row)
        merge = Merge(context.writer, edit, row)
        merge.discard_values(
            {"deleted_at": context.writer.received_at}, winner=get_last_author(row, "status")
        )
        merge.finish()


def is_reopen(edit: Edit, visit: Visit) -> bool:
    if edit.values.get("status") != VisitStatus.IN_PROGRESS:
        return False
    if "undone_completed_at" in edit.values:
        return True
    # A start can follow its own completion: it is retried after a 424, or resent after a restore.
    if "started_at" in edit.values and "completed_at" not in edit.values:
        return False
    return visit.status == VisitStatus.DONE and edit.get_concurrent_write(visit, "status") is None


def build_whole_groups(context: PushContext, edit: Edit, visit: Visit) -> Values:
    """Return the edit's values, completed so that each merge group that it touches is whole."""
    values = select_values(edit.values, *PLANNING_COLUMNS, "order", "status")
    if not values.keys().isdisjoint(SCHEDULE_COLUMNS):
        values |= get_intended_values(context, edit, visit, SCHEDULE_COLUMNS)
    if values.get("status") == VisitStatus.PLANNED:
        values["started_at"] = None
    elif "status" in values:
        values |= get_intended_values(context, edit, visit, ["started_at"])
    return values


def merge_edit(context: PushContext, edit: Edit, visit: Visit) -> None:
    """Merge a start, a cancellation, a move or a change of the care."""
    values = build_whole_groups(context, edit, visit)
    merge = Merge(context.writer, edit, visit)
    if visit.deleted_at and not is_withdrawn(visit):
        merge.discard_values(values, winner=get_last_author(visit, "deleted_at"))
    elif visit.status == VisitStatus.DONE:
        merge_into_done_visit(merge, visit, values)
    else:
        merge.merge_values(values)

    is_moved = not merge.applied_values.keys().isdisjoint(ASSIGNMENT_COLUMNS)
    if is_moved and visit.status == VisitStatus.MISSED and "status" not in merge.applied_values:
        # As a generated value, this status loses to a concurrent start or cancellation.
        author = Author(is_generated=True)
        context.writer.update_row(visit, {"status": VisitStatus.PLANNED}, author=author)
    merge.finish()


def merge_into_withdrawn_visit(context: PushContext, edit: Edit, visit: Visit) -> None:
    """Restore a visit that its author started, cancelled, or moved to a date when it is due."""
    try:
        merge_edit(context, edit, visit)
    finally:
        # An edit that lost one merge group may have applied another.
        if visit.status in (VisitStatus.IN_PROGRESS, VisitStatus.CANCELLED):
            context.writer.update_row(visit, {"deleted_at": None}, author=edit.author)
        elif not edit.values.keys().isdisjoint(SCHEDULE_COLUMNS):
            Planner.from_edit(context, edit).plan_patient(visit.patient_id)


def merge_into_done_visit(merge: Merge, visit: Visit, values: Values) -> None:
    """The completion beats a concurrent status and a concurrent move (rule 2)."""
    losing_values = select_values(values, "status", "started_at")
    if move_values := select_values(values, *ASSIGNMENT_COLUMNS):
        move_values |= select_values(values, "order")
        record_overridden_move(merge, visit, AuthoredValues(merge.edit.author, move_values))
        losing_values |= move_values
    merge.discard_values(losing_values, winner=get_last_author(visit, "status"))
    merge.merge_values({name: value for name, value in values.items() if name not in losing_values})
