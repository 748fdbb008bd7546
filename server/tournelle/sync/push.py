"""Applies a device's queued changes: read in bulk, merge in memory, write in bulk."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from orjson import Fragment
from pydantic import ValidationError
from sqlmodel import Session

from tournelle.accounts.access import Member
from tournelle.clock import get_civil_date
from tournelle.errors import (
    ErrorCode,
    ForbiddenError,
    InvalidInputError,
    MissingReferenceError,
    TournelleError,
    describe_validation_issues,
)
from tournelle.schemas import JsonObject
from tournelle.sync.authorship import MAX_CLOCK_LEAD, Author
from tournelle.sync.base import EntityName, SyncedRow
from tournelle.sync.edit import Edit, PushContext
from tournelle.sync.entities import ENTITIES_BY_NAME, MODELS_BY_TABLE_NAME
from tournelle.sync.models import Conflict, Operation
from tournelle.sync.outcomes import Outcome, claim_change_ids, store_failures
from tournelle.sync.policy import Policy
from tournelle.sync.records import select_records_by_id
from tournelle.sync.revisions import check_cursor
from tournelle.sync.schemas import MalformedChange, SyncChange
from tournelle.sync.writer import RowKey, Writer

PushedChange = SyncChange | MalformedChange


def push_changes(
    session: Session,
    *,
    member: Member,
    changes: Sequence[PushedChange],
    since: int | None,
    checkpoint: UUID | None,
) -> JsonObject:
    """Apply `changes` in order and return a `PushResponse` body. The caller commits."""
    writer = Writer(session, practice_id=member.practice.id)
    if checkpoint not in (None, writer.checkpoint):
        check_cursor(session, practice_id=writer.practice_id, checkpoint=checkpoint)

    # Read under the lock: a concurrent copy of this batch has then committed its outcomes.
    outcomes = claim_change_ids(writer, {change.id for change in changes})
    new_changes = {change.id: change for change in changes if change.id not in outcomes}
    new_outcomes = apply_changes(writer, member, new_changes.values())
    store_failures(writer, new_outcomes)
    outcomes |= new_outcomes
    writer.flush()

    records = load_records(session, member, changes)
    has_every_write = not member.is_push_only and writer.written_keys <= records.keys()
    writer.close(delta=build_delta(writer, records) if has_every_write else None)
    return {
        "results": [build_result(change, outcomes[change.id], records) for change in changes],
        "rev": str(writer.rev) if has_every_write and since == writer.base_rev else None,
        "checkpoint": writer.checkpoint,
        "serverTime": writer.received_at,
    }


def apply_changes(
    writer: Writer, member: Member, changes: Iterable[PushedChange]
) -> dict[UUID, Outcome]:
    outcomes: dict[UUID, Outcome] = {}
    edits: dict[UUID, Edit] = {}
    for change in changes:
        try:
            edits[change.id] = parse_change(member, change, received_at=writer.received_at)
        except TournelleError as error:
            outcomes[change.id] = Outcome(error.status_code, error.code, error.message)

    context = PushContext(
        writer=writer,
        practice=member.practice,
        practitioner=member.practitioner,
        edits=list(edits.values()),
    )
    load_rows(writer, context.edits)
    for change_id, edit in edits.items():
        try:
            apply_edit(context, edit)
            outcomes[change_id] = Outcome()
        except TournelleError as error:
            outcomes[change_id] = Outcome(error.status_code, error.code, error.message)
    return outcomes


def get_policy(entity_name: EntityName) -> Policy[Any]:
    policy = ENTITIES_BY_NAME[entity_name].policy
    if policy is None:
        message = f"A device cannot change a {entity_name} through sync"
        raise ForbiddenError(ErrorCode.OPERATION_NOT_ALLOWED, message)
    return policy


def parse_change(member: Member, change: PushedChange, *, received_at: datetime) -> Edit:
    if isinstance(change, MalformedChange):
        raise InvalidInputError(ErrorCode.INVALID_INPUT, change.describe_issues())
    policy = get_policy(change.entity)
    policy.check_operation(change.op)
    try:
        fields = policy.fields_schema.model_validate(change.changed_fields)
    except ValidationError as error:
        message = describe_validation_issues(error.errors())
        raise InvalidInputError(ErrorCode.INVALID_INPUT, message) from None

    author = Author(
        practitioner_id=member.practitioner.id,
        device_id=member.device_id,
        updated_at=min(change.updated_at, received_at),
        is_clock_ahead=change.updated_at > received_at + MAX_CLOCK_LEAD,
    )
    check_access_end(member, author.updated_at)
    return Edit(
        entity=change.entity,
        entity_id=change.entity_id,
        op=change.op,
        base_rev=change.rev or 0,
        values=fields.get_values(),
        author=author,
    )


def check_access_end(member: Member, updated_at: datetime) -> None:
    end_date = member.practitioner.access_end_date
    if end_date and get_civil_date(updated_at, member.practice.time_zone) > end_date:
        raise ForbiddenError(ErrorCode.ACCESS_ENDED, f"updatedAt is after accessEndDate {end_date}")


def apply_edit(context: PushContext, edit: Edit) -> None:
    policy = get_policy(edit.entity)
    row = context.writer.get_row(policy.model, edit.entity_id)
    if edit.op == Operation.CREATE:
        if row is None:
            check_references(context.writer, edit)
            policy.create_row(context, edit)
    elif row is None:
        message = f"The practice has no {edit.entity} {edit.entity_id}"
        raise MissingReferenceError(ErrorCode.MISSING_REFERENCE, message)
    elif edit.op == Operation.UPDATE:
        check_references(context.writer, edit)
        policy.update_row(context, edit, row)
    elif row.deleted_at is None:
        policy.delete_row(context, edit, row)


def check_references(writer: Writer, edit: Edit) -> None:
    for table_name, row_id in get_policy(edit.entity).list_references(edit.values):
        model = MODELS_BY_TABLE_NAME[table_name]
        if writer.get_row(model, row_id) is None:
            message = f"The practice has no {model.entity_name} {row_id}"
            raise MissingReferenceError(ErrorCode.MISSING_REFERENCE, message)


def load_rows(writer: Writer, edits: Iterable[Edit]) -> None:
    """Read the rows that the edits change or refer to, in one query for each table."""
    ids_by_model: dict[type[SyncedRow], set[UUID]] = defaultdict(set)
    for edit in edits:
        policy = get_policy(edit.entity)
        ids_by_model[policy.model].add(edit.entity_id)
        for table_name, row_id in policy.list_references(edit.values):
            ids_by_model[MODELS_BY_TABLE_NAME[table_name]].add(row_id)
    for model, row_ids in ids_by_model.items():
        writer.load_rows(model, row_ids)


def load_records(
    session: Session, member: Member, changes: Sequence[PushedChange]
) -> dict[RowKey, Fragment]:
    """Return the records that the changes concern, except those that the member could not pull."""
    if member.is_push_only:
        return {}
    ids_by_entity_name: dict[EntityName, list[UUID]] = defaultdict(list)
    for change in changes:
        if isinstance(change, SyncChange) and ENTITIES_BY_NAME[change.entity].policy:
            ids_by_entity_name[change.entity].append(change.entity_id)
    return {
        (ENTITIES_BY_NAME[entity_name].model, row_id): record
        for entity_name, row_ids in ids_by_entity_name.items()
        for row_id, record in select_records_by_id(session, member, entity_name, row_ids).items()
    }


def build_delta(writer: Writer, records: Mapping[RowKey, Fragment]) -> JsonObject | None:
    """Return the `Delta` of the writer's rows, unless one of them is not for every member."""
    if any(model is Conflict for model, _row_id in writer.written_keys):
        return None
    return {
        "baseRev": str(writer.base_rev),
        "baseCheckpoint": writer.base_checkpoint,
        "checkpoint": writer.checkpoint,
        "items": [
            {"entity": model.entity_name, "record": records[model, row_id]}
            for model, row_id in writer.written_keys
        ],
    }


def build_result(
    change: PushedChange, outcome: Outcome, records: Mapping[RowKey, Fragment]
) -> JsonObject:
    record = None
    if isinstance(change, SyncChange):
        record = records.get((ENTITIES_BY_NAME[change.entity].model, change.entity_id))
    return {
        "changeId": change.id,
        "statusCode": outcome.status_code,
        "errorCode": outcome.error_code,
        "message": outcome.message,
        "record": record,
    }
