import re
import secrets

# Without 0, O, 1, I and L, which are easily confused.
ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"
CODE_LENGTH = 8


def generate_invite_code() -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(CODE_LENGTH))


def normalize_invite_code(text: str) -> str:
    return re.sub(r"[^A-Z0-9]", "", text.upper())
