from datetime import timedelta

import pytest
from sqlalchemy import select, update

from seamline.auth.models import SignInCode, UserSession
from seamline.clock import get_current_time
from seamline.idempotency import IdempotencyRecord
from seamline.notifications.models import OutboxMessage, OutboxTopic
from seamline.purge import purge_expired_records
from seamline.worker_api.models import PairingCode, WorkerSession
from tests.api_client import create_key_header
from tests.assertions import read_json
from tests.job_requests import write_job
from tests.transactions import run_in_transaction


def get_time_ago(**duration):
    return get_current_time() - timedelta(**duration)


@pytest.mark.parametrize("model", [UserSession, WorkerSession, PairingCode])
def test_only_expired_records_are_purged(factory, database, settings, model):
    expiry_times = [get_time_ago(minutes=1), get_time_ago(minutes=-10)]
    for expires_at in expiry_times:
        record = model(expires_at=expires_at)
        if model is UserSession:
            record.user_id = factory.create_user().id
        else:
            record.employee_id = factory.create_employee().id
        if model is PairingCode:
            record.code_hash = str(expires_at)
        factory.save(record)

    run_in_transaction(settings, purge_expired_records)

    assert database.scalars(select(model.expires_at)).all() == expiry_times[1:]


def test_sign_in_codes_are_kept_while_their_attempts_count(factory, database, settings):
    for hours in (23, 25):
        factory.save(
            SignInCode(email=str(hours), code_hash="", created_at=get_time_ago(hours=hours))
        )

    run_in_transaction(settings, purge_expired_records)

    assert database.scalars(select(SignInCode.email)).all() == ["23"]


def test_keys_of_job_writes_are_never_purged(factory, database, settings, manager_client):
    job, key = factory.create_job(), create_key_header()
    first_result = read_json(write_job(manager_client, job, "pause", key))
    database.execute(update(IdempotencyRecord).values(created_at=get_time_ago(days=3650)))
    database.commit()

    run_in_transaction(settings, purge_expired_records)

    assert read_json(write_job(manager_client, job, "pause", key)) == first_result


def test_unsent_outbox_messages_are_never_purged(factory, database, settings):
    job = factory.create_job()
    week_ago = get_time_ago(days=7)
    for sent_at in (week_ago, None):
        factory.save(
            OutboxMessage(
                topic=OutboxTopic.JOB_ASSIGNED, job_id=job.id, created_at=week_ago, sent_at=sent_at
            )
        )

    run_in_transaction(settings, purge_expired_records)

    assert database.scalars(select(OutboxMessage.sent_at)).all() == [None]
