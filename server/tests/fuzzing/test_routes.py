"""Sends valid and invalid requests, generated from the OpenAPI file, to every route."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import given
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tests.fuzzing.generation import FUZZ_SETTINGS, insert_known_ids
from tests.live_server import serve_app

# A generated Authorization header would replace the valid one.
CONFIG = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json", config=CONFIG)
# The event stream never ends, and has no input.
OPERATIONS = [result.ok() for result in SCHEMA.exclude(path="/events").get_all_operations()]


@pytest.fixture(scope="module")
def api_url(migrated_engine):
    """A real server, since the HTTP parser decides which bytes can reach a route."""
    with serve_app() as url:
        yield url


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_route_never_answers_5xx(operation, api_url, target, known_ids):
    is_software_route = operation.path.startswith("/software/")
    token = target.software.key if is_software_route else target.client.tokens.access_token

    @FUZZ_SETTINGS
    @given(st.one_of(operation.as_strategy(mode) for mode in GenerationMode))
    def send_request(case):
        case.path_parameters = insert_known_ids(case.path_parameters, known_ids)
        case.query = insert_known_ids(case.query, known_ids)
        case.body = insert_known_ids(case.body, known_ids)

        response = case.call(api_url, headers={"Authorization": f"Bearer {token}"})

        assert response.status_code < 500, case.as_curl_command()
        # A refused token would hide the route.
        assert response.status_code != 401 or operation.path.startswith("/auth/")

    send_request()
