"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    database_url: str


class ListenerSettings(BaseSettings):
    api_host: str = "127.0.0.1"
    api_port: int = 8000


class Settings(DatabaseSettings):
    database_timeout_seconds: float = Field(default=5, gt=0)
    secret_key: SecretStr = Field(min_length=32)
    public_url: str
    media_directory: Path
    operator_name: str
    operator_address: str
    support_email: str
    moderation_terms: list[str] = []
    hourly_codes_per_client_address: int = 100
    redis_url: str | None = None


class DeliverySettings(BaseSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_start_tls: bool = True
    smtp_sender: str
    sms_gateway_url: str
    sms_gateway_token: SecretStr
