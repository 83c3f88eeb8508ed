"""The Terms and Privacy pages that the Paywall links to."""

from apiflask import APIBlueprint
from flask import render_template

from ringmark.api.openapi import describe_content
from ringmark.context import get_settings

blueprint = APIBlueprint("legal", __name__)


@blueprint.get("/terms")
@blueprint.doc(operation_id="getTerms", responses={200: describe_content("A page", "text/html")})
def show_terms() -> str:
    """Show the terms of use."""
    return render_legal_page("legal/terms.html")


@blueprint.get("/privacy")
@blueprint.doc(operation_id="getPrivacy", responses={200: describe_content("A page", "text/html")})
def show_privacy() -> str:
    """Show the privacy policy."""
    return render_legal_page("legal/privacy.html")


def render_legal_page(template_name: str) -> str:
    settings = get_settings()
    return render_template(
        template_name,
        operator_name=settings.operator_name,
        operator_email=settings.operator_email,
    )
