import json
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from ringmark.api.factory import create_api
from ringmark.stores.app_store import AppStore
from ringmark.stores.google_play import GooglePlay
from tests.support.application import PLANS_BY_PRODUCT_ID

OPENAPI_FILE = Path(__file__).parents[2] / "openapi.json"
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_FILE, config=schemathesis.Config(seed=1))


def test_openapi_file_is_current():
    assert json.loads(OPENAPI_FILE.read_text()) == create_api().spec, "run `poe openapi`"


@pytest.fixture
def stores(apple, google):
    return {
        "apple": AppStore(apple.settings, PLANS_BY_PRODUCT_ID, 5),
        "google": GooglePlay(google.settings, PLANS_BY_PRODUCT_ID, 5),
    }


@schema.parametrize()
@settings(max_examples=40, deadline=None, database=None, suppress_health_check=list(HealthCheck))
def test_responses_conform_to_openapi_file(app, case):
    case.validate_response(case.call(app=app), checks=CHECKS)
