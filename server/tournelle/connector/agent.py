"""Exchanges files between Tournelle and practice software that runs on this computer.

This file needs only Python's standard library. The practice key is read from the environment
variable TOURNELLE_PRACTICE_KEY.
"""

import argparse
import json
import logging
import os
import time
import urllib.error
import urllib.request
from dataclasses import dataclass
from datetime import UTC, datetime
from http import HTTPStatus
from http.client import HTTPException
from pathlib import Path
from urllib.parse import urlsplit

logger = logging.getLogger("tournelle-agent")

KEY_VARIABLE = "TOURNELLE_PRACTICE_KEY"
IMPORT_SUFFIXES = {".csv", ".json", ".tsv", ".txt", ".xls", ".xlsx"}
MAX_FILE_BYTES = 32 * 1024 * 1024
# A file that was modified more recently may still be being written.
MIN_FILE_AGE_SECONDS = 10
TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class Server:
    url: str
    key: str

    def send_request(self, method: str, path: str, body: bytes | None = None) -> bytes:
        request = urllib.request.Request(f"{self.url}/software/{path}", body, method=method)
        request.add_header("Content-Type", "application/octet-stream")
        request.add_unredirected_header("Authorization", f"Bearer {self.key}")
        with urllib.request.urlopen(request, timeout=TIMEOUT_SECONDS) as response:
            content: bytes = response.read()
        return content


def send_file(server: Server, path: Path) -> tuple[bool, bytes]:
    """Return whether the server accepted the file, and its report."""
    if path.stat().st_size > MAX_FILE_BYTES:
        message = f"The file exceeds {MAX_FILE_BYTES} bytes"
        return False, json.dumps({"errorCode": "payload_too_large", "message": message}).encode()
    try:
        return True, server.send_request("POST", "imports", path.read_bytes())
    except urllib.error.HTTPError as error:
        if error.code in (HTTPStatus.REQUEST_ENTITY_TOO_LARGE, HTTPStatus.UNPROCESSABLE_ENTITY):
            return False, error.read()
        raise


def import_files(server: Server, input_directory: Path) -> None:
    """Send each file, oldest first, then move it to `imported` or `rejected` with its report."""
    paths = [
        path
        for path in input_directory.iterdir()
        if path.suffix.lower() in IMPORT_SUFFIXES
        and not path.name.startswith(("~$", "."))
        and time.time() - path.stat().st_mtime >= MIN_FILE_AGE_SECONDS
    ]
    for path in sorted(paths, key=lambda path: (path.stat().st_mtime, path.name)):
        modified_at = path.stat().st_mtime
        is_accepted, report = send_file(server, path)
        if path.stat().st_mtime != modified_at:
            continue
        directory = input_directory / ("imported" if is_accepted else "rejected")
        directory.mkdir(exist_ok=True)
        name = f"{datetime.now(UTC):%Y%m%dT%H%M%S}-{path.name}"
        (directory / f"{name}.report.json").write_bytes(report)
        path.replace(directory / name)
        logger.info("Moved one file to %s", directory)


class Outbox:
    """The output directory. The software consumes an export by deleting or moving its file.

    A marker in `.tournelle` records each file that was written and is not yet confirmed.
    """

    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.marker_directory = directory / ".tournelle"
        self.marker_directory.mkdir(exist_ok=True)

    def list_markers(self) -> list[Path]:
        return sorted(self.marker_directory.glob("*.marker"))

    def write_export(self, name: str, bundle: bytes) -> None:
        """Stage the file before its marker, so that a crash never looks like a consumed export."""
        marker = self.marker_directory / f"{name}.marker"
        with marker.with_suffix(".staged").open("wb") as file:
            file.write(bundle)
            file.flush()
            os.fsync(file.fileno())
        marker.touch()
        self.publish_export(marker)

    def publish_export(self, marker: Path) -> None:
        if marker.with_suffix(".staged").exists():
            marker.with_suffix(".staged").replace(self.directory / f"{marker.stem}.json")


def get_export_id(marker: Path) -> str:
    return marker.stem.partition("_")[2]


def report_consumed_exports(server: Server, outbox: Outbox) -> None:
    for marker in outbox.list_markers():
        outbox.publish_export(marker)
        if (outbox.directory / f"{marker.stem}.json").exists():
            continue
        rejected_path = outbox.directory / "rejected" / f"{marker.stem}.json"
        outcome = "failure" if rejected_path.exists() else "confirmation"
        server.send_request("POST", f"exports/{get_export_id(marker)}/{outcome}")
        marker.unlink()
        rejected_path.unlink(missing_ok=True)
        logger.info("Sent the %s of export %s", outcome, get_export_id(marker))


def write_due_exports(server: Server, outbox: Outbox) -> None:
    written_ids = {get_export_id(marker) for marker in outbox.list_markers()}
    for export in json.loads(server.send_request("GET", "exports")):
        if export["exportId"] in written_ids:
            continue
        try:
            bundle = server.send_request("GET", f"exports/{export['exportId']}")
        except urllib.error.HTTPError as error:
            if error.code == HTTPStatus.NOT_FOUND:
                continue
            raise
        # Names sort by time, so an amendment comes after the version that it replaces.
        timestamp = "".join(filter(str.isdigit, export["receivedAt"]))
        outbox.write_export(f"{timestamp}_{export['exportId']}", bundle)


def export_files(server: Server, output_directory: Path) -> None:
    outbox = Outbox(output_directory)
    report_consumed_exports(server, outbox)
    write_due_exports(server, outbox)


def run_cycle(server: Server, input_directory: Path, output_directory: Path) -> bool:
    """Return whether both directions succeeded. What failed is retried by the next cycle."""
    has_succeeded = True
    for step, directory in ((import_files, input_directory), (export_files, output_directory)):
        try:
            step(server, directory)
        except (OSError, HTTPException, json.JSONDecodeError) as error:
            if isinstance(error, urllib.error.HTTPError) and error.code == HTTPStatus.UNAUTHORIZED:
                raise SystemExit(f"The key in {KEY_VARIABLE} is unknown or revoked") from None
            logger.warning("%s failed: %s", step.__name__, error)
            has_succeeded = False
    return has_succeeded


def main(argv: list[str] | None = None) -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--server-url", required=True)
    parser.add_argument("--input-directory", type=Path, required=True)
    parser.add_argument("--output-directory", type=Path, required=True)
    parser.add_argument("--interval-seconds", type=float, default=60)
    parser.add_argument(
        "--once", action="store_true", help="run one cycle; exit with 1 if it fails"
    )
    arguments = parser.parse_args(argv)

    url = urlsplit(arguments.server_url)
    if url.scheme != "https" and url.hostname not in ("127.0.0.1", "localhost"):
        parser.error("--server-url must start with https://")
    if not os.environ.get(KEY_VARIABLE):
        parser.error(f"{KEY_VARIABLE} is not set")
    directories = (arguments.input_directory.resolve(), arguments.output_directory.resolve())
    if not all(map(Path.is_dir, directories)) or directories[0] == directories[1]:
        parser.error("--input-directory and --output-directory must be two existing directories")

    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(message)s")
    server = Server(arguments.server_url.rstrip("/"), os.environ[KEY_VARIABLE].strip())
    if arguments.once:
        raise SystemExit(0 if run_cycle(server, *directories) else 1)
    while True:
        run_cycle(server, *directories)
        time.sleep(arguments.interval_seconds)


if __name__ == "__main__":
    main()
