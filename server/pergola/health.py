from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from pergola.database import SessionDependency
from pergola.schemas import ResponseModel

router = APIRouter(tags=["health"])


class Health(ResponseModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(session: SessionDependency) -> Health:
    await session.execute(text("SELECT 1"))
    return Health()
