"""JSON encoding without schema validation, for the large bodies of pull and push."""

from collections.abc import Mapping
from datetime import date, datetime
from typing import Any

import orjson
from fastapi import Response

from tournelle.clock import format_instant


def format_temporal_value(value: date) -> str:
    return format_instant(value) if isinstance(value, datetime) else value.isoformat()


def encode_json(content: object) -> bytes:
    return orjson.dumps(
        content, default=format_temporal_value, option=orjson.OPT_PASSTHROUGH_DATETIME
    )


def convert_to_json(values: Mapping[str, Any]) -> dict[str, Any]:
    """Return `values` as a JSONB column would return them."""
    converted_values: dict[str, Any] = orjson.loads(encode_json(values))
    return converted_values


def build_json_response(content: object, status_code: int = 200) -> Response:
    return Response(encode_json(content), status_code, media_type="application/json")
