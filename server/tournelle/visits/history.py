"""What a visit looked like to the author of an edit, read back from the change log."""

from collections.abc import Iterable

from tournelle.series.models import VisitSeries
from tournelle.sync.base import Values
from tournelle.sync.edit import Edit, PushContext
from tournelle.sync.models import Conflict, ConflictType, Operation
from tournelle.visits.models import Visit
from tournelle.visits.schemas import VisitFields


def parse_stored_values(stored_values: Values) -> Values:
    """Convert column values from the JSON form that the log stores."""
    return VisitFields.model_validate(stored_values).get_values()


def was_assigned(context: PushContext, edit: Edit, visit: Visit) -> bool:
    """Return whether the edit's author was assigned the visit at `base_rev` or since."""
    return (
        visit.practitioner_id == context.practitioner.id
        or has_lost_assignment(context, edit, visit)
        or has_taken_series(context, edit, visit)
    )


def has_lost_assignment(context: PushContext, edit: Edit, visit: Visit) -> bool:
    """Return whether the visit was taken from the author, or her own taking of it lost."""
    if visit.rev <= edit.base_rev:
        return False
    return any(
        entry.old_values.get("practitioner_id") == str(context.practitioner.id)
        for entry in context.writer.list_log_entries(visit, after_rev=edit.base_rev)
    ) or has_lost_self_assignment(context, edit, visit)


def has_taken_series(context: PushContext, edit: Edit, visit: Visit) -> bool:
    """Return whether the author took the visit's series, which her device shows at once.

    On the server, a concurrent edit of the series or of the visit can keep the visit from her.
    """
    series = context.writer.get_row(VisitSeries, visit.series_id) if visit.series_id else None
    if series is None or series.rev <= edit.base_rev:
        return False
    return any(
        entry.device_id == edit.author.device_id
        and entry.op == Operation.UPDATE
        and entry.new_values.get("practitioner_id") == str(context.practitioner.id)
        for entry in context.writer.list_log_entries(series, after_rev=edit.base_rev)
    ) or has_lost_self_assignment(context, edit, series)


def has_lost_self_assignment(context: PushContext, edit: Edit, row: Visit | VisitSeries) -> bool:
    """Return whether the author took `row` on her device, and that edit lost a conflict."""
    if edit.get_concurrent_write(row, "practitioner_id") is None:
        return False
    return any(
        conflict.losing_values.get("practitionerId") == str(context.practitioner.id)
        for conflict in find_lost_edits(context, edit, row)
    )


def find_lost_edits(context: PushContext, edit: Edit, row: Visit | VisitSeries) -> list[Conflict]:
    """Return the author's edit conflicts on `row` since `base_rev`, deleted ones included."""
    return context.writer.find_rows(
        Conflict,
        Conflict.entity_id == row.id,
        Conflict.recipient_id == context.practitioner.id,
        Conflict.type == ConflictType.EDIT,
        Conflict.rev > edit.base_rev,
    )


def get_intended_values(
    context: PushContext, edit: Edit, visit: Visit, column_names: Iterable[str]
) -> Values:
    """Return the columns as the author's device shows them after the edit.

    A column that the edit leaves out has its value at `base_rev`, unless the same device has
    written it since.
    """
    values = {name: edit.values.get(name, getattr(visit, name)) for name in column_names}
    stale_names = {
        name
        for name in values
        if name not in edit.values and edit.get_concurrent_write(visit, name)
    }
    if not stale_names:
        return values

    stored_values: Values = {}
    for entry in context.writer.list_log_entries(visit, after_rev=edit.base_rev):
        for name in stale_names & entry.old_values.keys():
            if entry.device_id == edit.author.device_id:
                stored_values[name] = entry.new_values[name]
            else:
                stored_values.setdefault(name, entry.old_values[name])
    return values | parse_stored_values(stored_values)
