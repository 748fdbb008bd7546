"""The export task runs against an HTTPS server, on a local port."""

import json
import threading
from http.server import BaseHTTPRequestHandler, HTTPServer

import pytest

from tests import factories
from tests.fixtures.connector import get_resource
from tournelle.connector.access import set_endpoint
from tournelle.connector.state import load_state
from tournelle.connector.tasks import export_practice


class SoftwareHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        bundle = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.deliveries.append((self.headers["Authorization"], get_resource(bundle)["id"]))
        self.send_response(200)
        self.send_header("Content-Length", "0")
        self.end_headers()


@pytest.fixture
def endpoint(session, software, practice, server_tls_context, monkeypatch):
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    with HTTPServer(("127.0.0.1", 0), SoftwareHandler) as server:
        server.socket = server_tls_context.wrap_socket(server.socket, server_side=True)
        server.deliveries = []
        url = f"https://127.0.0.1:{server.server_port}/fhir"
        set_endpoint(session, practice_id=practice.id, url=url, token="secret")
        thread = threading.Thread(target=server.serve_forever)
        thread.start()
        yield server
        server.shutdown()
        thread.join()


def test_an_item_is_posted_with_the_token_and_confirmed(
    session, practice, note, endpoint, trust_certificate
):
    export_practice(str(practice.id))

    assert endpoint.deliveries == [("Bearer secret", str(note.id))]
    assert factories.reload_row(session, note).export_state == "exported"


def test_an_endpoint_with_an_untrusted_certificate_receives_nothing(
    session, practice, note, endpoint
):
    export_practice(str(practice.id))

    assert endpoint.deliveries == []
    assert load_state(session, practice_id=practice.id).failed_count == 1
