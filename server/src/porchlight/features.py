"""What each feature contributes to the app."""

from porchlight.account_lifecycle import jobs as account_lifecycle_jobs
from porchlight.account_lifecycle import router as account_lifecycle_router
from porchlight.albums import jobs as albums_jobs
from porchlight.albums import router as albums_router
from porchlight.albums.limits import MAX_PHOTO_BYTES
from porchlight.appointments import jobs as appointments_jobs
from porchlight.appointments import router as appointments_router
from porchlight.auth import jobs as auth_jobs
from porchlight.auth import router as auth_router
from porchlight.calls import availability_router
from porchlight.calls import handlers as calls_handlers
from porchlight.calls import jobs as calls_jobs
from porchlight.connections import router as connections_router
from porchlight.core.jobs import Job
from porchlight.core.media_cleanup import delete_orphaned_files
from porchlight.data_export import router as data_export_router
from porchlight.gatherings import router as gatherings_router
from porchlight.health import router as health_router
from porchlight.listings import jobs as listings_jobs
from porchlight.listings import router as listings_router
from porchlight.localities import router as localities_router
from porchlight.moderation import jobs as moderation_jobs
from porchlight.moderation import router as moderation_router
from porchlight.notifications import jobs as notifications_jobs
from porchlight.notifications import router as notifications_router
from porchlight.outbox import jobs as outbox_jobs
from porchlight.profiles import router as profiles_router
from porchlight.realtime.handlers import register_handshake
from porchlight.relationships import router as relationships_router
from porchlight.safety import jobs as safety_jobs
from porchlight.safety import router as safety_router
from porchlight.signals import jobs as signals_jobs
from porchlight.signals import router as signals_router
from porchlight.voicemails import router as voicemails_router
from porchlight.voicemails.limits import MAX_VOICEMAIL_BYTES
from porchlight.web import router as web_router

ROUTERS = [
    account_lifecycle_router.router,
    albums_router.router,
    appointments_router.router,
    auth_router.router,
    availability_router.router,
    connections_router.router,
    data_export_router.router,
    gatherings_router.router,
    health_router.router,
    listings_router.router,
    localities_router.router,
    moderation_router.router,
    notifications_router.router,
    profiles_router.router,
    relationships_router.router,
    safety_router.router,
    signals_router.router,
    voicemails_router.router,
    web_router.router,
]

# The outbox is last, so that one pass over the list also sends what the other jobs queued.
JOBS = [
    *account_lifecycle_jobs.JOBS,
    *albums_jobs.JOBS,
    *appointments_jobs.JOBS,
    *auth_jobs.JOBS,
    *calls_jobs.JOBS,
    *listings_jobs.JOBS,
    *moderation_jobs.JOBS,
    *notifications_jobs.JOBS,
    *safety_jobs.JOBS,
    *signals_jobs.JOBS,
    Job(delete_orphaned_files, interval_seconds=6 * 3600),
    *outbox_jobs.JOBS,
]

SOCKET_REGISTRATIONS = [
    register_handshake,
    calls_handlers.register_handlers,
]

UPLOAD_LIMITS = {"/photos": MAX_PHOTO_BYTES, "/voicemails": MAX_VOICEMAIL_BYTES}
