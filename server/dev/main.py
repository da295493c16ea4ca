"""The dev entry: the real app with fake senders, an adjustable clock and demo data."""

import argparse
import asyncio
import os
import shutil
import sys

import uvicorn
from asyncpg import PostgresError
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from dev.database import SERVER_DIRECTORY, get_database_url, prepare_database
from dev.demo.seed import seed_demo_data
from dev.environment import DevEnvironment, create_dev_settings
from dev.fakes import FakeClock
from dev.router import create_dev_router
from porchlight.core.settings import ListenerSettings
from porchlight.serving import create_server_config

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="recreate the database and the media")
    parser.add_argument("--database-suffix", default="", help="append to the database's name")
    return parser.parse_args()


async def run_dev_server(database_url: str, *, reset: bool) -> None:
    try:
        await prepare_database(database_url, replace=reset)
    except (OSError, PostgresError, DBAPIError) as error:
        sys.exit(
            "Start PostgreSQL and run `sudo -u postgres createuser --createdb $USER`, or set "
            f"DATABASE_URL. Cause: {str(error).splitlines()[0]}"
        )

    listener = ListenerSettings()
    public_url = os.environ.get("EXPO_PUBLIC_API_URL", f"http://localhost:{listener.api_port}")
    media_directory = SERVER_DIRECTORY / ".media" / str(make_url(database_url).database)
    if reset:
        shutil.rmtree(media_directory, ignore_errors=True)
    settings = create_dev_settings(database_url, public_url, media_directory)
    environment = DevEnvironment(settings, FakeClock())
    environment.app.include_router(create_dev_router(environment))
    environment.app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    await seed_demo_data(environment.runtime)
    environment.message_log.messages.clear()

    print(f"Dev server: {public_url}", flush=True)
    config = create_server_config(environment.app, listener.api_host, listener.api_port)
    await uvicorn.Server(config).serve()


if __name__ == "__main__":
    arguments = parse_arguments()
    asyncio.run(run_dev_server(get_database_url(arguments.database_suffix), reset=arguments.reset))
