from string import Formatter

import pytest
from pydantic import AnyUrl

from tests.fixtures.accounts import PASSWORD
from tests.responses import get_error
from tournelle.config import get_settings
from tournelle.mail.smtp import build_connection_config, deliver_mail
from tournelle.mail.tasks import DELIVERY_ERRORS
from tournelle.mail.templates import TEMPLATES

pytestmark = pytest.mark.usefixtures("reset_rate_limits")

EMAIL = "anne@example.com"


def list_placeholders(text):
    return {name for _, name, _, _ in Formatter().parse(text) if name}


@pytest.fixture
def unreachable_smtp(monkeypatch, closed_address):
    monkeypatch.setattr(get_settings(), "smtp_url", AnyUrl(f"smtp://{closed_address}"))


@pytest.mark.parametrize("template_name", TEMPLATES)
def test_both_languages_take_the_same_values(template_name):
    templates = TEMPLATES[template_name]

    assert list_placeholders(templates["fr"].body) == list_placeholders(templates["en"].body)


def test_users_text_stays_text(inbox):
    practice_name = "Cœur <b>{email}</b>\r\nBcc: x@example.com"

    deliver_mail(EMAIL, "fr", "request_approved", {"practice_name": practice_name})

    assert practice_name in inbox.read_body(EMAIL)
    assert inbox.messages[0]["Bcc"] is None


def test_smtp_url_gives_the_port_the_encryption_and_the_credentials(monkeypatch):
    url = AnyUrl("smtp+starttls://app%40example.com:p%2Fw@mail.example.com")
    monkeypatch.setattr(get_settings(), "smtp_url", url)

    config = build_connection_config()

    assert (config.MAIL_PORT, config.MAIL_STARTTLS, config.MAIL_SSL_TLS) == (587, True, False)
    assert config.MAIL_USERNAME == "app@example.com"
    assert config.MAIL_PASSWORD.get_secret_value() == "p/w"


def test_unreachable_smtp_server_raises_an_error_that_is_retried(unreachable_smtp):
    with pytest.raises(DELIVERY_ERRORS):
        deliver_mail(EMAIL, "en", "password_changed", {})


def test_sign_up_names_the_missing_settings(client, monkeypatch):
    monkeypatch.setattr(get_settings(), "smtp_url", None)

    response = client.post("/auth/sign-up", json={"email": EMAIL})

    assert (response.status_code, "SMTP_URL" in response.json()["message"]) == (503, True)


def test_sign_up_reports_an_unreachable_broker(client, unreachable_smtp, unreachable_broker):
    response = client.post("/auth/sign-up", json={"email": EMAIL})

    assert get_error(response) == (503, "service_unavailable")


def test_password_change_succeeds_without_the_broker(
    account_client, unreachable_smtp, unreachable_broker
):
    body = {"currentPassword": PASSWORD, "newPassword": "un tout autre secret"}

    assert account_client.post("/auth/change-password", json=body).status_code == 204
