from uuid import UUID, uuid4

from tests.support.stubs import WEBHOOK_SECRET

EMAIL = "subscriber@example.com"
INSTALL_ID = "11111111-1111-4111-8111-111111111111"
OTHER_INSTALL_ID = "22222222-2222-4222-8222-222222222222"
NO_ENTITLEMENT = {"status": "none", "plan": None, "expiresAt": None}


def format_time(value):
    return value.isoformat().replace("+00:00", "Z")


def get_error(response):
    return response.status_code, response.json["code"]


class ApiClient:
    """Makes the app's and the stub store's requests. Safe to share between threads."""

    def __init__(self, app, store):
        self._app = app
        self._store = store

    def post(self, path, headers=None, **body):
        return self._app.test_client().post(path, json=body, headers=headers)

    def refresh(self, install_id=INSTALL_ID):
        return self.post("/entitlement/refresh", installId=install_id)

    def get_status(self, install_id=INSTALL_ID):
        return self.refresh(install_id).json["status"]

    def start_checkout(self, install_id=INSTALL_ID, email=EMAIL):
        return self.post("/checkout", installId=install_id, email=email, plan="monthly")

    def submit_purchase(self, token="token", install_id=INSTALL_ID, store="google"):
        return self.post("/purchases", installId=install_id, store=store, purchaseToken=token)

    def send_notification(self, token="token", message_id=None, secret=WEBHOOK_SECRET):
        message = {"data": token, "messageId": message_id or uuid4().hex}
        return self.post("/webhooks/google", {"Authorization": f"Bearer {secret}"}, message=message)

    def subscribe(self, token="token", install_id=INSTALL_ID, email=EMAIL, **fields):
        account_token = UUID(self.start_checkout(install_id, email).json["accountToken"])
        self._store.add_subscription(token, account_token=account_token, **fields)
        assert self.send_notification(token).status_code == 200

    def request_code(self, email=EMAIL):
        return self.post("/restore", email=email)

    def redeem_code(self, code, email=EMAIL, install_id=OTHER_INSTALL_ID):
        return self.post("/restore", email=email, code=code, installId=install_id)
