"""Authenticates Pub/Sub push requests."""

from functools import partial

import requests
from cachecontrol import CacheControl
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_token

from ringmark.settings import GooglePlaySettings
from ringmark.stores.base import InvalidNotificationError, StoreUnavailableError

ISSUERS = ("accounts.google.com", "https://accounts.google.com")
CLOCK_SKEW_SECONDS = 60


class PushAuthenticator:
    def __init__(self, settings: GooglePlaySettings, timeout_seconds: float) -> None:
        self._settings = settings
        # `verify_token` fetches the certificates on every call, with a 120-second timeout.
        self._request = partial(Request(CacheControl(requests.Session())), timeout=timeout_seconds)

    def authenticate_token(self, bearer_token: str | None) -> None:
        """Any Google account can get a token for any audience, so the sender is checked too."""
        if not bearer_token:
            raise InvalidNotificationError("the Authorization header has no bearer token")
        try:
            claims = verify_token(
                bearer_token,
                self._request,  # type: ignore[arg-type]
                audience=self._settings.push_audience,
                certs_url=self._settings.certificates_url,
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
        except TransportError:
            raise StoreUnavailableError("Google's certificates could not be fetched") from None
        # A header field of the wrong type, such as a list for `kid`, raises TypeError.
        except (GoogleAuthError, TypeError, ValueError):
            raise InvalidNotificationError(
                "the bearer token has an invalid signature, audience or lifetime"
            ) from None
        if (
            claims.get("iss") not in ISSUERS
            or claims.get("email") != self._settings.push_service_account_email
            or claims.get("email_verified") is not True
        ):
            raise InvalidNotificationError("the bearer token is not the push service account's")
