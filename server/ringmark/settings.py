"""Typed settings, read from the environment. docs/server.md describes each variable."""

from typing import Annotated, Literal, Self

from pydantic import (
    AnyUrl,
    BaseModel,
    DirectoryPath,
    EmailStr,
    Field,
    FilePath,
    RedisDsn,
    SecretStr,
    UrlConstraints,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

from ringmark.stores.base import Plan

HttpsUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["https"], host_required=True)]
NonEmptyText = Annotated[str, Field(min_length=1)]


class SettingsGroup(BaseModel, extra="forbid", hide_input_in_errors=True):
    """Variables that share a prefix, such as SMTP__HOST. An unknown one is an error."""


class SmtpSettings(SettingsGroup):
    host: NonEmptyText
    port: int = 587
    security: Literal["starttls", "tls"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: EmailStr


class AppStoreSettings(SettingsGroup):
    """There is no environment setting: Xcode and LocalTesting skip signature verification."""

    bundle_id: NonEmptyText
    app_apple_id: int
    issuer_id: NonEmptyText
    key_id: NonEmptyText
    private_key_file: FilePath
    root_certificate_directory: DirectoryPath
    production_api_url: str = "https://api.storekit.apple.com"
    sandbox_api_url: str = "https://api.storekit-sandbox.apple.com"


class GooglePlaySettings(SettingsGroup):
    package_name: NonEmptyText
    service_account_file: FilePath
    push_audience: NonEmptyText
    push_service_account_email: NonEmptyText
    api_url: str = "https://androidpublisher.googleapis.com"
    certificates_url: str = "https://www.googleapis.com/oauth2/v1/certs"


class Settings(BaseSettings):
    """What `create_app` needs."""

    model_config = SettingsConfigDict(env_nested_delimiter="__", hide_input_in_errors=True)

    secret_key: SecretStr = Field(min_length=32)
    operator_name: NonEmptyText
    operator_email: EmailStr
    public_url: HttpsUrl | None = None
    database_url: str = "sqlite:///ringmark.sqlite3"
    redis_url: RedisDsn | None = None
    trusted_proxy_count: int = Field(default=0, ge=0)

    monthly_product_id: NonEmptyText = "ringmark_premium_monthly"
    annual_product_id: NonEmptyText = "ringmark_premium_annual"
    monthly_display_price: NonEmptyText = "$2.99"
    annual_display_price: NonEmptyText = "$19.99"

    store_timeout_seconds: float = Field(default=5, gt=0)
    api_rate_limit: NonEmptyText = "20/minute;200/hour"
    sign_in_rate_limit: NonEmptyText = "5/minute;30/hour"

    @property
    def plans_by_product_id(self) -> dict[str, Plan]:
        return {self.monthly_product_id: Plan.MONTHLY, self.annual_product_id: Plan.ANNUAL}


class ProductionSettings(Settings):
    """Adds the services that a deployment cannot run without."""

    public_url: HttpsUrl
    redis_url: RedisDsn
    smtp: SmtpSettings
    app_store: AppStoreSettings | None = None
    google_play: GooglePlaySettings | None = None

    @model_validator(mode="after")
    def require_store(self) -> Self:
        if self.app_store is None and self.google_play is None:
            raise ValueError("set the APP_STORE__* variables, the GOOGLE_PLAY__* ones, or both")
        return self
