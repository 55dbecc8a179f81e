from fastapi import APIRouter, Depends

from pergola.auth.access_tokens import get_user_subject
from pergola.lookups import service
from pergola.lookups.schemas import Currency, Timezone
from pergola.schemas import ItemList

router = APIRouter(tags=["lookups"], dependencies=[Depends(get_user_subject)])


@router.get("/currencies")
async def list_currencies() -> ItemList[Currency]:
    return ItemList(items=service.list_currencies())


@router.get("/timezones")
async def list_timezones() -> ItemList[Timezone]:
    return ItemList(items=service.list_timezones())
