from parcel_post.core.text import split_words

COMPANY_WORDS = {
    "and",
    "co",
    "company",
    "enterprise",
    "enterprises",
    "limited",
    "ltd",
    "plc",
    "the",
}
COUNTRY_WORDS = {"nig", "nigeria"}
IGNORED_WORDS = COMPANY_WORDS | COUNTRY_WORDS


def is_same_name(first_name: str, second_name: str) -> bool:
    """Compare names, ignoring case, accents, word order and company suffixes."""
    first_words = _get_significant_words(first_name)
    return bool(first_words) and first_words == _get_significant_words(second_name)


def _get_significant_words(name: str) -> set[str]:
    return set(split_words(name)) - IGNORED_WORDS
