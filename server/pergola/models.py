"""Imports every model module, so that `metadata` describes the whole schema."""

import pergola.auth.models
import pergola.blocks.models
import pergola.bookings.models
import pergola.inventory.models
import pergola.members.models
import pergola.orgs.models
import pergola.properties.models
import pergola.rate_limits.models
import pergola.stats.models  # noqa: F401
from pergola.database import Base

metadata = Base.metadata
