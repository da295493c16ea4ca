import hmac

from porchlight.core.settings import Settings


def compute_keyed_hash(settings: Settings, value: str) -> str:
    """Hash a low-entropy value so that a copy of the database alone cannot reverse it."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, value.encode(), "sha256").hex()
