"""The Aftertaste API: a stateless service that keeps no audio or text."""
