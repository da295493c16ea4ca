from porchlight.core.jobs import Job

JOBS: list[Job] = []
