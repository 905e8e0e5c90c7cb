import bcrypt

from mantel.config import get_settings
from mantel.threads import run_in_thread

# bcrypt's own limit.
MAX_PASSWORD_BYTES = 72


def hash_password(password: str) -> str:
    salt = bcrypt.gensalt(get_settings().bcrypt_rounds)
    return run_in_thread(lambda: bcrypt.hashpw(password.encode(), salt)).decode()


def verify_password(password: str, password_hash: str | None) -> bool:
    if password_hash is None or len(password.encode()) > MAX_PASSWORD_BYTES:
        return False
    return run_in_thread(lambda: bcrypt.checkpw(password.encode(), password_hash.encode()))
