"""What the account routes count, and for whom."""

from tournelle.accounts.models import Account
from tournelle.config import get_settings
from tournelle.rate_limits import Quota


def build_address_quota(client_address: str) -> Quota:
    """Wrong passwords, mailed codes and join codes, from one IP address."""
    return Quota("address", get_settings().rate_limit_address_failures, client_address)


def build_password_quota(email: str) -> Quota:
    return Quota("password", get_settings().rate_limit_password_failures, email)


def build_join_quota(account: Account) -> Quota:
    return Quota("join", get_settings().rate_limit_join_attempts, str(account.id))


def build_mail_quotas(*, recipient: str, sender: str) -> tuple[Quota, Quota]:
    """`sender` is the IP address or the account id that causes the mail."""
    settings = get_settings()
    return (
        Quota("mail-sender", settings.rate_limit_mail_per_sender, sender),
        Quota("mail-recipient", settings.rate_limit_mail_per_recipient, recipient),
    )
