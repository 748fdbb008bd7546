"""One case for each route of the OpenAPI document: who may call it, and a valid request."""

import base64
import io
from collections.abc import Callable
from dataclasses import dataclass
from enum import Enum, auto

from openpyxl import load_workbook

from tests import factories
from tests.access.target import TargetPractice
from tests.changes import build_note_create, build_update
from tests.connector.samples import PATIENTS_CSV
from tests.fixtures.accounts import PASSWORD
from tests.media.uploads import JPEG


class Level(Enum):
    PUBLIC = auto()
    ACCOUNT = auto()
    MEMBER = auto()
    # A member, or a locum in her grace period.
    PUSHING_MEMBER = auto()
    COORDINATOR = auto()
    # The practice software, with the practice key.
    SOFTWARE = auto()


@dataclass(frozen=True)
class Case:
    level: Level
    # Returns httpx's keyword arguments. Path parameters come from `TargetPractice.get_path_values`.
    build_arguments: Callable[[TargetPractice], dict] = lambda target: {}
    # Returns the response's content as text, for a format that would hide a leak.
    decode_response: Callable = lambda response: response.text
    # The route is meant to change the caller's own practitioner row.
    changes_membership: bool = False
    # What the target's own nurse or software gets, where it is not a success.
    insider_status: int | None = None


def send_json(**body):
    return lambda target: {"json": body}


def send_credentials(target):
    email = target.client.account.email
    body = {"email": email, "password": "a wrong password", "code": "123456", "displayName": "A"}
    return {"json": body}


def send_changes(target):
    changes = [
        build_update(target.patient, accessInfo="Code 1234"),
        build_note_create(target.patient),
    ]
    return {"json": {"changes": changes}}


def send_page(target):
    return {
        "data": {"entityId": str(target.document.id), "pageNumber": 1},
        "files": {"file": ("page.jpg", JPEG, "image/jpeg")},
    }


def send_invitation(target):
    return {"json": {"email": "nora@example.com", "displayName": "Nora"}}


def send_successor(target):
    return {"json": {"successorId": str(target.client.account.practitioner_id)}}


def send_period(target):
    today = factories.get_today()
    return {"params": {"startDate": today, "endDate": today}}


def decode_spreadsheet(response):
    content = base64.b64decode(response.json()["xlsxBase64"])
    return str([list(sheet.values) for sheet in load_workbook(io.BytesIO(content))])


CASES = {
    "GET /health": Case(Level.PUBLIC),
    # Accounts
    "POST /auth/sign-in": Case(Level.PUBLIC, send_credentials, insider_status=401),
    "POST /auth/refresh": Case(Level.PUBLIC, send_json(refreshToken="x"), insider_status=401),
    "POST /auth/sign-out": Case(Level.PUBLIC, send_json(refreshToken="x"), insider_status=401),
    "POST /auth/sign-up": Case(Level.PUBLIC, send_credentials),
    "POST /auth/verify-email": Case(Level.PUBLIC, send_credentials, insider_status=422),
    "POST /auth/forgot-password": Case(Level.PUBLIC, send_credentials),
    "POST /auth/reset-password": Case(Level.PUBLIC, send_credentials, insider_status=422),
    "GET /auth/me": Case(Level.ACCOUNT),
    "POST /auth/change-password": Case(
        Level.ACCOUNT, send_json(currentPassword=PASSWORD, newPassword=PASSWORD)
    ),
    "POST /auth/delete-account": Case(
        Level.ACCOUNT, send_json(password=PASSWORD), changes_membership=True
    ),
    "GET /devices": Case(Level.ACCOUNT),
    "POST /devices/{device_id}/revoke": Case(Level.ACCOUNT),
    # Practices
    "POST /practices": Case(
        Level.ACCOUNT, send_json(name="Cabinet"), changes_membership=True, insider_status=409
    ),
    "POST /practices/join": Case(
        Level.ACCOUNT,
        lambda target: {"json": {"joinCode": target.practice.join_code}},
        changes_membership=True,
    ),
    "PATCH /practices/profile": Case(Level.MEMBER, send_json(displayName="Nora")),
    "PATCH /practices/current": Case(Level.COORDINATOR, send_json(name="Cabinet")),
    "POST /practices/join-code": Case(Level.COORDINATOR),
    "POST /practices/invitations": Case(Level.COORDINATOR, send_invitation),
    "GET /practices/members": Case(Level.COORDINATOR),
    "PATCH /practices/members/{practitioner_id}": Case(Level.COORDINATOR, send_json(canPlan=False)),
    "GET /practices/members/{practitioner_id}/devices": Case(Level.COORDINATOR),
    "POST /practices/members/{practitioner_id}/activate": Case(Level.COORDINATOR),
    "POST /practices/members/{practitioner_id}/deactivate": Case(Level.COORDINATOR, send_json()),
    "POST /practices/members/{practitioner_id}/hand-over": Case(Level.COORDINATOR, send_successor),
    # Sync and visits
    "GET /sync": Case(Level.MEMBER, lambda target: {"params": {"since": 0}}),
    "POST /sync/changes": Case(Level.PUSHING_MEMBER, send_changes),
    "GET /sync/progress": Case(Level.MEMBER),
    "GET /events": Case(Level.MEMBER),
    "GET /visits": Case(Level.MEMBER, lambda target: {"params": {"patientId": target.patient.id}}),
    "GET /visits/{visit_id}/history": Case(Level.MEMBER),
    # Media
    "POST /media": Case(Level.PUSHING_MEMBER, send_page),
    "DELETE /media/{entityId}": Case(Level.MEMBER),
    "GET /media/{entityId}/pages/{pageNumber}": Case(Level.MEMBER),
    "GET /media/{entityId}/pages/{pageNumber}/thumbnail": Case(Level.MEMBER),
    "GET /media/{entityId}/pages/{pageNumber}/scor": Case(Level.MEMBER),
    "GET /media/{entityId}/scor/{partNumber}": Case(Level.MEMBER),
    # Geocoding
    "POST /geocode": Case(Level.MEMBER, send_json(address="12 rue Oberkampf"), insider_status=404),
    # Connector
    "GET /connector": Case(Level.COORDINATOR),
    "POST /connector/key": Case(Level.COORDINATOR),
    "DELETE /connector/key": Case(Level.COORDINATOR),
    "POST /connector/imports": Case(Level.COORDINATOR, lambda target: {"content": PATIENTS_CSV}),
    "GET /connector/billing": Case(Level.COORDINATOR, send_period, decode_spreadsheet),
    "POST /software/imports": Case(Level.SOFTWARE, lambda target: {"content": PATIENTS_CSV}),
    "GET /software/exports": Case(Level.SOFTWARE),
    "GET /software/exports/{export_id}": Case(Level.SOFTWARE),
    "POST /software/exports/{export_id}/confirmation": Case(Level.SOFTWARE),
    "POST /software/exports/{export_id}/failure": Case(Level.SOFTWARE),
}
