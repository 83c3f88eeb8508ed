from ringmark.app import create_app
from ringmark.context import Adapters
from ringmark.settings import Settings
from ringmark.stores.base import Plan
from tests.support.stubs import StubMailer

MONTHLY_PRODUCT_ID = "ringmark_premium_monthly"
ANNUAL_PRODUCT_ID = "ringmark_premium_annual"
PLANS_BY_PRODUCT_ID = {MONTHLY_PRODUCT_ID: Plan.MONTHLY, ANNUAL_PRODUCT_ID: Plan.ANNUAL}


def build_app(database_url, stores=None, mailer=None, **setting_overrides):
    values = {
        "secret_key": "s" * 32,
        "operator_name": "Example Maps",
        "operator_email": "support@example.com",
        "database_url": database_url,
        "redis_url": None,
        "public_url": None,
        "api_rate_limit": "100000/minute",
    }
    settings = Settings(**(values | setting_overrides))
    return create_app(settings, Adapters(stores or {}, mailer or StubMailer()))
