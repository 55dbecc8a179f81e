import secrets
from base64 import urlsafe_b64encode
from datetime import timedelta

import jwt
import pytest

from pergola.dates import get_now
from tests.factories import read_json


@pytest.fixture
def claims(owner):
    return {"sub": owner.user.subject, "exp": get_now() + timedelta(minutes=5)}


@pytest.fixture
def secret(settings):
    return settings.secret_key.get_secret_value()


def encode_token(claims, secret, algorithm="HS256"):
    return {"access_token": jwt.encode(claims, jwt.Key.from_secret(secret, algorithm), algorithm)}


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 200), (15, 401)])
async def test_access_token_lasts_fifteen_minutes(sign_in, clock, elapsed_minutes, expected_status):
    tokens = await sign_in.obtain_tokens()
    clock.shift(timedelta(minutes=elapsed_minutes))

    assert (await sign_in.get_profile(tokens)).status_code == expected_status


async def test_request_without_a_token_is_refused(sign_in):
    assert read_json(await sign_in.client.get("/me"), 401)["code"] == "token_missing"


async def test_token_signed_with_another_key_is_refused(sign_in, claims):
    tokens = encode_token(claims, secrets.token_hex())

    assert (await sign_in.get_profile(tokens)).status_code == 401


async def test_token_signed_with_another_algorithm_is_refused(sign_in, claims, secret):
    tokens = encode_token(claims, secret, "HS512")

    assert (await sign_in.get_profile(tokens)).status_code == 401


async def test_unsigned_token_is_refused(sign_in, claims, secret):
    header = urlsafe_b64encode(b'{"alg":"none"}').decode().rstrip("=")
    payload = encode_token(claims, secret)["access_token"].split(".")[1]

    assert (await sign_in.get_profile({"access_token": f"{header}.{payload}."})).status_code == 401


async def test_token_without_an_expiry_is_refused(sign_in, claims, secret):
    tokens = encode_token({"sub": claims["sub"]}, secret)

    assert (await sign_in.get_profile(tokens)).status_code == 401
