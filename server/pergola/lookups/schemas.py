from pydantic import Field

from pergola.schemas import ResponseModel


class Currency(ResponseModel):
    code: str
    name: str
    symbol: str
    precision: int


class Timezone(ResponseModel):
    name: str = Field(examples=["Europe/Lisbon"])
    country_name: str = Field(description="Empty for UTC.")
    region: str = Field(description="Empty in a country with one zone.", examples=["Azores"])
    utc_offset: str = Field(description="The current offset.", examples=["+05:30"])
