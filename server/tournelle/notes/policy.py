from tournelle.notes.models import Note
from tournelle.notes.schemas import NoteFields
from tournelle.sync.authored_policy import AuthoredPolicy
from tournelle.sync.base import ExportState


class NotePolicy(AuthoredPolicy[Note]):
    """A note is never rewritten. Any member may acknowledge it."""

    model = Note
    fields_schema = NoteFields
    create_only_columns = frozenset(NoteFields.model_fields) - {"acknowledged_by_visit_id"}

    def is_exported(self, row: Note) -> bool:
        return row.export_state == ExportState.EXPORTED
