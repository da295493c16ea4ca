"""Arranges members, time and rows for a test."""

from contextlib import AsyncExitStack, contextmanager
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import httpx
from sqlalchemy import delete, event, select, text, update

from porchlight.connections.models import ConnectionSource
from porchlight.connections.service import connect_users
from porchlight.users.models import Block, User, UserStatus
from porchlight.users.sessions import create_session
from tests.support.sockets import RecordingSocket

# A Thursday, 13:00 in Berlin.
START_TIME = datetime(2027, 1, 14, 12, 0, tzinfo=UTC)

INACTIVE_STATUSES = [UserStatus.SUSPENDED, UserStatus.DELETION_PENDING]

PROFILE = {
    "bio": "Reads on trams.",
    "interests": ["books", "hiking", "film"],
    "publicInterests": ["books", "hiking"],
}
SIGN_UP = {**PROFILE, "birthDate": "1990-05-17", "timeZone": "Europe/Berlin", "termsAccepted": True}

COUNT_LOCK_WAITERS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


class ApiClient(httpx.AsyncClient):
    """An HTTP client with the `token`, `identifier`, `id` and `alias` of its member, if any."""

    async def get_json(self, path, **params):
        return (await self.get(path, params=params)).raise_for_status().json()

    async def get_items(self, path, **params):
        return (await self.get_json(path, **params))["items"]

    async def get_pages(self, path, **params):
        """Follow `nextCursor` to the end, and return each page's items."""
        pages = [await self.get_json(path, **params)]
        while cursor := pages[-1]["nextCursor"]:
            pages.append(await self.get_json(path, **params, cursor=cursor))
        return [page["items"] for page in pages]

    async def get_profile(self):
        return (await self.get_json("/me"))["profile"]


class Harness:
    def __init__(self, environment):
        self.environment = environment
        self.runtime = environment.runtime
        self.exit_stack = AsyncExitStack()
        self.anonymous = self.create_client()

    @property
    def now(self):
        return self.environment.clock.now()

    def create_client(self, token=None):
        client = ApiClient(
            base_url=self.runtime.settings.public_url,
            headers={"Authorization": f"Bearer {token}"} if token else {},
            # The server is plain HTTP on loopback, and loading certificates is slow.
            verify=False,
            trust_env=False,
            timeout=30,
        )
        client.token = token
        self.exit_stack.push_async_callback(client.aclose)
        return client

    def copy_member(self, member):
        """Return a client of this harness for a member whom another harness created."""
        client = self.create_client(member.token)
        client.identifier, client.id, client.alias = member.identifier, member.id, member.alias
        return client

    async def sign_in(self, identifier):
        async with self.runtime.open_context() as context:
            client = self.create_client(create_session(context, identifier))
        client.identifier = identifier
        return client

    async def create_member(self, alias, identifier=None, **overrides):
        member = await self.sign_in(identifier or f"{alias}@example.com")
        response = await member.post("/me/profile", json={**SIGN_UP, "alias": alias, **overrides})
        member.id = response.raise_for_status().json()["id"]
        member.alias = alias
        return member

    async def open_socket(self, member):
        socket = RecordingSocket(self.runtime)
        self.exit_stack.push_async_callback(socket.client.disconnect)
        await socket.connect(member.token)
        return socket

    async def advance_clock(self, **duration):
        """Take `timedelta` arguments, and run every job. With none, only run the jobs."""
        await self.environment.advance_clock(timedelta(**duration))

    def advance_clock_without_jobs(self, **duration):
        self.environment.clock.offset += timedelta(**duration)

    def list_messages(self, recipient):
        """Return bodies, newest first. `recipient` is an identifier, or a user id for pushes."""
        return [message.body for message in self.environment.message_log.list_messages(recipient)]

    def get_latest_code(self, identifier):
        return self.list_messages(identifier)[0][:6]

    async def list_rows(self, model):
        async with self.runtime.open_context() as context:
            return (await context.session.scalars(select(model))).all()

    async def count_lock_waiters(self):
        async with self.runtime.open_context() as context:
            return await context.session.scalar(COUNT_LOCK_WAITERS)

    async def delete_rows(self, *models):
        async with self.runtime.open_context() as context:
            for model in models:
                await context.session.execute(delete(model))

    def list_media_files(self):
        return [path for path in self.runtime.settings.media_directory.rglob("*") if path.is_file()]

    async def update_user(self, member, **values):
        async with self.runtime.open_context() as context:
            await context.session.execute(update(User).where(User.id == member.id).values(**values))

    async def insert_block(self, blocker, blocked):
        """Store the row alone, without the consequences that the block route adds."""
        async with self.runtime.open_context() as context:
            context.session.add(
                Block(blocker_id=blocker.id, blocked_id=blocked.id, created_at=self.now)
            )

    async def create_connection(self, first, second):
        async with self.runtime.open_context() as context:
            user = await context.session.get(User, first.id)
            connection = await connect_users(context, user, UUID(second.id), ConnectionSource.WAVE)
        return str(connection.id)

    @contextmanager
    def record_statements(self):
        """Yield a list that collects `(sql, parameters)` for each statement."""
        statements = []

        def record_statement(_connection, _cursor, sql, parameters, *_details):
            statements.append((sql, parameters))

        engine = self.runtime.engine.sync_engine
        event.listen(engine, "before_cursor_execute", record_statement)
        try:
            yield statements
        finally:
            event.remove(engine, "before_cursor_execute", record_statement)


def create_idempotency_header():
    return {"Idempotency-Key": str(uuid4())}


def get_error(response):
    return response.status_code, response.json()["code"]
