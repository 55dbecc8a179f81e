from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, StringConstraints

from pergola.schemas import EmailAddress, RequestModel, ResponseModel

PrintableText = Annotated[str, StringConstraints(max_length=512, pattern=r"^[ -~]+$")]
Credential = Annotated[str, StringConstraints(min_length=1, max_length=512)]


class SignInParameters(BaseModel):
    redirect_uri: PrintableText
    state: PrintableText
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$")
    code_challenge_method: Literal["S256"] = "S256"


class EmailCodeRequest(SignInParameters, RequestModel):
    email: EmailAddress


class EmailCodeReceipt(ResponseModel):
    request_id: UUID


class EmailCodeAttempt(RequestModel):
    request_id: UUID
    code: Credential


class SignInRedirect(ResponseModel):
    redirect_url: str


class TokenRequest(RequestModel):
    code: Credential
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")


class RefreshRequest(RequestModel):
    refresh_token: Credential


class TokenPair(ResponseModel):
    access_token: str
    refresh_token: str
    expires_in: int = Field(description="The access token's lifetime in seconds.")
