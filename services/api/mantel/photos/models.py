from datetime import datetime

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from mantel.sync.record_type import RecordModel


class Photo(RecordModel):
    """An uploaded photo, which never changes. Records refer to it by photo_id; it does not sync."""

    __tablename__ = "photos"

    # The upload time, then the last time at which the daily job saw a record refer to the photo.
    referenced_at: Mapped[datetime] = mapped_column(server_default=func.now())
