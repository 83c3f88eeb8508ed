"""The console's forms. Their messages are shown to the operator."""

from typing import Any

from flask_wtf import FlaskForm
from flask_wtf.file import FileField, FileRequired
from pydantic import TypeAdapter
from wtforms import EmailField, Field, PasswordField, SearchField, StringField, URLField
from wtforms.validators import DataRequired, InputRequired, Length, ValidationError

from ringmark.settings import HttpsUrl

MAX_ALT_TEXT_LENGTH = 150
MAX_TEXT_LENGTH = 2048


def require_text(value: object) -> str:
    """A multipart request can put a file in any field."""
    return value if isinstance(value, str) else ""


def clean_text(value: object) -> str:
    """PostgreSQL rejects NUL in text."""
    return require_text(value).replace("\0", "").strip()


def create_text_field(
    field_type: type[StringField], label: str, missing_message: str, max_length: int
) -> Any:
    validators = [
        DataRequired(missing_message),
        Length(max=max_length, message="Use at most %(max)d characters."),
    ]
    return field_type(label, validators, filters=[clean_text])


class SignInForm(FlaskForm):  # type: ignore[misc]
    email = create_text_field(EmailField, "E-mail", "Enter your e-mail.", MAX_TEXT_LENGTH)
    password = PasswordField(
        "Password", [InputRequired("Enter your password.")], filters=[require_text]
    )


class SearchForm(FlaskForm):  # type: ignore[misc]
    query = create_text_field(
        SearchField,
        "E-mail or store reference",
        "Enter an e-mail or a store reference.",
        MAX_TEXT_LENGTH,
    )


class BannerForm(FlaskForm):  # type: ignore[misc]
    image = FileField("Image", [FileRequired("Choose an image.")])
    alt_text = create_text_field(
        StringField, "Alternative text", "Describe the image.", MAX_ALT_TEXT_LENGTH
    )
    link_url = create_text_field(URLField, "Link", "Enter a link.", MAX_TEXT_LENGTH)

    def validate_link_url(self, field: Field) -> None:
        """Stores the URL in its normalised form, in which markup is percent-encoded."""
        try:
            field.data = str(TypeAdapter(HttpsUrl).validate_python(field.data))
        except ValueError:
            raise ValidationError("Enter a link that starts with https://.") from None
