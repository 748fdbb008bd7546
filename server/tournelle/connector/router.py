"""The connector's routes for the app."""

import base64
import datetime as dt
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from tournelle.accounts.access import check_planning_right
from tournelle.accounts.dependencies import CurrentCoordinator, CurrentMember
from tournelle.connector.access import generate_key, set_key
from tournelle.connector.billing import build_workbook, list_act_rows
from tournelle.connector.imports.http import (
    IMPORT_ROUTE_OPTIONS,
    FileContent,
    IsDryRun,
    build_import_response,
)
from tournelle.connector.imports.report import ImportReport
from tournelle.connector.state import ConnectorState, load_state
from tournelle.database import DatabaseSession
from tournelle.errors import ErrorCode, InvalidInputError
from tournelle.languages import DEFAULT_LANGUAGE, Language
from tournelle.schemas import ApiModel, CivilDate

MAX_BILLING_PERIOD = dt.timedelta(days=366)

router = APIRouter(prefix="/connector", tags=["connector"])


class PracticeKey(ApiModel):
    key: str


class BillingQuery(ApiModel):
    start_date: CivilDate
    end_date: CivilDate
    # None selects the whole team.
    practitioner_id: UUID | None = None
    language: Language = DEFAULT_LANGUAGE


class BillingSpreadsheet(ApiModel):
    act_count: int
    xlsx_base64: str


@router.get("")
def get_connector_state(member: CurrentCoordinator, session: DatabaseSession) -> ConnectorState:
    return load_state(session, practice_id=member.practice.id)


@router.post("/key")
def create_practice_key(member: CurrentCoordinator, session: DatabaseSession) -> PracticeKey:
    """Replace the practice key. Only its hash is stored, so it is shown this once."""
    key = generate_key()
    set_key(session, practice_id=member.practice.id, key=key)
    return PracticeKey(key=key)


@router.delete("/key", status_code=204)
def revoke_practice_key(member: CurrentCoordinator, session: DatabaseSession) -> None:
    set_key(session, practice_id=member.practice.id, key=None)


@router.post("/imports", **IMPORT_ROUTE_OPTIONS)
def import_practice_file(
    member: CurrentCoordinator,
    content: FileContent,
    session: DatabaseSession,
    is_dry_run: IsDryRun = False,
) -> ImportReport | Response:
    return build_import_response(
        session, practice_id=member.practice.id, content=content, is_dry_run=is_dry_run
    )


@router.get("/billing")
def get_billing_spreadsheet(
    member: CurrentMember, query: Annotated[BillingQuery, Query()], session: DatabaseSession
) -> BillingSpreadsheet:
    """List the acts performed. Anyone's but the caller's own need the planning right."""
    if query.practitioner_id != member.practitioner.id:
        check_planning_right(member.practitioner)
    if not dt.timedelta() <= query.end_date - query.start_date < MAX_BILLING_PERIOD:
        message = f"startDate to endDate must span 1 to {MAX_BILLING_PERIOD.days} days"
        raise InvalidInputError(ErrorCode.INVALID_INPUT, message)
    rows = list_act_rows(
        session,
        practice=member.practice,
        practitioner_id=query.practitioner_id,
        start_date=query.start_date,
        end_date=query.end_date,
    )
    content = build_workbook(rows, language=query.language)
    return BillingSpreadsheet(act_count=len(rows), xlsx_base64=base64.b64encode(content).decode())
