"""Celery settings of a development stack, loaded through CELERY_CONFIG_MODULE."""

import os

# Stacks that share one Redis must not consume each other's tasks.
task_default_queue = os.environ["STACK_QUEUE_NAME"]
worker_enable_remote_control = False
