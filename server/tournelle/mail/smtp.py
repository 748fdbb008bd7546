"""Delivery of one message to the SMTP server at SMTP_URL."""

import asyncio
from collections.abc import Mapping
from urllib.parse import unquote

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail, SecretStr

from tournelle.config import get_settings
from tournelle.errors import ErrorCode, ServiceUnavailableError
from tournelle.languages import Language
from tournelle.mail.templates import TEMPLATES, TemplateName

SMTP_TIMEOUT_SECONDS = 20
DEFAULT_PORTS = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}


def deliver_mail(
    recipient: str, language: Language, template_name: TemplateName, values: Mapping[str, object]
) -> None:
    """Send plain text. Users' text goes only in the body, never in a header."""
    template = TEMPLATES[template_name][language]
    message = MessageSchema(
        recipients=[NameEmail("", recipient)],
        subject=template.subject,
        body=template.body.format_map(values),
        subtype=MessageType.plain,
    )
    asyncio.run(FastMail(build_connection_config()).send_message(message))


def build_connection_config() -> ConnectionConfig:
    settings = get_settings()
    url = settings.smtp_url
    if url is None or settings.mail_from is None:
        raise ServiceUnavailableError(
            ErrorCode.SERVICE_UNAVAILABLE, "SMTP_URL and MAIL_FROM must be set to send mail"
        )
    return ConnectionConfig(
        MAIL_SERVER=url.host or "",
        MAIL_PORT=url.port or DEFAULT_PORTS[url.scheme],
        MAIL_SSL_TLS=url.scheme == "smtps",
        MAIL_STARTTLS=url.scheme == "smtp+starttls",
        USE_CREDENTIALS=url.username is not None,
        MAIL_USERNAME=unquote(url.username or ""),
        MAIL_PASSWORD=SecretStr(unquote(url.password or "")),
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Tournelle",
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
