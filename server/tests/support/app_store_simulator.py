"""The App Store Server API and Apple's OCSP responder on loopback, with a generated chain."""

import json
import re
from base64 import b64encode
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding
from cryptography.x509 import ocsp
from werkzeug import Response

from ringmark.settings import AppStoreSettings
from tests.support.application import MONTHLY_PRODUCT_ID
from tests.support.certificates import create_certificate, encode_private_key
from tests.support.stubs import get_time_in

BUNDLE_ID = "com.example.ringmark"
APP_APPLE_ID = 1234
TRANSACTION_ID = "2000000000000001"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"


def convert_to_milliseconds(value):
    return int(value.timestamp() * 1000)


class SigningChain:
    def __init__(self, ocsp_url):
        self._keys = {
            name: ec.generate_private_key(ec.SECP256R1()) for name in ("root", "ca", "leaf")
        }
        self._ocsp_url = ocsp_url
        root_key = self._keys["root"]
        self.root = create_certificate("root", root_key, "root", root_key, is_authority=True)
        self._intermediate = self._issue_certificate("ca", "root", INTERMEDIATE_OID)
        self._leaf = self._issue_certificate("leaf", "ca", LEAF_OID)
        self.is_revoked = False

    def sign_payload(self, payload):
        chain = (self._leaf, self._intermediate, self.root)
        x5c = [b64encode(certificate.public_bytes(Encoding.DER)).decode() for certificate in chain]
        return jwt.encode(payload, self._keys["leaf"], "ES256", headers={"x5c": x5c})

    def answer_ocsp_request(self, request):
        if ocsp.load_der_ocsp_request(request.data).serial_number == self._leaf.serial_number:
            certificate, issuer, issuer_key = self._leaf, self._intermediate, self._keys["ca"]
        else:
            certificate, issuer, issuer_key = self._intermediate, self.root, self._keys["root"]
        now = datetime.now(UTC)
        builder = ocsp.OCSPResponseBuilder().add_response(
            certificate,
            issuer,
            hashes.SHA256(),
            ocsp.OCSPCertStatus.REVOKED if self.is_revoked else ocsp.OCSPCertStatus.GOOD,
            this_update=now,
            next_update=now + timedelta(hours=1),
            revocation_time=now if self.is_revoked else None,
            revocation_reason=None,
        )
        builder = builder.responder_id(ocsp.OCSPResponderEncoding.HASH, issuer)
        return Response(builder.sign(issuer_key, hashes.SHA256()).public_bytes(Encoding.DER))

    def _issue_certificate(self, name, issuer_name, oid):
        responder = x509.AccessDescription(
            x509.AuthorityInformationAccessOID.OCSP, x509.UniformResourceIdentifier(self._ocsp_url)
        )
        return create_certificate(
            name,
            self._keys[name],
            issuer_name,
            self._keys[issuer_name],
            is_authority=name != "leaf",
            extensions=[
                x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00"),
                x509.AuthorityInformationAccess([responder]),
            ],
        )


class AppStoreSimulator:
    """Holds one subscription, which a test edits through `status`, `transaction` and `renewal`."""

    def __init__(self, http_server, directory):
        self._http_server = http_server
        self._api_key = ec.generate_private_key(ec.SECP256R1())
        self.chain = SigningChain(http_server.url_for("/ocsp"))
        (directory / "root.cer").write_bytes(self.chain.root.public_bytes(Encoding.DER))
        (directory / "key.p8").write_bytes(encode_private_key(self._api_key))
        self.settings = AppStoreSettings(
            bundle_id=BUNDLE_ID,
            app_apple_id=APP_APPLE_ID,
            issuer_id="issuer",
            key_id="key",
            private_key_file=directory / "key.p8",
            root_certificate_directory=directory,
            production_api_url=http_server.url_for("/Production"),
            sandbox_api_url=http_server.url_for("/Sandbox"),
        )
        self.environment = "Production"
        self.status = 1
        self.renewal = {"originalTransactionId": TRANSACTION_ID, "autoRenewStatus": 1}
        self.transaction = {
            "originalTransactionId": TRANSACTION_ID,
            "bundleId": BUNDLE_ID,
            "productId": MONTHLY_PRODUCT_ID,
            "expiresDate": convert_to_milliseconds(get_time_in(days=30)),
        }
        http_server.expect_request("/ocsp").respond_with_handler(self.chain.answer_ocsp_request)
        http_server.expect_request(re.compile(".*/inApps/")).respond_with_handler(
            self._get_statuses
        )

    def sign_transaction(self):
        return self.chain.sign_payload(self.transaction | {"environment": self.environment})

    def create_notification(self, chain=None, **data_overrides):
        data = {
            "bundleId": BUNDLE_ID,
            # Apple leaves the app's id out of sandbox notifications.
            "appAppleId": APP_APPLE_ID if self.environment == "Production" else None,
            "environment": self.environment,
            "signedTransactionInfo": self.sign_transaction(),
        }
        payload = {
            "notificationType": "DID_RENEW",
            "notificationUUID": str(uuid4()),
            "data": data | data_overrides,
        }
        return (chain or self.chain).sign_payload(payload)

    def fail_next_query(self, status_code, error_code):
        self._http_server.expect_oneshot_request(re.compile(".*/inApps/")).respond_with_json(
            {"errorCode": error_code, "errorMessage": "error"}, status_code
        )

    def _get_statuses(self, request):
        claims = jwt.decode(
            request.authorization.token,
            self._api_key.public_key(),
            ["ES256"],
            audience="appstoreconnect-v1",
            issuer="issuer",
        )
        assert claims["bid"] == BUNDLE_ID
        assert request.path == f"/{self.environment}/inApps/v1/subscriptions/{TRANSACTION_ID}"
        item = {
            "originalTransactionId": TRANSACTION_ID,
            "status": self.status,
            "signedTransactionInfo": self.sign_transaction(),
            "signedRenewalInfo": self.chain.sign_payload(
                self.renewal | {"environment": self.environment}
            ),
        }
        groups = [
            {"lastTransactions": [{"originalTransactionId": "another", "status": 2}]},
            {"lastTransactions": [item]},
        ]
        return Response(json.dumps({"data": groups}), mimetype="application/json")
