"""What Settings shows of the connector."""

from uuid import UUID

from pydantic import Field
from sqlmodel import Session, col, func, select

from tournelle.connector.exports.scan import scan_changes
from tournelle.connector.models import Connector, ExportItem
from tournelle.practices.models import SoftwareMode
from tournelle.schemas import ApiModel, Instant
from tournelle.sync.base import EntityName

MAX_LISTED_FAILURE_COUNT = 20


class FailedExport(ApiModel):
    export_id: UUID
    entity: EntityName
    patient_id: UUID
    received_at: Instant
    failure_status_code: int | None = Field(description="Null if the software did not answer.")
    next_attempt_at: Instant | None


class ConnectorState(ApiModel):
    mode: SoftwareMode | None = Field(description="Null without an endpoint or a key.")
    key_created_at: Instant | None
    key_used_at: Instant | None
    last_import_at: Instant | None
    last_import_rejection_count: int
    last_export_at: Instant | None
    waiting_count: int
    failed_count: int
    failed_exports: list[FailedExport] = Field(
        description=f"The oldest {MAX_LISTED_FAILURE_COUNT}."
    )


def _get_mode(connector: Connector) -> SoftwareMode | None:
    if connector.endpoint_url:
        return SoftwareMode.HOSTED
    return SoftwareMode.ON_PREMISE if connector.key_hash else None


def load_state(session: Session, *, practice_id: UUID) -> ConnectorState:
    scan_changes(session, practice_id=practice_id)
    connector = session.get_one(Connector, practice_id)
    is_unconfirmed = (ExportItem.practice_id == practice_id, col(ExportItem.confirmed_at).is_(None))
    has_failed = col(ExportItem.failure_count) > 0
    counts = select(func.count().filter(~has_failed), func.count().filter(has_failed))
    waiting_count, failed_count = session.exec(counts.where(*is_unconfirmed)).one()
    failed_items = session.exec(
        select(ExportItem)
        .where(*is_unconfirmed, has_failed)
        .order_by(col(ExportItem.received_at))
        .limit(MAX_LISTED_FAILURE_COUNT)
    )
    return ConnectorState(
        mode=_get_mode(connector),
        key_created_at=connector.key_created_at,
        key_used_at=connector.key_used_at,
        last_import_at=connector.last_import_at,
        last_import_rejection_count=connector.last_import_rejection_count,
        last_export_at=connector.last_export_at,
        waiting_count=waiting_count,
        failed_count=failed_count,
        failed_exports=[FailedExport.model_validate(item) for item in failed_items],
    )
