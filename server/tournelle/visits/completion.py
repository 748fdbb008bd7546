"""Completing and reopening a visit (merge rules 2, 3 and 4)."""

from datetime import datetime
from uuid import UUID, uuid5

from pydantic.alias_generators import to_camel
from sqlmodel import col

from tournelle.clock import format_instant
from tournelle.errors import ConflictError, ErrorCode
from tournelle.practices.models import Practitioner
from tournelle.sync.authorship import MAX_CLOCK_LEAD, Author, FieldWrite
from tournelle.sync.base import ExportState, Values
from tournelle.sync.conflicts import AuthoredValues, convert_to_record_fields, create_conflict
from tournelle.sync.edit import Edit, PushContext
from tournelle.sync.merge import Merge, has_priority, split_merge_groups
from tournelle.sync.models import Conflict
from tournelle.sync.policy import get_last_author
from tournelle.sync.serialization import convert_to_json
from tournelle.visits.checks import check_permission
from tournelle.visits.history import (
    find_lost_edits,
    get_intended_values,
    parse_stored_values,
    was_assigned,
)
from tournelle.visits.models import (
    NOT_COMPLETED_VALUES,
    STATUS_COLUMNS,
    Visit,
    VisitOrigin,
    VisitStatus,
)
from tournelle.visits.rules import VisitAction

# What a double care alert shows of each completion.
ALERT_COLUMNS = ("patient_id", "practitioner_id", "date", "time", "status", "completed_at")
# A completion replaces these fields of a lost start or move, whatever their values.
REPLACED_FIELDS = {to_camel(name) for name in (*STATUS_COLUMNS, "order")}


def complete_visit(context: PushContext, edit: Edit, visit: Visit) -> None:
    """Store the completion on `visit` or, if it cannot apply there, on a separate visit."""
    completion_key = edit.values.get("completed_at") or edit.author.updated_at
    if is_current_completion(context, visit, completion_key):
        return

    status_values = build_status_values(context, edit, visit, completion_key)
    assignment = get_intended_values(context, edit, visit, ("date", "time"))
    assignment["practitioner_id"] = context.practitioner.id
    delete_superseded_conflicts(context, edit, visit, assignment)
    if can_complete(context, edit, visit):
        apply_completion(context, edit, visit, status_values, assignment)
    else:
        create_separate_visit(context, edit, visit, status_values | assignment)


def is_current_completion(context: PushContext, visit: Visit, completion_key: datetime) -> bool:
    return (
        visit.status == VisitStatus.DONE
        and visit.practitioner_id == context.practitioner.id
        and completion_key in (visit.completed_at, visit.completion_key)
    )


def delete_superseded_conflicts(
    context: PushContext, edit: Edit, visit: Visit, assignment: Values
) -> None:
    """Withdraw the conflicts of the author's start and moves, which her completion now carries.

    A cancellation or another move that she made on a second device stays lost, and stays reported.
    """
    column_names = ("status", "date", "practitioner_id", "deleted_at")
    if not any(edit.get_concurrent_write(visit, name) for name in column_names):
        return
    carried_fields = convert_to_record_fields(assignment)
    for conflict in find_lost_edits(context, edit, visit):
        lost_fields = conflict.losing_values
        if lost_fields.get("status") != VisitStatus.CANCELLED and all(
            name in REPLACED_FIELDS or (name, value) in carried_fields.items()
            for name, value in lost_fields.items()
        ):
            context.writer.delete_row(conflict, author=Author(is_generated=True))


def can_complete(context: PushContext, edit: Edit, visit: Visit) -> bool:
    """A planned or missed visit qualifies: its start may have been lost in a server restore."""
    if visit.status == VisitStatus.DONE:
        return False
    if visit.status == VisitStatus.CANCELLED and not edit.get_concurrent_write(visit, "status"):
        return False
    return was_assigned(context, edit, visit)


def build_status_values(
    context: PushContext, edit: Edit, visit: Visit, completion_key: datetime
) -> Values:
    received_at = context.writer.received_at

    def cap_instant(instant: datetime | None) -> datetime | None:
        return received_at if instant and instant > received_at + MAX_CLOCK_LEAD else instant

    started_at = get_intended_values(context, edit, visit, ["started_at"])["started_at"]
    return {
        "status": VisitStatus.DONE,
        "started_at": cap_instant(started_at),
        "completed_at": cap_instant(completion_key),
        "completion_key": completion_key,
        "performed_care": edit.values.get("performed_care"),
        "is_late_entry": edit.values.get("is_late_entry", False),
    }


