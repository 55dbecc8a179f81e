from fastapi import APIRouter
from pydantic import StrictBool

from pergola.access import OwnerDependency
from pergola.database import SessionDependency
from pergola.schemas import RequestModel, ResponseModel
from pergola.statements.service import save_subscription

router = APIRouter(tags=["statements"])


class SubscriptionUpdate(RequestModel):
    enabled: StrictBool


class Subscription(ResponseModel):
    enabled: bool


@router.put("/statements/subscription")
async def update_statement_subscription(
    session: SessionDependency, owner: OwnerDependency, body: SubscriptionUpdate
) -> Subscription:
    """Turn the caller's monthly statement on or off. The first one covers the current month."""
    await save_subscription(session, caller=owner, enabled=body.enabled)
    return Subscription(enabled=body.enabled)
