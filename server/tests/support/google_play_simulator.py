"""Google's token, certificate and Play Developer endpoints on loopback, with a generated key."""

import json
import re
import time
from base64 import b64encode
from uuid import uuid4

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding
from werkzeug import Response

from ringmark.settings import GooglePlaySettings
from tests.support.api_client import format_time
from tests.support.application import MONTHLY_PRODUCT_ID
from tests.support.certificates import create_certificate, encode_private_key
from tests.support.stubs import get_time_in

PACKAGE_NAME = "com.example.ringmark"
PUSH_AUDIENCE = "https://ringmark.example.com/webhooks/google"
PUSH_EMAIL = "push@example.com"
PURCHASES_PATH = f"/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases"
SIGNING_KEY = rsa.generate_private_key(65537, 2048)


def create_line_item(product_id=MONTHLY_PRODUCT_ID, expiry_time=None, auto_renews=True):
    return {
        "productId": product_id,
        "expiryTime": format_time(expiry_time or get_time_in(days=30)),
        # Google's JSON leaves out a false value.
        "autoRenewingPlan": {"autoRenewEnabled": True} if auto_renews else {},
    }


def create_push_headers(key=SIGNING_KEY, **claim_overrides):
    now = int(time.time())
    claims = {
        "iss": "https://accounts.google.com",
        "aud": PUSH_AUDIENCE,
        "email": PUSH_EMAIL,
        "email_verified": True,
        "iat": now,
        "exp": now + 3600,
    }
    token = jwt.encode(claims | claim_overrides, key, "RS256", headers={"kid": "key"})
    return {"Authorization": f"Bearer {token}"}


def create_push_message(**fields):
    """Without `fields`, the message is a subscription notification for the token "token"."""
    fields = fields or {
        "subscriptionNotification": {"notificationType": 4, "purchaseToken": "token"}
    }
    data = json.dumps({"version": "1.0", "packageName": PACKAGE_NAME} | fields)
    return {"data": b64encode(data.encode()).decode(), "messageId": uuid4().hex}


class GooglePlaySimulator:
    def __init__(self, http_server, directory):
        self._http_server = http_server
        self.purchases = {}
        service_account = {
            "client_email": "server@example.com",
            "private_key": encode_private_key(SIGNING_KEY).decode(),
            "token_uri": http_server.url_for("/token"),
        }
        (directory / "service-account.json").write_text(json.dumps(service_account))
        self.settings = GooglePlaySettings(
            package_name=PACKAGE_NAME,
            service_account_file=directory / "service-account.json",
            push_audience=PUSH_AUDIENCE,
            push_service_account_email=PUSH_EMAIL,
            api_url=http_server.url_for("/").rstrip("/"),
            certificates_url=http_server.url_for("/certs"),
        )
        certificate = create_certificate("g", SIGNING_KEY, "g", SIGNING_KEY, is_authority=False)
        http_server.expect_request("/certs").respond_with_json(
            {"key": certificate.public_bytes(Encoding.PEM).decode()},
            headers={"Cache-Control": "public, max-age=3600"},
        )
        http_server.expect_request("/token", "POST").respond_with_handler(self._issue_access_token)
        for method, pattern, handler in (
            ("GET", "subscriptionsv2/tokens/.+", self._get_purchase),
            ("POST", "subscriptions/ringmark_\\w+/tokens/[^/]+:acknowledge", self._acknowledge),
        ):
            http_server.expect_request(
                re.compile(f"{PURCHASES_PATH}/{pattern}$"),
                method,
                headers={"Authorization": "Bearer access-token"},
            ).respond_with_handler(handler)

    def add_purchase(self, token="token", state="ACTIVE", **fields):
        self.purchases[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "lineItems": [create_line_item()],
        } | fields

    def is_acknowledged(self, token="token"):
        return self.purchases[token]["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"

    def fail_next_request(self, method, status_code):
        self._http_server.expect_oneshot_request(
            re.compile(PURCHASES_PATH), method
        ).respond_with_json({"error": {"code": status_code}}, status_code)

    def _issue_access_token(self, request):
        claims = jwt.decode(
            request.form["assertion"],
            SIGNING_KEY.public_key(),
            ["RS256"],
            audience="https://oauth2.googleapis.com/token",
        )
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        return Response(json.dumps({"access_token": "access-token", "expires_in": 3600}))

    def _get_purchase(self, request):
        purchase = self.purchases.get(request.path.rpartition("/")[2])
        return Response(json.dumps(purchase), 200 if purchase else 400)

    def _acknowledge(self, request):
        token = request.path.rpartition("/")[2].removesuffix(":acknowledge")
        self.purchases[token]["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return Response(status=204)
