"""Serves the application on a loopback port, for clients that need a real socket."""

import socket
from contextlib import contextmanager
from threading import Thread

import uvicorn

from tournelle.main import create_app


def get_url(bound_socket):
    return f"http://127.0.0.1:{bound_socket.getsockname()[1]}"


@contextmanager
def serve_app():
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        server = uvicorn.Server(uvicorn.Config(create_app(), log_level="warning"))
        thread = Thread(target=server.run, args=([listening_socket],))
        thread.start()
        yield get_url(listening_socket)
        server.should_exit = True
        thread.join()
