"""Undoing a completion (merge rule 4)."""

from tournelle.sync.authorship import Author
from tournelle.sync.base import ExportState
from tournelle.sync.edit import Edit, PushContext
from tournelle.sync.merge import Merge
from tournelle.sync.models import Conflict
from tournelle.sync.policy import get_last_author
from tournelle.visits.checks import check_permission
from tournelle.visits.completion import is_current_completion, parse_move
from tournelle.visits.double_care import get_separate_visit_id
from tournelle.visits.models import (
    NOT_COMPLETED_VALUES,
    Visit,
    VisitStatus,
)
from tournelle.visits.rules import VisitAction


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
        # Even if it changes no value, a move keeps its author, who is told if it later loses.
        context.writer.update_row(visit, move.values, author=move.author, writes_equal_values=True)


def delete_separate_visit(context: PushContext, edit: Edit, separate_visit: Visit) -> None:
    """Withdraw a completion that was stored apart, with its double care alerts."""
    if separate_visit.status != VisitStatus.DONE or separate_visit.deleted_at:
        return
    check_reopen(context, edit, separate_visit)
    writer = context.writer
    writer.delete_row(separate_visit, author=edit.author)
    for alert in writer.find_rows(Conflict, Conflict.separate_visit_id == separate_visit.id):
        writer.delete_row(alert, author=Author(is_generated=True))
