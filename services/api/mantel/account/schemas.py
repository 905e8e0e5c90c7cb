from uuid import UUID

from pydantic import StrictBool

from mantel.auth.schemas import Credential, NewPassword
from mantel.openapi import ApiModel


class Membership(ApiModel):
    household_id: UUID
    member_id: UUID


class Account(ApiModel):
    id: UUID
    email: str
    is_email_confirmed: bool
    has_password: bool
    requires_current_password: bool
    assistant_consent: bool
    membership: Membership | None


class SetPasswordRequest(ApiModel):
    password: NewPassword
    current_password: Credential | None = None


class AssistantConsentRequest(ApiModel):
    assistant_consent: StrictBool
