from io import BytesIO

import pytest
from PIL import ExifTags, Image

from ringmark.ads.models import Banner
from tests.support.console_client import create_image, get_text, parse_page
from tests.support.databases import read_rows

BAD_FILES = {
    "text": (b"not an image", "isn't a readable image"),
    "svg": (b'<svg xmlns="http://www.w3.org/2000/svg"/>', "isn't a readable image"),
    "empty": (b"", "isn't a readable image"),
    "truncated": (create_image()[:-60], "isn't a readable image"),
    "one-pixel-high": (create_image(size=(20000, 1)), "too thin"),
    "over-5-mb": (create_image().ljust(5 * 1024 * 1024 + 1), "over 5 MB"),
    "over-25-megapixels": (create_image(size=(5001, 5000), mode="1"), "over 25 megapixels"),
    "decompression-bomb": (create_image(size=(14000, 14000), mode="1"), "over 25 megapixels"),
}


def list_ads(client):
    return client.get("/ads").json["banners"]


def download_image(client):
    return client.get(list_ads(client)[0]["imageUrl"]).data


@pytest.fixture
def banner(client, console):
    console.upload_banner()
    return list_ads(client)[0]


@pytest.mark.parametrize("setting_overrides", [{"public_url": "https://api.example.com"}])
def test_uploaded_banner_is_listed(banner):
    assert banner == {
        "id": banner["id"],
        "imageUrl": f"https://api.example.com/ads/{banner['id']}/image",
        "altText": "Bike repairs",
        "linkUrl": "https://example.com/bikes",
    }


def test_ads_set_no_cookie(client, banner):
    assert "Set-Cookie" not in client.get("/ads").headers
    assert "Set-Cookie" not in client.get(banner["imageUrl"]).headers


@pytest.mark.parametrize(
    ("image_format", "mode"), [("PNG", "RGBA"), ("JPEG", "CMYK"), ("GIF", "P"), ("WEBP", "RGB")]
)
def test_image_is_scaled_down_and_reencoded(client, console, image_format, mode):
    console.upload_banner(create_image(image_format, (2560, 400), mode))

    image = Image.open(BytesIO(download_image(client)))

    assert (image.format, image.size) == ("WEBP", (1280, 200))


def test_metadata_is_dropped_after_rotation(client, console):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    exif[ExifTags.Base.Orientation] = 6
    console.upload_banner(create_image("JPEG", (50, 320), exif=exif, xmp=b"private") + b"private")

    data = download_image(client)

    assert b"private" not in data
    assert Image.open(BytesIO(data)).size == (320, 50)


def test_file_of_exactly_5_mb_is_accepted(console):
    assert console.upload_banner(create_image().ljust(5 * 1024 * 1024)).status_code == 200


@pytest.mark.parametrize(("data", "expected_message"), BAD_FILES.values(), ids=BAD_FILES)
def test_bad_file_gets_message_and_keeps_values(client, console, data, expected_message):
    response = console.upload_banner(data)

    assert expected_message in get_text(response, ".error")
    page = parse_page(response)
    assert page.find(id="alt_text")["value"] == "Bike repairs"
    assert page.find(id="link_url")["value"] == "https://example.com/bikes"
    assert list_ads(client) == []


@pytest.mark.parametrize("link_url", ["http://example.com", "javascript:alert(1)", "https://", "x"])
def test_link_must_be_https(console, link_url):
    response = console.upload_banner(link_url=link_url)

    assert get_text(response, ".error") == "Enter a link that starts with https://."


def test_alternative_text_is_required(console):
    assert get_text(console.upload_banner(alt_text=" "), ".error") == "Describe the image."


def test_file_name_is_sanitized(app, console):
    console.upload_banner(file_name="../../spring sale.png")

    assert read_rows(app, Banner)[0].file_name == "spring_sale.png"


def test_paused_banner_is_visible_to_operator_only(client, console, banner):
    response = console.post(f"/admin/banners/{banner['id']}/pause")

    assert list_ads(client) == []
    assert client.get(banner["imageUrl"]).status_code == 404
    assert console.get(parse_page(response).select_one(".banner img")["src"]).status_code == 200


def test_resumed_banner_is_listed(client, console, banner):
    console.post(f"/admin/banners/{banner['id']}/pause")
    console.post(f"/admin/banners/{banner['id']}/resume")

    assert list_ads(client) == [banner]


def test_deleted_banner_is_removed(app, console, banner):
    console.post(f"/admin/banners/{banner['id']}/delete")

    assert read_rows(app, Banner) == []
