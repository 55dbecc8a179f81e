import base64
import hashlib
import hmac
from typing import Literal

from pergola.config import Settings

Purpose = Literal["email_code", "authorization_code", "refresh_token", "successor_token"]


def compute_hmac(settings: Settings, purpose: Purpose, value: str) -> str:
    """Hash with the secret key, so that a database dump cannot be searched for a 6-digit code.

    `purpose` keeps a token's stored hash distinct from its successor.
    """
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), hashlib.sha256).hexdigest()


def compute_code_challenge(code_verifier: str) -> str:
    """Apply PKCE's S256 transformation (RFC 7636, section 4.2)."""
    digest = hashlib.sha256(code_verifier.encode()).digest()
    return base64.urlsafe_b64encode(digest).decode().rstrip("=")
