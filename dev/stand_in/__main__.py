"""Starts the stand-in: `poetry -P server run python -m dev.stand_in`.

Environment: API_HOST, API_PORT, PREVIEW_PORT and LAN_HOST.
"""

import uvicorn

from dev.logins import SIGN_IN_CODE
from dev.server import NetworkSettings, allow_preview_origins
from dev.stand_in.app import create_stand_in

network = NetworkSettings()
print(
    f"Stand-in API: http://{network.lan_host}:{network.api_port} (switches: PUT /switches)\n"
    f"Sign-in code for any address: {SIGN_IN_CODE}",
    flush=True,
)
uvicorn.run(
    allow_preview_origins(create_stand_in(network), network),
    host=network.api_host,
    port=network.api_port,
    log_level="warning",
)
