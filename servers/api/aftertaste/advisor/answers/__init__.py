"""The answers of the built-in Advisor, one module for each subject."""
