import pytest

from tests.support.api_client import get_error


@pytest.fixture
def proxy_count():
    return 0


@pytest.fixture
def setting_overrides(proxy_count):
    return {"api_rate_limit": "2/hour", "trusted_proxy_count": proxy_count}


@pytest.mark.parametrize("path", ["/checkout", "/purchases", "/restore", "/subscription/email"])
def test_route_is_rate_limited(api, path):
    responses = [api.post(path) for _ in range(3)]

    assert [get_error(response)[0] for response in responses] == [422, 422, 429]
    assert "Retry-After" in responses[2].headers


def test_refresh_is_not_rate_limited(api):
    assert {api.refresh().status_code for _ in range(10)} == {200}


@pytest.mark.parametrize(("proxy_count", "expected_status_code"), [(0, 429), (1, 422)])
def test_forwarded_address_counts_only_behind_proxy(api, expected_status_code):
    responses = [api.post("/restore", {"X-Forwarded-For": f"192.0.2.{n}"}) for n in range(3)]

    assert responses[2].status_code == expected_status_code
