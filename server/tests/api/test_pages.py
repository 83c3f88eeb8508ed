import pytest
from bs4 import BeautifulSoup

OPERATOR_NAME = "<b>Maps & Co</b>"


def test_health_reports_database(client):
    assert client.get("/health").json == {"database": "ok"}


@pytest.mark.parametrize("setting_overrides", [{"operator_name": OPERATOR_NAME}])
@pytest.mark.parametrize("path", ["/terms", "/privacy"])
def test_legal_page_names_operator_as_text(client, path):
    page = BeautifulSoup(client.get(path).text, "html.parser")

    assert f"{OPERATOR_NAME}, support@example.com" in page.get_text()


def test_foreign_origin_gets_no_cors_header(client):
    response = client.get("/plans", headers={"Origin": "https://other.example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers
