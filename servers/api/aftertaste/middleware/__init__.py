"""ASGI middleware that runs before FastAPI parses a request body."""
