"""Tables that stay on the server. Devices receive none of these rows through sync."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, String, UniqueConstraint
from sqlmodel import Field, SQLModel

from tournelle.clock import get_current_time
from tournelle.database import build_enum_type
from tournelle.languages import Language


class Account(SQLModel, table=True):
    """A verified e-mail address and a password. No row exists before the verification."""

    __tablename__ = "accounts"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    password_hash: str
    display_name: str
    language: Language = Field(sa_type=String)
    # The current membership. Earlier ones keep the account's id in `auth_subject`.
    practitioner_id: UUID | None = Field(default=None, foreign_key="practitioners.id", unique=True)
    created_at: datetime = Field(default_factory=get_current_time)


class Device(SQLModel, table=True):
    """One installation of the app, as used by one account."""

    __tablename__ = "devices"
    __table_args__ = (UniqueConstraint("account_id", "installation_id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    account_id: UUID = Field(foreign_key="accounts.id", ondelete="CASCADE")
    installation_id: UUID
    name: str
    # Tokens are valid only while they carry this id. It is None once the device is signed out.
    session_id: UUID | None = None
    # The generation of the newest refresh token that was redeemed. Older ones are refused.
    refresh_generation: int = 0
    signed_in_at: datetime = Field(default_factory=get_current_time)
    # While set, every request gets `device_revoked`. A sign-in with the password clears it.
    revoked_at: datetime | None = None
    last_synced_rev: int | None = Field(default=None, sa_type=BigInteger)
    last_synced_at: datetime | None = None


class CodePurpose(StrEnum):
    SIGN_UP = "signUp"
    PASSWORD_RESET = "passwordReset"


class EmailCode(SQLModel, table=True):
    """The single-use code that was last mailed to an address for a purpose."""

    __tablename__ = "email_codes"

    email: str = Field(primary_key=True)
    purpose: CodePurpose = Field(primary_key=True, sa_type=build_enum_type(CodePurpose))
    code_hash: str
    expires_at: datetime
    attempt_count: int = 0


class Invitation(SQLModel, table=True):
    """Lets the account of `email` become the practitioner by entering the join code."""

    __tablename__ = "invitations"
    __table_args__ = (UniqueConstraint("practice_id", "email"),)

    practitioner_id: UUID = Field(primary_key=True, foreign_key="practitioners.id")
    practice_id: UUID = Field(foreign_key="practices.id")
    email: str
    created_at: datetime = Field(default_factory=get_current_time)


class JoinRequest(SQLModel, table=True):
    """Marks an inactive practitioner as awaiting approval, rather than deactivated."""

    __tablename__ = "join_requests"

    practitioner_id: UUID = Field(primary_key=True, foreign_key="practitioners.id")
    created_at: datetime = Field(default_factory=get_current_time)
