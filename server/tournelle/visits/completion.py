"""Completing a visit, which beats concurrent changes (merge rule 2)."""

from datetime import datetime

from pydantic.alias_generators import to_camel

from tournelle.sync.authorship import MAX_CLOCK_LEAD, Author, FieldWrite
from tournelle.sync.base import Values
from tournelle.sync.conflicts import AuthoredValues, convert_to_record_fields
from tournelle.sync.edit import Edit, PushContext
from tournelle.sync.merge import Merge, has_priority, split_merge_groups
from tournelle.sync.policy import get_last_author
from tournelle.sync.serialization import convert_to_json
from tournelle.visits.double_care import create_separate_visit
from tournelle.visits.history import (
    find_lost_edits,
    get_intended_values,
    parse_stored_values,
    was_assigned,
)
from tournelle.visits.models import (
    STATUS_COLUMNS,
    Visit,
    VisitStatus,
)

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
            record_overridden_move(merge, visit, AuthoredValues(write.author, current_values))
    merge.finish()


def record_overridden_move(merge: Merge, visit: Visit, move: AuthoredValues) -> None:
    """Keep the latest move of each merge group that lost to the completion, for a reopen."""
    moves = dict(merge.applied_values.get("overridden_moves", visit.overridden_moves))
    for group_values in split_merge_groups(visit, move.values):
        group = visit.get_merge_group(next(iter(group_values)))
        if group not in moves or is_later_move(move.author, parse_move(moves[group]).author):
            write = FieldWrite(visit.rev, move.author).to_json()
            moves[group] = {"write": write, "values": convert_to_json(group_values)}
    merge.applied_values["overridden_moves"] = moves


def is_later_move(incoming: Author, stored: Author) -> bool:
    """A device's changes arrive in the order that it made them, whatever its clock says."""
    is_same_device = incoming.device_id is not None and incoming.device_id == stored.device_id
    return is_same_device or has_priority(incoming, stored)


def parse_move(stored_move: Values) -> AuthoredValues:
    author = FieldWrite.from_json(stored_move["write"]).author
    return AuthoredValues(author, parse_stored_values(stored_move["values"]))
