from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from tournelle.database import build_enum_type
from tournelle.sync.base import EntityName, ExportState, PracticeRow, build_table_args


class Note(PracticeRow, table=True):
    __tablename__ = "notes"
    __table_args__ = build_table_args(
        Index(None, "practice_id", "visit_id"),
        patient_id="patients",
        visit_id="visits",
        author_id="practitioners",
        acknowledged_by_visit_id="visits",
    )
    entity_name = EntityName.NOTE
    conflict_free_columns = frozenset({"acknowledged_by_visit_id"})

    patient_id: UUID
    visit_id: UUID | None = None
    author_id: UUID
    text: str
    for_next_visit: bool = False
    created_at: datetime
    # The completed visit that displayed this `for_next_visit` note.
    acknowledged_by_visit_id: UUID | None = None
    export_state: ExportState = Field(
        default=ExportState.PENDING, sa_type=build_enum_type(ExportState)
    )
