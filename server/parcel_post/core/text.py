import re

from anyascii import anyascii


def split_words(text: str) -> list[str]:
    """Return the words of `text` in lower-case ASCII, without accents or punctuation."""
    return re.findall(r"[a-z0-9]+", anyascii(text).lower().replace("'", ""))
