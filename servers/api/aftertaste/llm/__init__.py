"""Access to a self-hosted Ollama server."""
