"""The steps of the sign-in flow, as the page and the app perform them."""

import re
from urllib.parse import parse_qsl, urlsplit
from uuid import uuid4

from tests.factories import read_json

# The example pair of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
SIGN_IN_PARAMETERS = {
    "redirect_uri": "com.pergola.app://auth",
    "state": "state-1",
    "code_challenge": "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM",
}


def generate_email():
    return f"{uuid4().hex}@example.com"


def extract_code(text):
    return re.search(r"\b\d{6}\b", text)[0]


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


class SignInFlow:
    """`read_latest_email(recipient)` returns the text of the newest email to that address."""

    def __init__(self, client, read_latest_email):
        self.client = client
        self.read_latest_email = read_latest_email
        self.email = generate_email()

    async def request_code(self, **fields):
        body = {**SIGN_IN_PARAMETERS, "email": self.email, **fields}
        return await self.client.post("/auth/code", json=body)

    async def obtain_attempt(self, **fields):
        """Request a code, and return the body that verifies it."""
        receipt = read_json(await self.request_code(**fields))
        return {**receipt, "code": extract_code(self.read_latest_email(self.email))}

    async def verify_code(self, attempt):
        return await self.client.post("/auth/verify", json=attempt)

    async def verify_wrong_code(self, attempt):
        wrong_code = "111111" if attempt["code"] == "000000" else "000000"
        return await self.verify_code({**attempt, "code": wrong_code})

    async def obtain_authorization_code(self):
        redirect = read_json(await self.verify_code(await self.obtain_attempt()))
        return parse_query(redirect["redirect_url"])["code"]

    async def exchange_code(self, code, code_verifier=CODE_VERIFIER):
        body = {"code": code, "code_verifier": code_verifier}
        return await self.client.post("/auth/token", json=body)

    async def obtain_tokens(self):
        return read_json(await self.exchange_code(await self.obtain_authorization_code()))

    async def refresh_tokens(self, tokens):
        body = {"refresh_token": tokens["refresh_token"]}
        return await self.client.post("/auth/refresh", json=body)

    async def get_profile(self, tokens):
        headers = {"Authorization": f"Bearer {tokens['access_token']}"}
        return await self.client.get("/me", headers=headers)
