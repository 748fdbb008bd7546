"""A real API process gets SIGKILL during an upload; the test application gets the retry."""

import signal
import socket
import subprocess
import sys
from contextlib import contextmanager

import httpx
import pytest

from tests import factories
from tests.media.uploads import JPEG, upload_page
from tournelle.media.service import locate_files

SERVER_SCRIPT = """
import os, signal, socket, sys
from unittest.mock import patch
import uvicorn
from tournelle.main import create_app

app = create_app()
patch(sys.argv[1], lambda *args, **kwargs: os.kill(os.getpid(), signal.SIGKILL)).start()
server = uvicorn.Server(uvicorn.Config(app, log_level="warning"))
server.run([socket.socket(fileno=int(sys.argv[2]))])
"""
FATAL_FUNCTIONS = {
    "while receiving the body": "starlette.datastructures.UploadFile.write",
    "before the file is flushed": "tournelle.media.storage._flush_to_disk",
    "before the commit": "tournelle.media.service.complete_upload",
    "before the answer": "tournelle.media.router.UploadResult",
}


@contextmanager
def run_server_until(fatal_function):
    """Yield the URL of a server that kills itself when it calls `fatal_function`."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        command = [sys.executable, "-c", SERVER_SCRIPT, fatal_function, str(listener.fileno())]
        process = subprocess.Popen(command, pass_fds=[listener.fileno()])
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    try:
        yield url
        assert process.wait(timeout=10) == -signal.SIGKILL
    finally:
        process.kill()


@pytest.mark.parametrize("fatal_function", FATAL_FUNCTIONS.values(), ids=FATAL_FUNCTIONS)
def test_retry_after_a_kill_stores_the_photo_once(
    fatal_function, nurse_client, session, medical_photo
):
    initial_rev = factories.reload_row(session, medical_photo).rev
    with (
        run_server_until(fatal_function) as url,
        httpx.Client(base_url=url, headers=nurse_client.headers, timeout=120) as client,
        pytest.raises(httpx.TransportError),
    ):
        upload_page(client, medical_photo)

    response = upload_page(nurse_client, medical_photo)

    assert response.json()["state"] == "uploaded"
    assert [path.read_bytes() for path in locate_files(medical_photo).directory.iterdir()] == [JPEG]
    assert factories.reload_row(session, medical_photo).rev == initial_rev + 1
