from uuid import UUID

from flask import Blueprint, Response, send_file

from mantel.auth.guard import get_current_user_id
from mantel.errors import ConflictError
from mantel.exports import service
from mantel.exports.schemas import ExportState
from mantel.files import get_export_path
from mantel.openapi import declare_download, declare_operation

blueprint = Blueprint("exports", __name__, url_prefix="/api/households/<uuid:household_id>/exports")


@blueprint.post("")
@declare_operation("createExport", ExportState)
def create_export(household_id: UUID) -> ExportState:
    """Start an export of the household's records and photos. It expires after an hour."""
    return service.serialize_export(service.start_export(household_id, get_current_user_id()))


@blueprint.get("/<uuid:export_id>")
@declare_operation("getExport", ExportState)
def get_export(household_id: UUID, export_id: UUID) -> ExportState:
    """Return the status of the caller's export, and its progress from 0 to 1."""
    return service.serialize_export(service.get_export(household_id, get_current_user_id(), export_id))


@blueprint.get("/<uuid:export_id>/file")
@declare_download("downloadExport", "application/zip")
def download_export(household_id: UUID, export_id: UUID) -> Response:
    """Return the ZIP file of the caller's export."""
    export = service.get_export(household_id, get_current_user_id(), export_id)
    if export.finished_at is None:
        raise ConflictError("export_not_ready", f"export_id={export_id} has not finished")
    return send_file(
        get_export_path(household_id, export_id),
        mimetype="application/zip",
        as_attachment=True,
        download_name=f"mantel-export-{export.created_at:%Y-%m-%d}.zip",
    )
