"""Generation and normalization of a practice's join code."""

import secrets

JOIN_CODE_LENGTH = 8
# Omits the look-alike groups 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V.
JOIN_CODE_ALPHABET = "34679ACDEFGHJKMNPRTWXY"


def generate_join_code() -> str:
    return "".join(secrets.choice(JOIN_CODE_ALPHABET) for _ in range(JOIN_CODE_LENGTH))


def normalize_join_code(join_code: str) -> str:
    """Return `join_code` in upper case, without whitespace or hyphens."""
    return "".join(join_code.replace("-", " ").split()).upper()
