from contextvars import ContextVar

# The perf_counter() value at which config.asgi received the current request.
request_received_at: ContextVar[float] = ContextVar("request_received_at")
