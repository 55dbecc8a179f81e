import secrets
from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request

from pergola.rate_limits.service import RateLimit

EMAIL_CODE_LENGTH = 6
EMAIL_CODE_LIFETIME = timedelta(minutes=10)
AUTHORIZATION_CODE_LIFETIME = timedelta(minutes=2)
REFRESH_TOKEN_LIFETIME = timedelta(days=60)
MAX_ATTEMPT_COUNT = 5

FAILURE_LIMIT = RateLimit("failures_per_address", 10, timedelta(hours=1), "too_many_failures")
ADDRESS_SEND_LIMIT = RateLimit("codes_per_address", 5, timedelta(minutes=15), "too_many_codes")
CLIENT_SEND_LIMIT = RateLimit("codes_per_client", 30, timedelta(minutes=15), "too_many_codes")


def generate_random_code() -> str:
    return str(secrets.randbelow(10**EMAIL_CODE_LENGTH)).zfill(EMAIL_CODE_LENGTH)


@dataclass(frozen=True)
class SignInPolicy:
    """The parts of sign-in that an entry point may replace. No setting changes them."""

    generate_email_code: Callable[[], str] = generate_random_code
    address_send_limit: RateLimit = ADDRESS_SEND_LIMIT
    client_send_limit: RateLimit = CLIENT_SEND_LIMIT


async def get_sign_in_policy(request: Request) -> SignInPolicy:
    policy: SignInPolicy = request.app.state.sign_in_policy
    return policy


SignInPolicyDependency = Annotated[SignInPolicy, Depends(get_sign_in_policy)]
