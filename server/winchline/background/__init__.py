"""The periodic tasks of the Celery worker: mail and purges."""
