"""Uploading, previewing, pausing and deleting banners."""

from uuid import UUID

from flask import Blueprint, Response, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import select
from werkzeug.utils import secure_filename

from ringmark.admin.forms import BannerForm
from ringmark.ads import images
from ringmark.ads.models import Banner
from ringmark.database import begin_write, db

blueprint = Blueprint("banners", __name__, url_prefix="/banners")

MAX_FILE_NAME_LENGTH = 100


@blueprint.route("", methods=["GET", "POST"])
def manage_banners() -> ResponseReturnValue:
    form = BannerForm()
    if form.validate_on_submit():
        try:
            save_banner(form)
        except images.InvalidImageError as error:
            form.image.errors = [str(error)]
        else:
            return redirect_to_list("The banner is live in the app.")
    page = render_template(
        "admin/banners.html",
        form=form,
        banners=db.session.scalars(select(Banner).order_by(Banner.created_at.desc())).all(),
        max_file_bytes=images.MAX_FILE_BYTES,
        too_many_bytes_message=images.TOO_MANY_BYTES_MESSAGE,
    )
    return page, 422 if form.errors else 200


@blueprint.get("/<uuid:banner_id>/image")
def preview_image(banner_id: UUID) -> Response:
    """Unlike the public route, this one also serves a paused banner."""
    return Response(db.get_or_404(Banner, banner_id).image, mimetype=images.OUTPUT_MEDIA_TYPE)


@blueprint.post("/<uuid:banner_id>/pause", defaults={"is_active": False})
@blueprint.post("/<uuid:banner_id>/resume", defaults={"is_active": True})
def set_banner_active(banner_id: UUID, is_active: bool) -> ResponseReturnValue:
    with begin_write():
        db.get_or_404(Banner, banner_id).is_active = is_active
    return redirect_to_list("The banner is live again." if is_active else "The banner is paused.")


@blueprint.post("/<uuid:banner_id>/delete")
def delete_banner(banner_id: UUID) -> ResponseReturnValue:
    with begin_write():
        db.session.delete(db.get_or_404(Banner, banner_id))
    return redirect_to_list("The banner has been deleted.")


def save_banner(form: BannerForm) -> None:
    upload = form.image.data
    banner = Banner(
        alt_text=form.alt_text.data,
        link_url=form.link_url.data,
        file_name=secure_filename(upload.filename)[:MAX_FILE_NAME_LENGTH] or "image",
        image=images.encode_banner_image(upload.stream),
    )
    with begin_write():
        db.session.add(banner)


def redirect_to_list(message: str) -> ResponseReturnValue:
    flash(message, "success")
    return redirect(url_for(".manage_banners"))
