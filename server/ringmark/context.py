"""The settings and adapters that an entry hands to `create_app`."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from uuid import UUID

from flask import current_app

from ringmark.mail import Mailer
from ringmark.settings import Settings
from ringmark.stores.base import Plan, Store, StoreName


@dataclass(frozen=True)
class Adapters:
    stores: Mapping[StoreName, Store]
    mailer: Mailer
    # Maps an account token and a plan to a store's checkout page. The App Store and Google Play
    # have no such page: they show their purchase sheet on the device.
    create_checkout_url: Callable[[UUID, Plan], str | None] = lambda _account_token, _plan: None
    # Decides on a Socket.IO handshake's Origin header. None accepts the server's own origin only.
    is_socket_origin_allowed: Callable[[str, Mapping[str, str]], bool] | None = None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["ringmark.settings"]
    return settings


def get_adapters() -> Adapters:
    adapters: Adapters = current_app.extensions["ringmark.adapters"]
    return adapters
