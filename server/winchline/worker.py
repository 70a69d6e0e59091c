"""The background worker: `celery -A winchline.worker worker -B`."""

from winchline.background.celery_app import create_celery_app
from winchline.core.settings import Settings

app = create_celery_app(Settings())
