"""Cancels the work of a request whose client has disconnected."""

import asyncio
from collections import deque

from starlette.types import ASGIApp, Message, Receive, Scope, Send


async def run_until_disconnect(
    app: ASGIApp, scope: Scope, body_chunks: deque[bytes], receive: Receive, send: Send
) -> None:
    """Run `app` on a body that has already been read from `receive`."""

    async def replay_body() -> Message:
        if not body_chunks:
            return await receive()
        chunk = body_chunks.popleft()
        return {"type": "http.request", "body": chunk, "more_body": bool(body_chunks)}

    # After the body, the only message that `receive` can return is `http.disconnect`.
    disconnect_task = asyncio.ensure_future(receive())
    app_task = asyncio.ensure_future(app(scope, replay_body, send))
    disconnect_task.add_done_callback(lambda _: app_task.cancel())
    try:
        await app_task
    except asyncio.CancelledError:
        if not disconnect_task.done():
            raise
    finally:
        disconnect_task.cancel()
