from datetime import timedelta

MAX_PHOTO_BYTES = 15 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
MAX_PHOTOS_PER_MEMBER = 200

SELECTION_WINDOW = timedelta(days=7)
"""How long after a gathering's `end_at` its attendees can opt in and select each other."""
