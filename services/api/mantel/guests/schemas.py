from datetime import datetime
from uuid import UUID

from mantel.openapi import ApiModel


class Invite(ApiModel):
    id: UUID
    url: str
    expires_at: datetime
    created_by: UUID


class InviteList(ApiModel):
    invites: list[Invite]
