from datetime import timedelta

from pergola.auth.cleanup import delete_expired_credentials
from pergola.rate_limits.service import delete_expired_rate_limit_events
from pergola.scheduler import Job
from pergola.statements.service import send_due_statements

JOBS = (
    Job(delete_expired_credentials, timedelta(hours=1)),
    Job(delete_expired_rate_limit_events, timedelta(hours=1)),
    Job(send_due_statements, timedelta(minutes=15)),
)
