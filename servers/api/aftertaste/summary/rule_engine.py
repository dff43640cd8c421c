"""The built-in summary engine."""

from statistics import fmean

from aftertaste.summary.schemas import SummaryRequest


class RuleSummaryEngine:
    async def summarize_reviews(self, request: SummaryRequest) -> str:
        average_rating = fmean(review.rating for review in request.context)
        return f"Your ratings average {average_rating:.1f} stars."
