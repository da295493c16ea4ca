from porchlight.core.context import Context


def create_public_url(context: Context, path: str) -> str:
    """`path` starts with a slash. The `public_url` setting may end with one."""
    return context.settings.public_url.rstrip("/") + path
