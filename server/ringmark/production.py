"""Builds the application from the environment, with the real stores and SMTP."""

from apiflask import APIFlask

from ringmark.app import create_app
from ringmark.context import Adapters
from ringmark.mail import SmtpMailer
from ringmark.settings import ProductionSettings
from ringmark.stores.app_store import AppStore
from ringmark.stores.base import Store, StoreName
from ringmark.stores.google_play import GooglePlay


def create_production_app() -> APIFlask:
    """Raises pydantic's ValidationError, which names every missing or invalid variable."""
    settings = ProductionSettings()
    plans, timeout_seconds = settings.plans_by_product_id, settings.store_timeout_seconds
    stores: dict[StoreName, Store] = {}
    if settings.app_store:
        stores[StoreName.APPLE] = AppStore(settings.app_store, plans, timeout_seconds)
    if settings.google_play:
        stores[StoreName.GOOGLE] = GooglePlay(settings.google_play, plans, timeout_seconds)
    return create_app(settings, Adapters(stores=stores, mailer=SmtpMailer(settings.smtp)))
