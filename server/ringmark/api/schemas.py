"""Base class and field types of the API's schemas."""

from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, ConfigDict, EmailStr, Field
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """Attributes are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


def normalize_email(email: str) -> str:
    """Lowercase the whole address. `EmailStr` lowercases only the domain."""
    if not email.rpartition("@")[0].isascii():
        raise ValueError("the part before the @ must be ASCII")
    return email.lower()


Email = Annotated[EmailStr, AfterValidator(normalize_email)]
InstallId = Annotated[UUID, Field(description="The install's random id, a bearer credential.")]
