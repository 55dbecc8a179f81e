from pergola.scheduler import Job

JOBS: tuple[Job, ...] = ()
