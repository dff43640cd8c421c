"""The rate limit and the usage totals: the only data that the server stores."""
