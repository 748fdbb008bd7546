"""Delivery to a local SMTP server that requires TLS and a password."""

import pytest
from aiosmtpd.smtp import AuthResult

from tournelle.mail.smtp import deliver_mail
from tournelle.mail.tasks import DELIVERY_ERRORS

EMAIL = "anne@example.com"
CREDENTIALS = "app%40example.com:p%2Fw"

# aiosmtpd warns about its own internals, and does not recognise implicit TLS as encryption.
pytestmark = pytest.mark.filterwarnings("ignore:::aiosmtpd")


def check_credentials(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials == (b"app@example.com", b"p/w"), handled=False)


def deliver_notice():
    deliver_mail(EMAIL, "en", "password_changed", {})


@pytest.fixture(params=["smtps", "smtp+starttls"])
def start_tls_server(request, start_smtp_server, server_tls_context):
    options = {
        "smtps": {"ssl_context": server_tls_context, "auth_require_tls": False},
        "smtp+starttls": {"tls_context": server_tls_context, "require_starttls": True},
    }[request.param]

    def start_server(credentials=CREDENTIALS):
        url_prefix = f"{request.param}://{credentials}@"
        return start_smtp_server(
            url_prefix, authenticator=check_credentials, auth_required=True, **options
        )

    return start_server


def test_mail_is_delivered_with_the_credentials_of_the_url(start_tls_server, trust_certificate):
    inbox = start_tls_server()

    deliver_notice()

    assert inbox.read_subject(EMAIL) == "Your Tournelle password has changed"


def test_untrusted_certificate_is_refused(start_tls_server):
    start_tls_server()

    with pytest.raises(DELIVERY_ERRORS, match="CERTIFICATE_VERIFY_FAILED"):
        deliver_notice()


def test_wrong_password_raises_an_error_that_is_retried(start_tls_server, trust_certificate):
    start_tls_server("app%40example.com:wrong")

    with pytest.raises(DELIVERY_ERRORS, match="535"):
        deliver_notice()


def test_server_without_starttls_receives_nothing_in_clear_text(start_smtp_server):
    inbox = start_smtp_server("smtp+starttls://")

    with pytest.raises(DELIVERY_ERRORS, match="STARTTLS"):
        deliver_notice()

    assert inbox.messages == []
