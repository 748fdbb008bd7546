from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from tournelle.accounts.access import MembershipStatus
from tournelle.languages import DEFAULT_LANGUAGE, Language
from tournelle.practices.records import PracticeRecord, PractitionerRecord
from tournelle.schemas import ApiModel, Instant, Name, ShortText, Text

Email = Annotated[EmailStr, AfterValidator(str.lower)]
# A password that is checked. Only a new password has a minimum length.
Password = Annotated[Text, StringConstraints(max_length=200)]
NewPassword = Annotated[Password, StringConstraints(min_length=12)]
MailedCode = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class DeviceDescription(ApiModel):
    device_id: UUID | None = Field(
        default=None, description="Identifies the installation. Without it, a device is added."
    )
    device_name: ShortText = ""
    language: Language | None = Field(default=None, description="The language of future mail.")


class SignInRequest(DeviceDescription):
    email: Email
    password: Password


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class RefreshRequest(ApiModel):
    refresh_token: Annotated[Text, StringConstraints(max_length=2000)]


class CodeRequest(ApiModel):
    email: Email
    language: Language = DEFAULT_LANGUAGE


class ResetPasswordRequest(DeviceDescription):
    email: Email
    code: MailedCode
    password: NewPassword


class VerifyEmailRequest(ResetPasswordRequest):
    display_name: Name


class ChangePasswordRequest(ApiModel):
    current_password: Password
    new_password: NewPassword


class DeleteAccountRequest(ApiModel):
    password: Password


class AccountSummary(ApiModel):
    id: UUID
    email: str
    display_name: str
    language: Language


class Membership(ApiModel):
    status: MembershipStatus
    practice_id: UUID
    practice_name: str
    practitioner_id: UUID
    time_zone: str
    practice: PracticeRecord | None = Field(description="Null unless the status is active.")
    practitioner: PractitionerRecord | None = Field(description="Null unless the status is active.")


class Identity(ApiModel):
    account: AccountSummary
    device_id: UUID
    membership: Membership | None


class DeviceSummary(ApiModel):
    id: UUID
    name: str
    is_current: bool
    is_signed_in: bool
    signed_in_at: Instant
    last_synced_at: Instant | None
    revoked_at: Instant | None
