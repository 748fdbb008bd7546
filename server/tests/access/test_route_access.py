"""Calls every route of the OpenAPI document as each kind of outsider to one practice."""

from datetime import timedelta

import pytest

from tests import factories
from tests.access.route_cases import CASES, Level
from tests.access.target import MARKER, read_snapshot
from tests.accounts.requests import join_practice
from tests.fixtures.accounts import create_account
from tournelle.connector.access import generate_key, set_key
from tournelle.sync import events

MISSING_CASE_MESSAGE = """These routes have no access check. Add a line for each to CASES in
tests/access/route_cases.py, with its level and a request that the practice's own nurse can send:
    "POST /things/{thing_id}": Case(Level.MEMBER, send_json(name="A")),
A new path parameter also needs a value in get_path_values (tests/access/target.py)."""

MEMBERSHIP_TABLE_NAMES = ("practitioners", "change_log", "revision_counters")

# The levels that let each caller past the access check. She still reaches nothing of the target.
ADMITTING_LEVELS = {
    "anonymous user": set(),
    "revoked device": set(),
    "non-member": {Level.ACCOUNT},
    "holder of a leaked join code": {Level.ACCOUNT},
    "inactive member": {Level.ACCOUNT},
    "expired locum": {Level.ACCOUNT},
    "locum in her grace period": {Level.ACCOUNT, Level.PUSHING_MEMBER},
    "member of another practice": set(Level) - {Level.SOFTWARE},
    "software of another practice": {Level.SOFTWARE},
}


@pytest.fixture(autouse=True)
def end_streams_after_one_event(monkeypatch):
    stream_events = events.stream_events

    async def stream_first_event(*arguments, **options):
        stream = stream_events(*arguments, **options)
        yield await anext(stream)
        await stream.aclose()

    monkeypatch.setattr(events, "stream_events", stream_first_event)


@pytest.fixture
def outsider_tokens(session, sign_in_as, target):
    """The bearer token of each outsider. Every practitioner among them has the planning right."""

    def sign_in_member(practice=target.practice, **values):
        return sign_in_as(factories.create_practitioner(session, practice, can_plan=True, **values))

    today = factories.get_today()
    other_practice = factories.create_practice(session)
    other_key = generate_key()
    set_key(session, practice_id=other_practice.id, key=other_key)
    clients = {
        "revoked device": sign_in_member(),
        "non-member": sign_in_as(create_account(session)),
        "holder of a leaked join code": sign_in_as(create_account(session)),
        "inactive member": sign_in_member(active=False),
        "expired locum": sign_in_member(access_end_date=today - timedelta(days=8)),
        "locum in her grace period": sign_in_member(access_end_date=today - timedelta(days=1)),
        "member of another practice": sign_in_member(other_practice),
    }
    target.client.post(f"/devices/{clients['revoked device'].device_id}/revoke").raise_for_status()
    join_practice(clients["holder of a leaked join code"], target.practice.join_code)
    tokens = {name: client.tokens.access_token for name, client in clients.items()}
    return tokens | {"anonymous user": None, "software of another practice": other_key}


def send_request(client, route, target, token):
    method, path = route.split()
    return client.request(
        method,
        path.format_map(target.get_path_values()),
        headers={"Authorization": f"Bearer {token}"} if token else {},
        **CASES[route].build_arguments(target),
    )


def list_leaked_secrets(route, response, target):
    sent_text = f"{response.request.url} {CASES[route].build_arguments(target)}"
    text = CASES[route].decode_response(response) if response.is_success else response.text
    return [
        secret for secret in target.list_secrets() if secret in text and secret not in sent_text
    ]


def test_every_route_has_a_case(app):
    paths = app.openapi()["paths"]
    routes = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    assert routes - CASES.keys() == set(), MISSING_CASE_MESSAGE
    assert CASES.keys() - routes == set(), "These cases name a route that does not exist."


@pytest.mark.parametrize("route", CASES)
def test_no_outsider_reads_or_changes_anything(client, engine, target, outsider_tokens, route):
    case = CASES[route]
    ignored_table_names = MEMBERSHIP_TABLE_NAMES if case.changes_membership else ()
    snapshot = read_snapshot(engine, target, ignored_table_names=ignored_table_names)
    outsider_contents = []

    for name, levels in ADMITTING_LEVELS.items():
        if name == "locum in her grace period" and case.level is Level.PUSHING_MEMBER:
            continue
        response = send_request(client, route, target, outsider_tokens[name])
        if case.level not in {*levels, Level.PUBLIC}:
            assert response.status_code in (401, 403), name
        assert not response.is_server_error, name
        assert list_leaked_secrets(route, response, target) == [], name
        outsider_contents.append(response.content)

    assert read_snapshot(engine, target, ignored_table_names=ignored_table_names) == snapshot

    # The same request must work from inside, or the refusals above would prove nothing.
    is_software = case.level is Level.SOFTWARE
    token = target.software.key if is_software else target.client.tokens.access_token
    response = send_request(client, route, target, token)
    assert response.status_code == case.insider_status or response.is_success, response.text
    if route.startswith("GET") and case.level is not Level.PUBLIC:
        assert response.content not in outsider_contents


@pytest.mark.parametrize(
    "route", [route for route, case in CASES.items() if case.level is Level.COORDINATOR]
)
def test_coordinator_route_needs_the_planning_right(client, target, nurse_client, route):
    response = send_request(client, route, target, nurse_client.tokens.access_token)

    assert (response.status_code, response.json()["errorCode"]) == (403, "planning_right_required")


@pytest.mark.parametrize(
    "route", [route for route, case in CASES.items() if case.level is Level.PUSHING_MEMBER]
)
def test_locum_in_her_grace_period_reads_nothing_by_pushing(client, target, outsider_tokens, route):
    response = send_request(client, route, target, outsider_tokens["locum in her grace period"])

    assert MARKER not in response.text
