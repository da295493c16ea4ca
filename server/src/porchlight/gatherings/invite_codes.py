"""Invite codes use Crockford's base 32, which has no two characters that look alike."""

import re
import secrets
import unicodedata

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 10
GROUP_LENGTH = 5
CONFUSABLE_CHARACTERS = str.maketrans("OIL", "011")
LINK_PATTERN = re.compile(r"/INVITE/([\w-]+)")


def generate_invite_code() -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(CODE_LENGTH))


def format_invite_code(code: str) -> str:
    return f"{code[:GROUP_LENGTH]}-{code[GROUP_LENGTH:]}"


def normalize_invite_code(text: str) -> str:
    """Accept any letter case and separators, or a pasted message that contains the link."""
    text = unicodedata.normalize("NFKC", text).upper()
    if link := LINK_PATTERN.search(text):
        text = link[1]
    return re.sub(r"[^0-9A-Z]", "", text).translate(CONFUSABLE_CHARACTERS)
