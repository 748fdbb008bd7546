"""Who changed what in a visit, and when, read from the change log."""

from uuid import UUID

from fastapi import APIRouter
from sqlmodel import col, select

from tournelle.accounts.dependencies import CurrentMember
from tournelle.database import DatabaseSession
from tournelle.errors import ErrorCode, NotFoundError
from tournelle.schemas import ApiModel, CivilDate, Instant, Revision
from tournelle.sync.base import EntityName, ExportState
from tournelle.sync.models import ChangeLogEntry, Operation
from tournelle.visits.models import VisitStatus

router = APIRouter(tags=["visits"])


class AuditedValues(ApiModel):
    """The fields that the trail reports. One that the write did not change is null."""

    practitioner_id: UUID | None = None
    date: CivilDate | None = None
    time: str | None = None
    duration_min: int | None = None
    care_items: list[str] | None = None
    status: VisitStatus | None = None
    is_late_entry: bool | None = None
    export_state: ExportState | None = None


class AuditEntry(ApiModel):
    rev: Revision
    op: Operation
    # Null for a job of the server and for the practice software.
    author_id: UUID | None
    updated_at: Instant
    received_at: Instant
    old_values: AuditedValues
    new_values: AuditedValues


@router.get("/visits/{visit_id}/history")
def list_audit_entries(
    visit_id: UUID, session: DatabaseSession, member: CurrentMember
) -> list[AuditEntry]:
    """List the visit's writes, newest first, except those that only reorder it."""
    statement = select(ChangeLogEntry).where(
        ChangeLogEntry.practice_id == member.practice.id,
        ChangeLogEntry.entity == EntityName.VISIT,
        ChangeLogEntry.entity_id == visit_id,
    )
    log_entries = session.exec(statement.order_by(col(ChangeLogEntry.rev).desc())).all()
    if not log_entries:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"The practice has no visit {visit_id}")
    return [
        AuditEntry.model_validate(entry)
        for entry in log_entries
        if entry.op is not Operation.UPDATE or entry.new_values.keys() & AuditedValues.model_fields
    ]
