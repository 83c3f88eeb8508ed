import pytest

from canned_entitlements import app


def post_refresh(prefix):
    return app.test_client().post(f"/{prefix}/entitlement/refresh")


@pytest.mark.parametrize("status", ["none", "active", "grace", "expired"])
def test_prefix_selects_status(status):
    assert post_refresh(status).json["status"] == status


@pytest.mark.parametrize("status_code", [404, 408, 429, 500, 503])
def test_prefix_selects_error(status_code):
    assert post_refresh(f"status-{status_code}").status_code == status_code


def test_slow_prefix_outlasts_app_timeout(monkeypatch):
    delays = []
    monkeypatch.setattr("time.sleep", delays.append)

    assert post_refresh("slow").json["status"] == "active"
    assert delays[0] > 8


def test_captive_portal_sends_html():
    response = post_refresh("captive-portal")

    assert (response.status_code, response.mimetype) == (200, "text/html")
