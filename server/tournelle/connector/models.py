from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, Index, String, text
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlmodel import Field, Session, SQLModel

from tournelle.database import build_enum_type
from tournelle.schemas import JsonObject
from tournelle.sync.base import EntityName


class Connector(SQLModel, table=True):
    """A practice's link to its software."""

    __tablename__ = "connectors"

    practice_id: UUID = Field(primary_key=True, foreign_key="practices.id", ondelete="CASCADE")
    key_hash: str | None = Field(default=None, unique=True)
    key_created_at: datetime | None = None
    key_used_at: datetime | None = None
    endpoint_url: str | None = None
    # Encrypted: read it with `access.decrypt_endpoint_token`.
    endpoint_token: str | None = None
    last_import_at: datetime | None = None
    last_import_rejection_count: int = 0
    last_export_at: datetime | None = None
    # The export queue reflects every write up to this revision.
    scanned_rev: int = Field(default=0, sa_type=BigInteger)


class ImportLink(SQLModel, table=True):
    """What the software last said of a record. A value that differs was edited in the app."""

    __tablename__ = "import_links"

    practice_id: UUID = Field(primary_key=True, foreign_key="practices.id", ondelete="CASCADE")
    entity: EntityName = Field(primary_key=True, sa_type=build_enum_type(EntityName))
    entity_id: UUID = Field(primary_key=True)
    aliases: list[str] = Field(sa_type=ARRAY(String))
    imported_values: JsonObject = Field(sa_type=JSONB)


class ExportItem(SQLModel, table=True):
    """The newest version of a record that the software should hold."""

    __tablename__ = "export_items"
    __table_args__ = (
        Index(
            "ix_export_items_unconfirmed",
            "practice_id",
            "received_at",
            postgresql_where=text("confirmed_at IS NULL"),
        ),
    )

    practice_id: UUID = Field(primary_key=True, foreign_key="practices.id", ondelete="CASCADE")
    entity: EntityName = Field(primary_key=True, sa_type=build_enum_type(EntityName))
    entity_id: UUID = Field(primary_key=True)
    # Identifies this version to the software, and is the same on every delivery of it.
    export_id: UUID = Field(unique=True)
    patient_id: UUID
    version: int
    # A hash of the exported values, or None if this version retracts the record.
    content_hash: str | None
    received_at: datetime
    # The newest version that has left the server, which the software may therefore hold.
    delivered_version: int = 0
    confirmed_at: datetime | None = None
    failure_count: int = 0
    # The software's HTTP status at the last failure, or None if it gave no HTTP answer.
    failure_status_code: int | None = None
    next_attempt_at: datetime | None = None


def lock_connector(session: Session, *, practice_id: UUID) -> Connector:
    """Return the practice's connector, locked until the commit. Lock it before opening a writer."""
    defaults = Connector(practice_id=practice_id).model_dump()
    session.exec(insert(Connector).values(defaults).on_conflict_do_nothing())
    return session.get_one(Connector, practice_id, with_for_update=True, populate_existing=True)
