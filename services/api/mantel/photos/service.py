from uuid import UUID

from sqlalchemy import CompoundSelect, func, select, union

from mantel.database import db
from mantel.errors import ConflictError
from mantel.files import get_photo_path, write_atomically
from mantel.photos.images import reencode_photo
from mantel.photos.models import Photo
from mantel.sync.household_write import begin_member_write
from mantel.sync.registry import RECORD_TYPES

MAX_PHOTO_COUNT = 5_000


def store_photo(household_id: UUID, user_id: UUID, photo_id: UUID, content: bytes) -> None:
    """Store the photo, unless an earlier upload with this id succeeded."""
    # Returns the connection to the pool while the image is processed.
    db.session.commit()
    jpeg = reencode_photo(content)

    begin_member_write(household_id, user_id)
    if db.session.get(Photo, (household_id, photo_id)) is not None:
        return
    photo_count = db.session.execute(
        select(func.count()).where(Photo.household_id == household_id)
    ).scalar_one()
    if photo_count >= MAX_PHOTO_COUNT:
        raise ConflictError("too_many_photos", f"household_id={household_id} has {photo_count} photos")
    with write_atomically(get_photo_path(household_id, photo_id)) as file:
        file.write(jpeg)
    db.session.add(Photo(household_id=household_id, id=photo_id))


def select_photo_references() -> CompoundSelect[UUID, UUID]:
    """Select (household_id, photo_id) from every record with a photo, deleted ones included."""
    tables = [item.table for item in RECORD_TYPES.values() if "photo_id" in item.field_names]
    return union(*(select(table.c.household_id, table.c.photo_id) for table in tables))
