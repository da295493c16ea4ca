"""The production entry: `python -m porchlight.main`. It exits if a required setting is missing."""

import sys

import uvicorn
from pydantic import ValidationError
from pydantic_settings import SettingsConfigDict

from porchlight.adapters.disk_storage import DiskMediaStorage
from porchlight.adapters.interfaces import Adapters
from porchlight.adapters.sms_gateway import GatewaySmsSender
from porchlight.adapters.smtp import SmtpEmailSender
from porchlight.app import create_app
from porchlight.core.clock import SystemClock
from porchlight.core.logs import configure_logging
from porchlight.core.settings import DeliverySettings, ListenerSettings, Settings
from porchlight.realtime.push import SocketPushSender
from porchlight.realtime.server import create_socket_server
from porchlight.serving import create_server_config


class ProductionSettings(Settings, DeliverySettings, ListenerSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)


def load_settings() -> ProductionSettings:
    try:
        return ProductionSettings()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        sys.exit("\n".join(problems))


def run_server() -> None:
    settings = load_settings()
    configure_logging()
    socket_server = create_socket_server(settings)
    adapters = Adapters(
        clock=SystemClock(),
        email_sender=SmtpEmailSender(settings),
        sms_sender=GatewaySmsSender(settings),
        push_sender=SocketPushSender(socket_server),
        media_storage=DiskMediaStorage(settings.media_directory),
        socket_server=socket_server,
    )
    app = create_app(settings, adapters)
    uvicorn.Server(create_server_config(app, settings.api_host, settings.api_port)).run()


if __name__ == "__main__":
    run_server()
