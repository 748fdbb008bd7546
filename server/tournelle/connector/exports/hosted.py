"""Posts a hosted practice's due items to its software's endpoint."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

import httpx
from sqlmodel import Session

from tournelle.connector.access import decrypt_endpoint_token
from tournelle.connector.exports.queue import (
    confirm_item,
    deliver_item,
    list_due_items,
    record_failure,
)
from tournelle.connector.models import Connector
from tournelle.schemas import JsonObject
from tournelle.sync.serialization import encode_json

FHIR_MEDIA_TYPE = "application/fhir+json"
TIMEOUT_SECONDS = 30
# Keeps a second worker from posting an item that is in flight.
DELIVERY_LEASE = timedelta(minutes=5)
# These refuse one item; any other failure concerns the endpoint, and ends the run.
ITEM_REFUSAL_CODES = {400, 409, 412, 413, 422}


def _post_bundle(
    client: httpx.Client, url: str, headers: dict[str, str], bundle: JsonObject
) -> int | None:
    """Return the software's HTTP status, or None if the software did not answer."""
    try:
        response = client.post(
            url,
            content=encode_json(bundle),
            headers=headers | {"Idempotency-Key": bundle["id"]},
            timeout=TIMEOUT_SECONDS,
        )
    except httpx.HTTPError:
        return None
    # A sign-in or maintenance page also has the status 200, and has stored nothing.
    is_web_page = response.text.lstrip().lower().startswith(("<!doctype html", "<html"))
    return None if response.is_success and is_web_page else response.status_code


def post_due_items(session: Session, client: httpx.Client, *, practice_id: UUID) -> None:
    connector = session.get_one(Connector, practice_id)
    url = connector.endpoint_url
    if url is None:
        return
    headers = {"Content-Type": FHIR_MEDIA_TYPE, "Accept": FHIR_MEDIA_TYPE}
    if token := decrypt_endpoint_token(connector):
        headers["Authorization"] = f"Bearer {token}"

    for export_id in [item.export_id for item in list_due_items(session, practice_id=practice_id)]:
        bundle = deliver_item(
            session, practice_id=practice_id, export_id=export_id, lease=DELIVERY_LEASE
        )
        if bundle is None:
            continue
        status_code = _post_bundle(client, url, headers, bundle)
        if status_code in (HTTPStatus.OK, HTTPStatus.CREATED, HTTPStatus.NO_CONTENT):
            confirm_item(session, practice_id=practice_id, export_id=export_id)
        elif status_code != HTTPStatus.ACCEPTED:
            record_failure(
                session, practice_id=practice_id, export_id=export_id, status_code=status_code
            )
            if status_code not in ITEM_REFUSAL_CODES:
                return