def apply_completion(
    context: PushContext, edit: Edit, visit: Visit, status_values: Values, assignment: Values
) -> None:
    merge = Merge(context.writer, edit, visit)
    is_own_start = (
        visit.status == VisitStatus.IN_PROGRESS
        and get_last_author(visit, "status").practitioner_id == context.practitioner.id
    )
    if not is_own_start:
        merge.force_values({"status": VisitStatus.DONE})
    merge.applied_values |= status_values
    if visit.deleted_at:
        merge.force_values({"deleted_at": None})

    # An unchanged group is not written, so that it beats no move once the visit is reopened.
    changed_groups = [
        group_values
        for group_values in split_merge_groups(visit, assignment)
        if any(getattr(visit, name) != value for name, value in group_values.items())
    ]
    if changed_groups:
        changed_groups.append(get_intended_values(context, edit, visit, ["order"]))
    for group_values in changed_groups:
        merge.force_values(group_values)
        if write := edit.get_concurrent_write(visit, next(iter(group_values))):
            current_values = {name: getattr(visit, name) for name in group_values}
            remember_overridden_move(merge, visit, AuthoredValues(write.author, current_values))
    merge.finish()


def remember_overridden_move(merge: Merge, visit: Visit, move: AuthoredValues) -> None:
    """Keep the latest move of each merge group that lost to the completion, for a reopen."""
    moves = dict(merge.applied_values.get("overridden_moves", visit.overridden_moves))
    for group_values in split_merge_groups(visit, move.values):
        group = visit.get_merge_group(next(iter(group_values)))
        if group not in moves or has_priority(move.author, parse_move(moves[group]).author):
            write = FieldWrite(visit.rev, move.author).to_json()
            moves[group] = {"write": write, "values": convert_to_json(group_values)}
    merge.applied_values["overridden_moves"] = moves


def parse_move(stored_move: Values) -> AuthoredValues:
    author = FieldWrite.from_json(stored_move["write"]).author
    return AuthoredValues(author, parse_stored_values(stored_move["values"]))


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
        warn_of_double_care(context, edit, visit, separate_visit)
    elif separate_visit.deleted_at:
        # The completion was undone, then entered again with the same time.
        context.writer.update_row(separate_visit, values | {"deleted_at": None}, author=edit.author)
        warn_of_double_care(context, edit, visit, separate_visit)
    message = f"The completion of visit {visit.id} is stored as visit {visit_id}"
    raise ConflictError(ErrorCode.DOUBLE_CARE, message)


def warn_of_double_care(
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


def reopen_visit(context: PushContext, edit: Edit, visit: Visit) -> None:
    """Undo the completion that the edit names, wherever it was stored, and no other."""
    completion_key = edit.values.get("undone_completed_at") or visit.completed_at
    if completion_key and is_current_completion(context, visit, completion_key):
        undo_completion(context, edit, visit)
        return

    separate_visit = completion_key and context.writer.get_row(
        Visit, get_separate_visit_id(context, visit, completion_key)
    )
    if separate_visit:
        delete_separate_visit(context, edit, separate_visit)
        return

    check_permission(context, edit, visit, VisitAction.REOPEN)
    if visit.status == VisitStatus.DONE:
        merge = Merge(context.writer, edit, visit)
        merge.discard_values(
            {"status": VisitStatus.IN_PROGRESS}, winner=get_last_author(visit, "status")
        )
        merge.finish()


def check_reopen(context: PushContext, edit: Edit, visit: Visit) -> None:
    """Allow a reopen on the day of the care or, for a late entry, on the day it was entered."""
    allowed_instants = [visit.completed_at]
    if visit.is_late_entry:
        allowed_instants.append(get_last_author(visit, "status").updated_at)
    allowed_dates = {context.get_civil_date(instant) for instant in allowed_instants if instant}
    is_same_day = context.get_civil_date(edit.author.updated_at) in allowed_dates
    check_permission(context, edit, visit, VisitAction.REOPEN, is_same_day=is_same_day)


def undo_completion(context: PushContext, edit: Edit, visit: Visit) -> None:
    check_reopen(context, edit, visit)
    moves = [parse_move(stored_move) for stored_move in visit.overridden_moves.values()]
    values = NOT_COMPLETED_VALUES | {
        "status": VisitStatus.IN_PROGRESS,
        "export_state": ExportState.PENDING,
        "overridden_moves": {},
    }
    context.writer.update_row(visit, values, author=edit.author)
    for move in moves:
        context.writer.update_row(visit, move.values, author=move.author)


def delete_separate_visit(context: PushContext, edit: Edit, separate_visit: Visit) -> None:
    """Withdraw a completion that was stored apart, with its double care alerts."""
    if separate_visit.status != VisitStatus.DONE or separate_visit.deleted_at:
        return
    check_reopen(context, edit, separate_visit)
    writer = context.writer
    writer.delete_row(separate_visit, author=edit.author)
    for alert in writer.find_rows(Conflict, Conflict.separate_visit_id == separate_visit.id):
        writer.delete_row(alert, author=Author(is_generated=True))
