import asyncio

from seamline.database import create_database_engine


def test_waiting_task_gets_a_returned_connection_before_a_new_request(database_url, monkeypatch):
    monkeypatch.setattr("seamline.database.POOL_SIZE", 1)
    engine = create_database_engine(database_url)
    checkout_order = []

    async def check_out(name):
        async with engine.connect():
            checkout_order.append(name)

    async def compete_for_connection():
        connection = await engine.connect()
        waiting_task = asyncio.create_task(check_out("waiting"))
        await connection.exec_driver_sql("SELECT 1")
        await connection.close()
        await check_out("new")
        await waiting_task
        await engine.dispose()

    asyncio.run(compete_for_connection())

    assert checkout_order == ["waiting", "new"]
