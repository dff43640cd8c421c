"""Records the outcome and the duration of each request to an AI route."""

import time
from datetime import UTC, datetime

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from aftertaste.middleware.admission import is_ai_request
from aftertaste.usage.recorder import UsageRecorder


class UsageMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if not is_ai_request(scope):
            await self._app(scope, receive, send)
            return

        outcome = "client_disconnected"

        async def send_and_set_outcome(message: Message) -> None:
            nonlocal outcome
            outcome = str(scope["state"].get("error_code", "ok"))
            await send(message)

        start_time = time.perf_counter()
        await self._app(scope, receive, send_and_set_outcome)
        duration = time.perf_counter() - start_time
        recorder: UsageRecorder = scope["state"]["usage_recorder"]
        recorder.record_request(scope["path"], outcome, duration, datetime.now(UTC))
