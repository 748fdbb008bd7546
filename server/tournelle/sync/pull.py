"""Reads one page of the rows that changed after a revision."""

from datetime import timedelta
from functools import cache

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Executable,
    String,
    bindparam,
    cast,
    func,
    literal_column,
    or_,
    select,
    union_all,
)
from sqlmodel import Session

from tournelle.accounts.access import Member
from tournelle.clock import get_civil_date, get_current_time
from tournelle.practices.models import Practice
from tournelle.schemas import JsonObject
from tournelle.sync.bulk import get_table
from tournelle.sync.entities import ENTITIES, ENTITIES_BY_NAME, Entity
from tournelle.sync.models import Conflict
from tournelle.sync.revisions import get_latest_revision
from tournelle.sync.writer import get_practice_column
from tournelle.visits.models import Visit

VISIT_WINDOW = timedelta(days=60)


def build_conditions(entity: Entity) -> list[ColumnElement[bool]]:
    """Match the entity's rows that changed after `since` and that the member receives."""
    columns = get_table(entity.model).columns
    conditions = [
        get_practice_column(entity.model) == bindparam("practice_id"),
        columns.rev > bindparam("since"),
    ]
    if entity.model is Conflict:
        conditions.append(columns.recipient_id == bindparam("practitioner_id"))
    if entity.model is Visit:
        # A visit that was moved out of the window is sent too, since a device may still hold it.
        moved_at = cast(columns.field_writes["schedule"]["updated_at"].astext, DateTime(True))
        first_date = bindparam("first_date", type_=columns.date.type)
        conditions.append(or_(columns.date >= first_date, moved_at >= first_date))
    return conditions


@cache
def build_page_statement() -> Executable:
    """Select the row count and the last revision of each entity in the next `limit` rows."""
    limit = bindparam("limit", type_=get_table(Visit).columns.rev.type)
    candidates = union_all(
        *(
            select(
                literal_column(f"'{entity.model.entity_name}'").label("entity"),
                get_table(entity.model).columns.rev,
            )
            .where(*build_conditions(entity))
            .order_by("rev")
            .limit(limit)
            for entity in ENTITIES
        )
    )
    page = candidates.order_by("rev").limit(limit).subquery()
    return select(
        page.c.entity, func.count().label("row_count"), func.max(page.c.rev).label("last_rev")
    ).group_by(page.c.entity)


@cache
def build_records_statement(entity: Entity) -> Executable:
    """Select the record's columns in order, followed by `deleted_at`."""
    columns = get_table(entity.model).columns
    record_columns = [
        cast(columns.rev, String) if name == "rev" else columns[name]
        for name in entity.columns_by_field.values()
    ]
    return select(*record_columns, columns.deleted_at).where(
        *build_conditions(entity), columns.rev <= bindparam("last_rev")
    )


def pull_records(session: Session, *, member: Member, since: int, limit: int) -> JsonObject:
    """Return a `PullResponse` body. `session` must have no transaction in progress."""
    practice_id = member.practice.id
    connection = session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    latest_rev, latest_checkpoint = get_latest_revision(session, practice_id=practice_id)

    now = get_current_time()
    parameters = {
        "practice_id": practice_id,
        "practitioner_id": member.practitioner.id,
        "first_date": get_civil_date(now, member.practice.time_zone) - VISIT_WINDOW,
        "since": since,
        "limit": limit,
    }
    summaries = (
        connection.execute(build_page_statement(), parameters).all() if since < latest_rev else []
    )
    is_page_full = sum(summary.row_count for summary in summaries) == limit
    last_rev = max(summary.last_rev for summary in summaries) if is_page_full else latest_rev

    page: JsonObject = {
        "rev": str(last_rev),
        "hasMore": last_rev < latest_rev,
        "checkpoint": latest_checkpoint,
        "serverTime": now,
        **{entity.collection_name: [] for entity in ENTITIES},
        "deletions": [],
    }
    for summary in summaries:
        add_records(session, page, ENTITIES_BY_NAME[summary.entity], parameters, last_rev)
    restrict_join_code(session, page, member, parameters, latest_rev)
    return page


def add_records(
    session: Session, page: JsonObject, entity: Entity, parameters: JsonObject, last_rev: int
) -> None:
    statement = build_records_statement(entity)
    field_names = list(entity.columns_by_field)
    for row in session.connection().execute(statement, parameters | {"last_rev": last_rev}).all():
        if row[-1] is None:
            page[entity.collection_name].append(dict(zip(field_names, row, strict=False)))
        else:
            page["deletions"].append({"entity": entity.model.entity_name, "entityId": row.id})


def restrict_join_code(
    session: Session, page: JsonObject, member: Member, parameters: JsonObject, latest_rev: int
) -> None:
    """Give `joinCode` to coordinators only, and resend it when the member's rights may differ."""
    can_plan = member.practitioner.can_plan
    for record in page["practitioners"]:
        if record["id"] == member.practitioner.id:
            can_plan = record["canPlan"]
            if not page["practices"]:
                entity = ENTITIES_BY_NAME[Practice.entity_name]
                add_records(session, page, entity, parameters | {"since": 0}, latest_rev)
    if not can_plan:
        for record in page["practices"]:
            record["joinCode"] = None
