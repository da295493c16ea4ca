from porchlight.core.jobs import Job
from porchlight.signals import models as models

JOBS: list[Job] = []
