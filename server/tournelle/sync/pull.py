"""Reads one page of the rows that changed after a revision."""

from datetime import timedelta
from functools import cache
from uuid import UUID

from orjson import Fragment
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Executable,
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
from tournelle.practices.records import PracticeRecord
from tournelle.schemas import JsonObject
from tournelle.sync.base import EntityName
from tournelle.sync.bulk import get_table
from tournelle.sync.entities import ENTITIES, ENTITIES_BY_NAME, Entity
from tournelle.sync.records import (
    build_member_parameters,
    build_record_json,
    build_visibility_conditions,
)
from tournelle.sync.revisions import check_cursor
from tournelle.visits.models import Visit

VISIT_WINDOW = timedelta(days=60)


def build_conditions(entity: Entity) -> list[ColumnElement[bool]]:
    """Match the entity's rows that changed after `since` and that the member receives."""
    columns = get_table(entity.model).columns
    conditions = [*build_visibility_conditions(entity), columns.rev > bindparam("since")]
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
    """Select the entity's records as one comma-separated text, and its deleted ids."""
    columns = get_table(entity.model).columns
    # A patient's records repeat many values, so they compress better when they are adjacent.
    sort_column = columns.get("patient_id", columns.rev)
    rows = (
        select(columns.id, columns.deleted_at, build_record_json(entity).label("json"))
        .where(*build_conditions(entity), columns.rev <= bindparam("last_rev"))
        .order_by(sort_column, columns.rev)
        .subquery()
    )
    return select(
        func.string_agg(rows.c.json, literal_column("','")).filter(rows.c.deleted_at.is_(None)),
        func.array_agg(rows.c.id).filter(rows.c.deleted_at.is_not(None)),
    )


def pull_records(
    session: Session, *, member: Member, since: int, limit: int, checkpoint: UUID | None
) -> JsonObject:
    """Return a `PullResponse` body. `session` has read `member` in a REPEATABLE READ snapshot."""
    connection = session.connection()
    latest_rev, latest_checkpoint = check_cursor(
        session, practice_id=member.practice.id, since=since, checkpoint=checkpoint
    )

    now = get_current_time()
    parameters = build_member_parameters(member) | {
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
    entity_names = {summary.entity for summary in summaries}
    for entity_name in entity_names - {EntityName.PRACTICE}:
        add_records(session, page, ENTITIES_BY_NAME[entity_name], parameters, last_rev)
    # A change of the member's planning right changes her record of the practice.
    if entity_names & {EntityName.PRACTICE, EntityName.PRACTITIONER}:
        page["practices"] = [build_practice_record(member)]
    return page


def add_records(
    session: Session, page: JsonObject, entity: Entity, parameters: JsonObject, last_rev: int
) -> None:
    statement = build_records_statement(entity)
    result = session.connection().execute(statement, parameters | {"last_rev": last_rev})
    records, deleted_ids = result.one()
    page[entity.collection_name] = Fragment(f"[{records or ''}]")
    page["deletions"] += [
        {"entity": entity.model.entity_name, "entityId": row_id} for row_id in deleted_ids or ()
    ]


def build_practice_record(member: Member) -> JsonObject:
    record = PracticeRecord.model_validate(member.practice)
    if not member.practitioner.can_plan:
        record.join_code = None
    return record.model_dump(mode="json")
