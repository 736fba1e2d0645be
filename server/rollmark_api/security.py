import hashlib
import secrets
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

MAX_CONCURRENT_HASHES = 2
ARGON2_MEMORY_KIB = 19 * 1024

PASSWORD_HASHER = PasswordHasher(time_cost=2, memory_cost=ARGON2_MEMORY_KIB, parallelism=1)
# The C allocator keeps Argon2's freed buffer for each thread that has hashed. On the request
# threads that adds up to hundreds of MiB, so hashing has threads of its own.
HASHING_EXECUTOR = ThreadPoolExecutor(max_workers=MAX_CONCURRENT_HASHES)


def normalize_unicode(text: str) -> str:
    """Keyboards differ in whether they type an accented letter as one code point or two."""
    return unicodedata.normalize("NFC", text)


def hash_password(password: str) -> str:
    return HASHING_EXECUTOR.submit(PASSWORD_HASHER.hash, normalize_unicode(password)).result()


def verify_password(password_hash: str, password: str) -> bool:
    candidate = normalize_unicode(password)
    try:
        return HASHING_EXECUTOR.submit(PASSWORD_HASHER.verify, password_hash, candidate).result()
    except VerifyMismatchError:
        return False


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    """A token has 256 random bits, so a fast hash without a salt is sufficient."""
    return hashlib.sha256(token.encode()).hexdigest()
