"""GET /ads and the banner images. Neither takes an identifier of the caller."""

from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, request, url_for
from pydantic import Field
from sqlalchemy import select

from ringmark.ads.images import OUTPUT_MEDIA_TYPE
from ringmark.ads.models import Banner
from ringmark.api.openapi import describe_content
from ringmark.api.schemas import ApiModel
from ringmark.context import get_settings
from ringmark.database import db

blueprint = APIBlueprint("ads", __name__)

IMAGE_CACHE_SECONDS = 24 * 60 * 60


class AdBanner(ApiModel):
    id: UUID
    image_url: str = Field(description="The absolute URL of a WebP image.")
    alt_text: str
    link_url: str = Field(description="An https URL.")


class AdList(ApiModel):
    banners: list[AdBanner]


@blueprint.get("/ads")
@blueprint.output(AdList)
@blueprint.doc(operation_id="listAds", responses={503: "`service_unavailable`"})
def list_ads() -> AdList:
    """List the active banners, newest first."""
    base_url = str(get_settings().public_url or request.host_url).rstrip("/")
    query = select(Banner).where(Banner.is_active).order_by(Banner.created_at.desc())
    return AdList(
        banners=[
            AdBanner(
                id=banner.id,
                image_url=base_url + url_for(".get_ad_image", banner_id=banner.id),
                alt_text=banner.alt_text,
                link_url=banner.link_url,
            )
            for banner in db.session.scalars(query)
        ]
    )


@blueprint.get("/ads/<uuid:banner_id>/image")
@blueprint.doc(
    operation_id="getAdImage",
    responses={
        200: describe_content("The image", OUTPUT_MEDIA_TYPE),
        404: "`not_found`: the banner is paused or deleted",
        503: "`service_unavailable`",
    },
)
def get_ad_image(banner_id: UUID) -> Response:
    """Get an active banner's image."""
    image = db.first_or_404(select(Banner.image).where(Banner.id == banner_id, Banner.is_active))
    response = Response(image, mimetype=OUTPUT_MEDIA_TYPE)
    response.cache_control.max_age = IMAGE_CACHE_SECONDS
    return response
