from typing import Literal
from uuid import UUID

from pydantic import Field

from mantel.openapi import ApiModel

ExportStatus = Literal["pending", "running", "ready", "failed"]


class ExportState(ApiModel):
    id: UUID
    status: ExportStatus
    progress: float = Field(ge=0, le=1)
