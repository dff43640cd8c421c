"""Statistics and wording over the review context, shared by summaries and the Advisor."""
