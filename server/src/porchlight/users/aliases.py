"""Rules that keep one alias from passing for another."""

import unicodedata

import regex

from porchlight.users.errors import AliasInvisibleCharacterError, AliasMixedScriptsError

# Control and format characters, fillers, the blank Braille pattern, and any space but U+0020.
INVISIBLE_CHARACTER = regex.compile(r"[\p{C}\p{Default_Ignorable_Code_Point}\u2800]|[^\S ]")
LATIN_LETTER = regex.compile(r"\p{Latin}")
CYRILLIC_OR_GREEK_LETTER = regex.compile(r"[\p{Cyrillic}\p{Greek}]")


def create_alias_key(alias: str) -> str:
    """Validate `alias` and return the form in which it must be unique."""
    compatible_form = unicodedata.normalize("NFKC", alias)
    if INVISIBLE_CHARACTER.search(compatible_form):
        raise AliasInvisibleCharacterError("alias has an invisible character", field="alias")
    if LATIN_LETTER.search(compatible_form) and CYRILLIC_OR_GREEK_LETTER.search(compatible_form):
        raise AliasMixedScriptsError("alias mixes Latin with Cyrillic or Greek", field="alias")
    return " ".join(unicodedata.normalize("NFKC", compatible_form.casefold()).split())
