"""Signed-in API clients, created directly in the database."""

from uuid import UUID, uuid4

import httpx2

from pergola.auth.access_tokens import create_access_token
from pergola.auth.models import User
from pergola.members.models import Member, MemberRole, MemberStatus
from pergola.orgs.models import Organisation


class UserClient(httpx2.AsyncClient):
    """Signs each request with a new access token, so that a test can move the clock."""

    def __init__(self, *, settings, user, member=None, **client_options):
        super().__init__(auth=self.sign_request, **client_options)
        self.settings = settings
        self.user = user
        self.member = member
        if member:
            self.headers["X-Org-Id"] = str(member.org_id)

    def sign_request(self, request):
        access_token = create_access_token(self.user.subject, self.settings)
        request.headers["Authorization"] = f"Bearer {access_token}"
        return request


class Accounts:
    """Creates clients that call `app` in process, or the server at `base_url` when given."""

    def __init__(self, app, base_url=None):
        self.app = app
        self.client_options = (
            {"base_url": base_url, "timeout": 30, "trust_env": False}
            if base_url
            else {"base_url": "http://testserver", "transport": httpx2.ASGITransport(app)}
        )

    def create_anonymous(self):
        return httpx2.AsyncClient(**self.client_options)

    async def create_user(self, email=None):
        user = await self.save_record(User(email=email or f"{uuid4().hex}@example.com"))
        return self.create_client(user)

    async def create_owner(self, currency="EUR", timezone="UTC"):
        org = Organisation(name="Costa Stays", currency=currency, timezone=timezone)
        await self.save_record(org)
        return await self.create_member(org.id, MemberRole.OWNER)

    async def create_staff(self, owner, properties=()):
        return await self.create_member(owner.member.org_id, MemberRole.STAFF, properties)

    async def create_member(self, org_id, role, properties=()):
        user = (await self.create_user()).user
        member = Member(
            org_id=org_id,
            user_subject=user.subject,
            email=user.email,
            role=role,
            property_ids=[UUID(item["id"]) for item in properties],
            status=MemberStatus.ACTIVE,
        )
        return self.create_client(user, await self.save_record(member))

    def create_client(self, user, member=None):
        return UserClient(
            settings=self.app.state.settings, user=user, member=member, **self.client_options
        )

    async def save_record(self, record):
        async with self.app.state.session_factory.begin() as session:
            session.add(record)
        return record
