from io import BytesIO

from bs4 import BeautifulSoup
from PIL import Image

OPERATOR_EMAIL = "admin@example.com"
OPERATOR_PASSWORD = "a long test password"


def parse_page(response):
    return BeautifulSoup(response.text, "html.parser")


def get_text(response, selector="main"):
    return " ".join(
        " ".join(node.get_text() for node in parse_page(response).select(selector)).split()
    )


def create_image(image_format="PNG", size=(640, 100), mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


def run_operator_command(app, command, email=OPERATOR_EMAIL, password=OPERATOR_PASSWORD):
    arguments = ["operators", command, email]
    return app.test_cli_runner().invoke(args=arguments, input=f"{password}\n{password}\n")


class ConsoleClient:
    """One browser: it keeps its cookies, follows redirects and sends the CSRF token."""

    def __init__(self, app):
        self.client = app.test_client()

    def get(self, path):
        return self.client.get(path, follow_redirects=True)

    def post(self, path, **fields):
        token = parse_page(self.get("/admin/banners")).find(attrs={"name": "csrf_token"})["value"]
        return self.client.post(path, data={"csrf_token": token, **fields}, follow_redirects=True)

    def sign_in(self, email=OPERATOR_EMAIL, password=OPERATOR_PASSWORD):
        return self.post("/admin/sign-in", email=email, password=password)

    def is_signed_in(self):
        return self.client.get("/admin/").status_code == 200

    def upload_banner(self, image=None, file_name="banner.png", **overrides):
        fields = {"alt_text": "Bike repairs", "link_url": "https://example.com/bikes"} | overrides
        upload = (BytesIO(create_image() if image is None else image), file_name)
        return self.post("/admin/banners", image=upload, **fields)
