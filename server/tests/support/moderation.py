import re

from porchlight.moderation.models import Report
from porchlight.moderation.staff import grant_access
from porchlight.relationships.schemas import TargetType
from tests.support.albums import create_attended_gathering, upload_photo
from tests.support.gatherings import create_gathering
from tests.support.harness import create_idempotency_header
from tests.support.listings import create_listing, create_response
from tests.support.signals import start_signal
from tests.support.voicemails import create_voicemail

CSRF_FIELD = re.compile(r'name="csrf_token" value="(\w+)"')
TARGET_TYPES = [target_type.value for target_type in TargetType]


async def create_target(harness, target_type, *, owner, viewer):
    """Return the id of something by `owner` that `viewer` can see."""
    match target_type:
        case "user":
            return owner.id
        case "signal":
            return await start_signal(owner)
        case "listing":
            return await create_listing(owner)
        case "listingResponse":
            return await create_response(viewer, owner, await create_listing(viewer))
        case "gathering":
            return await create_gathering(owner)
        case "photo":
            gathering_id = await create_attended_gathering(viewer, owner)
            return (await upload_photo(owner, gathering_id))["id"]
        case "voicemail":
            return await create_voicemail(harness, owner, viewer)


async def post_block(member, target_id, target_type="user"):
    return await member.post("/blocks", json={"targetType": target_type, "targetId": target_id})


async def create_block(member, target_id, target_type="user"):
    (await post_block(member, target_id, target_type)).raise_for_status()


async def post_report(member, target_id, target_type="user", *, headers=None, **overrides):
    body = {"targetType": target_type, "targetId": target_id, "reason": "harassment", **overrides}
    return await member.post("/reports", json=body, headers=headers or create_idempotency_header())


async def list_reports(harness):
    """Return the rows in order of arrival."""
    return sorted(await harness.list_rows(Report), key=lambda report: report.number)


async def create_report(harness, member, target_id, target_type="user", **overrides):
    (await post_report(member, target_id, target_type, **overrides)).raise_for_status()
    return (await list_reports(harness))[-1]


class ConsoleBrowser:
    """Keeps cookies, and submits forms with the CSRF token of the last page that had one."""

    def __init__(self, harness):
        self.harness = harness
        self.client = harness.create_client()
        self.csrf_token = ""

    async def open_page(self, path):
        response = await self.client.get(f"/console{path}")
        if match := CSRF_FIELD.search(response.text):
            self.csrf_token = match[1]
        return response

    async def read_page(self, path=""):
        return (await self.open_page(path)).raise_for_status().text

    async def submit_form(self, path, **fields):
        data = {"csrf_token": self.csrf_token, **fields}
        return await self.client.post(f"/console{path}", data=data)

    async def request_code(self, email):
        await self.open_page("/sign-in")
        return await self.submit_form("/sign-in", email=email)

    async def sign_in(self, email):
        await self.request_code(email)
        code = self.harness.get_latest_code(email)
        response = await self.submit_form("/verify", email=email, code=code)
        await self.open_page("")
        return response

    async def resolve_report(self, report, outcome, **fields):
        return await self.submit_form(f"/reports/{report.id}/resolve", outcome=outcome, **fields)


async def grant_staff_access(harness, email):
    async with harness.runtime.open_context() as context:
        await grant_access(context.session, email, context.now)


async def create_moderator(harness, email="moderator@example.com"):
    await grant_staff_access(harness, email)
    browser = ConsoleBrowser(harness)
    await browser.sign_in(email)
    return browser
