"""Create the synced tables"""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "951da70c8938"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "change_log",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("practice_id", sa.Uuid(), nullable=False),
        sa.Column("rev", sa.BigInteger(), nullable=False),
        sa.Column(
            "entity",
            sa.Enum(
                "practice",
                "practitioner",
                "patient",
                "carePlanItem",
                "visit",
                "visitSeries",
                "note",
                "document",
                "medicalPhoto",
                "measurement",
                "conflict",
                name="entityname",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column(
            "op",
            sa.Enum("create", "update", "delete", name="operation", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("old_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("new_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("received_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_change_log")),
    )
    op.create_index(
        op.f("ix_change_log_practice_id_entity_id_rev"),
        "change_log",
        ["practice_id", "entity_id", "rev"],
        unique=False,
    )
    op.create_table(
        "change_outcomes",
        sa.Column("practice_id", sa.Uuid(), nullable=False),
        sa.Column("change_id", sa.Uuid(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=False),
        sa.Column(
            "error_code",
            sa.Enum(
                "bad_request",
                "internal_error",
                "invalid_input",
                "method_not_allowed",
                "not_found",
                "payload_too_large",
                "rate_limited",
                "service_unavailable",
                "access_ended",
                "already_member",
                "awaiting_approval",
                "device_revoked",
                "invalid_credentials",
                "invalid_refresh_token",
                "invalid_token",
                "member_inactive",
                "not_a_member",
                "planning_right_required",
                "unknown_join_code",
                "already_exported",
                "cancellation_note_required",
                "checkpoint_unknown",
                "double_care",
                "edit_conflict",
                "invalid_transition",
                "missing_reference",
                "not_assigned",
                "not_author",
                "operation_not_allowed",
                "practitioner_inactive",
                "record_deleted",
                "reopen_expired",
                "time_out_of_range",
                "visit_not_movable",
                name="errorcode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("message", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.PrimaryKeyConstraint("practice_id", "change_id", name=op.f("pk_change_outcomes")),
    )
    op.create_table(
        "practices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rev", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("field_writes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("join_code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "software_mode",
            sa.Enum("onPremise", "hosted", name="softwaremode", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("time_zone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("phone_region", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("postcode", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("export_delay_min", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_practices")),
        sa.UniqueConstraint("join_code", name=op.f("uq_practices_join_code")),
    )
    op.create_table(
        "revision_counters",
        sa.Column("practice_id", sa.Uuid(), nullable=False),
        sa.Column("rev", sa.BigInteger(), nullable=False),
        sa.Column("checkpoint", sa.Uuid(), nullable=True),
        sa.PrimaryKeyConstraint("practice_id", name=op.f("pk_revision_counters")),
    )
    op.create_table(
        "patients",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rev", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("field_writes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("practice_id", sa.Uuid(), nullable=False),
        sa.Column("last_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("first_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=False),
        sa.Column("phone", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("address", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=True),
        sa.Column("lng", sa.Float(), nullable=True),
        sa.Column(
            "location_source",
            sa.Enum(
                "geocoded",
                "manual",
                "notLocated",
                name="locationsource",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("access_info", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("alerts", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("contacts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("external_ref", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("pause_start_date", sa.Date(), nullable=True),
        sa.Column("pause_end_date", sa.Date(), nullable=True),
        sa.Column("archived_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practices.id"],
            name=op.f("fk_patients_practice_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_patients")),
    )
    op.create_index(
        op.f("ix_patients_practice_id_rev"), "patients", ["practice_id", "rev"], unique=False
    )
    op.create_table(
        "practitioners",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rev", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("field_writes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("practice_id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("profession", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("can_plan", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("auth_subject", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("phone", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("access_end_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practices.id"],
            name=op.f("fk_practitioners_practice_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_practitioners")),
        sa.UniqueConstraint("id", name=op.f("uq_practitioners_id")),
    )
    op.create_index(
        op.f("ix_practitioners_auth_subject"), "practitioners", ["auth_subject"], unique=False
    )
    op.create_index(
        op.f("ix_practitioners_practice_id_rev"),
        "practitioners",
        ["practice_id", "rev"],
        unique=False,
    )
    op.create_table(
        "care_plan_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rev", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("field_writes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("practice_id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("label", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("act_code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("instructions", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("frequency", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "patient_id"],
            ["patients.practice_id", "patients.id"],
            name=op.f("fk_care_plan_items_practice_id_patient_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practices.id"],
            name=op.f("fk_care_plan_items_practice_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_care_plan_items")),
    )
    op.create_index(
        op.f("ix_care_plan_items_practice_id_patient_id"),
        "care_plan_items",
        ["practice_id", "patient_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_care_plan_items_practice_id_rev"),
        "care_plan_items",
        ["practice_id", "rev"],
        unique=False,
    )
    op.create_table(
        "conflicts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rev", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("field_writes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("practice_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("edit", "doubleCare", name="conflicttype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "entity",
            sa.Enum(
                "practice",
                "practitioner",
                "patient",
                "carePlanItem",
                "visit",
                "visitSeries",
                "note",
                "document",
                "medicalPhoto",
                "measurement",
                "conflict",
                name="entityname",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("losing_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("losing_author_id", sa.Uuid(), nullable=True),
        sa.Column("losing_updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("winning_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("winning_author_id", sa.Uuid(), nullable=True),
        sa.Column("winning_updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("separate_visit_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("dismissed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "recipient_id"],
            ["practitioners.practice_id", "practitioners.id"],
            name=op.f("fk_conflicts_practice_id_recipient_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practices.id"],
            name=op.f("fk_conflicts_practice_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_conflicts")),
    )
    op.create_index(
        op.f("ix_conflicts_practice_id_rev"), "conflicts", ["practice_id", "rev"], unique=False
    )
    op.create_table(
        "visit_series",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rev", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("field_writes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("practice_id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("practitioner_id", sa.Uuid(), nullable=False),
        sa.Column("care_items", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("care_plan_item_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("times", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("interval_days", sa.Integer(), nullable=True),
        sa.Column("weekdays", sa.ARRAY(sa.Integer()), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id", "patient_id"],
            ["patients.practice_id", "patients.id"],
            name=op.f("fk_visit_series_practice_id_patient_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "practitioner_id"],
            ["practitioners.practice_id", "practitioners.id"],
            name=op.f("fk_visit_series_practice_id_practitioner_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practices.id"],
            name=op.f("fk_visit_series_practice_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_visit_series")),
    )
    op.create_index(
        op.f("ix_visit_series_practice_id_rev"),
        "visit_series",
        ["practice_id", "rev"],
        unique=False,
    )
    op.create_table(
        "visits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rev", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("field_writes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("practice_id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("practitioner_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("time", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("order", sa.BigInteger(), nullable=False),
        sa.Column("care_items", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("care_plan_item_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "planned",
                "inProgress",
                "done",
                "missed",
                "cancelled",
                name="visitstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "origin",
            sa.Enum("planned", "unplanned", name="visitorigin", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("started_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("completed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "performed_care",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("is_late_entry", sa.Boolean(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("external_ref", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "export_state",
            sa.Enum("pending", "exported", name="exportstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("completion_key", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("overridden_moves", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["practice_id", "patient_id"],
            ["patients.practice_id", "patients.id"],
            name=op.f("fk_visits_practice_id_patient_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "practitioner_id"],
            ["practitioners.practice_id", "practitioners.id"],
            name=op.f("fk_visits_practice_id_practitioner_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "series_id"],
            ["visit_series.practice_id", "visit_series.id"],
            name=op.f("fk_visits_practice_id_series_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practices.id"],
            name=op.f("fk_visits_practice_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_visits")),
    )
    op.create_index(
        "ix_visits_planned",
        "visits",
        ["practice_id", "date"],
        unique=False,
        postgresql_where=sa.text("status = 'planned' AND deleted_at IS NULL"),
    )
    op.create_index(
        op.f("ix_visits_practice_id_date"), "visits", ["practice_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_visits_practice_id_patient_id_date"),
        "visits",
        ["practice_id", "patient_id", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visits_practice_id_rev"), "visits", ["practice_id", "rev"], unique=False
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rev", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("field_writes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("practice_id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "prescription",
                "careAgreement",
                "other",
                name="documenttype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("image_blob_ref", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("pages", sa.Integer(), nullable=False),
        sa.Column("format", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "upload_state",
            sa.Enum(
                "local", "uploaded", "exported", name="uploadstate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "author_id"],
            ["practitioners.practice_id", "practitioners.id"],
            name=op.f("fk_documents_practice_id_author_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "patient_id"],
            ["patients.practice_id", "patients.id"],
            name=op.f("fk_documents_practice_id_patient_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "visit_id"],
            ["visits.practice_id", "visits.id"],
            name=op.f("fk_documents_practice_id_visit_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practices.id"],
            name=op.f("fk_documents_practice_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_documents")),
    )
    op.create_index(
        op.f("ix_documents_practice_id_rev"), "documents", ["practice_id", "rev"], unique=False
    )
    op.create_table(
        "measurements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rev", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("field_writes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("practice_id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "bloodGlucose",
                "insulinDose",
                "bloodPressure",
                "pulse",
                "temperature",
                "oxygenSaturation",
                "weight",
                "pain",
                name="measurementtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("value", sa.Float(), nullable=False),
        sa.Column("secondary_value", sa.Float(), nullable=True),
        sa.Column("unit", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("measured_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "export_state",
            sa.Enum("pending", "exported", name="exportstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "author_id"],
            ["practitioners.practice_id", "practitioners.id"],
            name=op.f("fk_measurements_practice_id_author_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "patient_id"],
            ["patients.practice_id", "patients.id"],
            name=op.f("fk_measurements_practice_id_patient_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "visit_id"],
            ["visits.practice_id", "visits.id"],
            name=op.f("fk_measurements_practice_id_visit_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practices.id"],
            name=op.f("fk_measurements_practice_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_measurements")),
    )
    op.create_index(
        op.f("ix_measurements_practice_id_rev"),
        "measurements",
        ["practice_id", "rev"],
        unique=False,
    )
    op.create_table(
        "medical_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rev", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("field_writes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("practice_id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body_site", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("comment", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("image_blob_ref", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("taken_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "upload_state",
            sa.Enum(
                "local", "uploaded", "exported", name="uploadstate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "author_id"],
            ["practitioners.practice_id", "practitioners.id"],
            name=op.f("fk_medical_photos_practice_id_author_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "patient_id"],
            ["patients.practice_id", "patients.id"],
            name=op.f("fk_medical_photos_practice_id_patient_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "visit_id"],
            ["visits.practice_id", "visits.id"],
            name=op.f("fk_medical_photos_practice_id_visit_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practices.id"],
            name=op.f("fk_medical_photos_practice_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_medical_photos")),
    )
    op.create_index(
        op.f("ix_medical_photos_practice_id_rev"),
        "medical_photos",
        ["practice_id", "rev"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_medical_photos_practice_id_rev"), table_name="medical_photos")
    op.drop_table("medical_photos")
    op.drop_index(op.f("ix_measurements_practice_id_rev"), table_name="measurements")
    op.drop_table("measurements")
    op.drop_index(op.f("ix_documents_practice_id_rev"), table_name="documents")
    op.drop_table("documents")
    op.drop_index(op.f("ix_visits_practice_id_rev"), table_name="visits")
    op.drop_index(op.f("ix_visits_practice_id_patient_id_date"), table_name="visits")
    op.drop_index(op.f("ix_visits_practice_id_date"), table_name="visits")
    op.drop_index(
        "ix_visits_planned",
        table_name="visits",
        postgresql_where=sa.text("status = 'planned' AND deleted_at IS NULL"),
    )
    op.drop_table("visits")
    op.drop_index(op.f("ix_visit_series_practice_id_rev"), table_name="visit_series")
    op.drop_table("visit_series")
    op.drop_index(op.f("ix_conflicts_practice_id_rev"), table_name="conflicts")
    op.drop_table("conflicts")
    op.drop_index(op.f("ix_care_plan_items_practice_id_rev"), table_name="care_plan_items")
    op.drop_index(op.f("ix_care_plan_items_practice_id_patient_id"), table_name="care_plan_items")
    op.drop_table("care_plan_items")
    op.drop_index(op.f("ix_practitioners_practice_id_rev"), table_name="practitioners")
    op.drop_index(op.f("ix_practitioners_auth_subject"), table_name="practitioners")
    op.drop_table("practitioners")
    op.drop_index(op.f("ix_patients_practice_id_rev"), table_name="patients")
    op.drop_table("patients")
    op.drop_table("revision_counters")
    op.drop_table("practices")
    op.drop_table("change_outcomes")
    op.drop_index(op.f("ix_change_log_practice_id_entity_id_rev"), table_name="change_log")
    op.drop_table("change_log")
