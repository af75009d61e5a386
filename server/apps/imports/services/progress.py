"""Progress is kept in Redis, because a job's transaction is invisible until it ends."""

from contextlib import suppress

from redis import RedisError

from apps.core.redis_client import build_redis_key, get_redis_client
from apps.imports.models import RUNNING_STATUSES, ImportJob

PROGRESS_TTL_SECONDS = 3600


def build_progress_key(job: ImportJob) -> str:
    return build_redis_key("import-progress", job.id, job.queued_at.timestamp())


def record_progress(job: ImportJob, ratio: float) -> None:
    with suppress(RedisError):
        get_redis_client().set(build_progress_key(job), ratio, ex=PROGRESS_TTL_SECONDS)


def get_progress(job: ImportJob) -> float:
    """Return the finished share of the running step, from 0 to 1."""
    if job.status not in RUNNING_STATUSES:
        return 1
    with suppress(RedisError):
        if isinstance(ratio := get_redis_client().get(build_progress_key(job)), bytes):
            return round(float(ratio), 2)
    return 0
