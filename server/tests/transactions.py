import asyncio

from seamline.database import open_session_factory


def run_in_transaction(settings, service_function, *arguments):
    """Call an async function that takes a session, as a Celery task would, and commit."""

    async def run_function():
        async with (
            open_session_factory(settings.database_url) as session_factory,
            session_factory.begin() as session,
        ):
            return await service_function(session, *arguments)

    return asyncio.run(run_function())
