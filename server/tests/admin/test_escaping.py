"""Markup in any field stays text."""

import pytest

from tests.support.console_client import get_text, parse_page

MARKUP = "\"'><marquee>{{7*7}}</marquee>"


def parse_escaped_page(response):
    page = parse_page(response)
    assert page.find("marquee") is None
    return page


def test_sign_in_email_stays_text(browser):
    page = parse_escaped_page(browser.sign_in(MARKUP, MARKUP))

    assert page.find(id="email")["value"] == MARKUP


def test_search_query_stays_text(console):
    page = parse_escaped_page(console.post("/admin/search", query=MARKUP))

    assert page.find(id="query")["value"] == MARKUP


@pytest.mark.parametrize("field_name", ["alt_text", "link_url"])
def test_rejected_banner_field_stays_text(console, field_name):
    page = parse_escaped_page(console.upload_banner(b"", **{field_name: MARKUP}))

    assert page.find(id=field_name)["value"] == MARKUP


def test_saved_banner_stays_text(console):
    response = console.upload_banner(
        file_name="<marquee>.png", alt_text=MARKUP, link_url=f"https://example.com/#{MARKUP}"
    )

    assert parse_escaped_page(response).select_one(".banner img")["alt"] == MARKUP
    assert get_text(response, ".banner .body").startswith(MARKUP)


def test_store_reference_stays_text(api, console):
    api.subscribe(MARKUP)
    path = parse_page(console.get("/admin/")).select_one("a.row")["href"]

    assert MARKUP in parse_escaped_page(console.get(path)).get_text()
