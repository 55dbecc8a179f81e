from datetime import timedelta

from pergola.scheduler import Job
from pergola.statements.service import send_due_statements

JOBS: tuple[Job, ...] = (Job(send_due_statements, timedelta(minutes=15)),)
