"""GET /health."""

from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from ringmark.api.schemas import ApiModel
from ringmark.database import db
from ringmark.subscriptions.models import Subscription

blueprint = APIBlueprint("health", __name__)


class Health(ApiModel):
    database: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(Health)
@blueprint.doc(operation_id="getHealth", responses={503: "`service_unavailable`"})
def get_health() -> Health:
    """Check that the database answers."""
    db.session.execute(select(Subscription.id).limit(1))
    return Health(database="ok")
