"""An SMTP server for development. It delivers nothing, and shows what it receives over HTTP."""

import html
from datetime import UTC, datetime
from email import message_from_bytes, policy

import typer
import uvicorn
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import FastAPI
from fastapi.responses import HTMLResponse
from pydantic import BaseModel

HOST = "127.0.0.1"
PAGE_HEAD = """<!doctype html><meta charset="utf-8"><meta http-equiv="refresh" content="3">
<title>Tournelle mail sink</title>
<style>
  body { font: 15px/1.5 system-ui; max-width: 42rem; margin: 2rem auto; background: #e4f1ef }
  article { background: white; border-radius: 12px; padding: 1rem 1.5rem; margin: 1rem 0 }
  h2 { font-size: 1.1rem; margin: 0 } p { white-space: pre-wrap } small { color: #55636a }
</style>
<h1>Mail sink</h1>"""


class Message(BaseModel):
    recipient: str
    subject: str
    body: str
    received_at: datetime


messages: list[Message] = []
app = FastAPI()


class MessageHandler:
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        parsed = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = parsed.get_body(("plain",))
        message = Message(
            recipient=envelope.rcpt_tos[0],
            subject=parsed["subject"],
            body=body.get_content() if body else "",
            received_at=datetime.now(UTC),
        )
        messages.insert(0, message)
        return "250 OK"


@app.get("/messages")
def list_messages() -> list[Message]:
    """Return every message, newest first."""
    return messages


@app.get("/", response_class=HTMLResponse)
def render_inbox() -> str:
    articles = "".join(
        f"<article><h2>{html.escape(message.subject)}</h2>"
        f"<small>To {html.escape(message.recipient)} at "
        f"{message.received_at.astimezone():%H:%M:%S}</small>"
        f"<p>{html.escape(message.body)}</p></article>"
        for message in messages
    )
    return PAGE_HEAD + (articles or "<p>No mail yet.</p>")


def run_sink(smtp_port: int = 1025, http_port: int = 8025) -> None:
    controller = Controller(MessageHandler(), hostname=HOST, port=smtp_port)
    controller.start()
    try:
        uvicorn.run(app, host=HOST, port=http_port, log_level="warning")
    finally:
        controller.stop()


if __name__ == "__main__":
    typer.run(run_sink)
