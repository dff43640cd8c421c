"""Development tooling. The `aftertaste` package imports nothing from here."""
