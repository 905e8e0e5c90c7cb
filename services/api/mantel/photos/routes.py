from uuid import UUID

from flask import Blueprint, Response, request, send_file
from werkzeug.exceptions import RequestEntityTooLarge

from mantel.auth.guard import get_current_user_id
from mantel.database import db
from mantel.errors import NotFoundError, create_error_response
from mantel.files import get_photo_path
from mantel.openapi import NO_CONTENT, NoContent, declare_download, declare_upload
from mantel.photos.models import Photo
from mantel.photos.service import store_photo

MAX_PHOTO_BYTES = 15 * 1024 * 1024

blueprint = Blueprint("photos", __name__, url_prefix="/api/households/<uuid:household_id>/photos")


# This hook runs before the guard, which reads the body.
@blueprint.url_value_preprocessor
def raise_body_limit(*_: object) -> None:
    request.max_content_length = MAX_PHOTO_BYTES


@blueprint.errorhandler(RequestEntityTooLarge)
def handle_large_body(_error: RequestEntityTooLarge) -> Response:
    return create_error_response(413, "photo_too_large", f"The body exceeds {MAX_PHOTO_BYTES} bytes")


@blueprint.put("/<uuid:photo_id>")
@declare_upload("uploadPhoto")
def upload_photo(household_id: UUID, photo_id: UUID) -> NoContent:
    """Store the body, a JPEG, PNG or WebP image, under an id that the client chose."""
    store_photo(household_id, get_current_user_id(), photo_id, request.get_data())
    return NO_CONTENT


@blueprint.get("/<uuid:photo_id>")
@declare_download("downloadPhoto", "image/jpeg")
def download_photo(household_id: UUID, photo_id: UUID) -> Response:
    """Return a photo as a JPEG."""
    if db.session.get(Photo, (household_id, photo_id)) is None:
        raise NotFoundError("photo_not_found", f"photo_id={photo_id} has not been uploaded")
    return send_file(get_photo_path(household_id, photo_id), mimetype="image/jpeg")
