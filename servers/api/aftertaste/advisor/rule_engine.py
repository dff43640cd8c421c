"""The built-in Advisor engine."""

from aftertaste.advisor.schemas import AdvisorRequest, AdvisorResponse


class RuleAdvisorEngine:
    async def answer_question(self, request: AdvisorRequest) -> AdvisorResponse:
        open_reviews = [review for review in request.context if not review.closed]
        if not open_reviews:
            return AdvisorResponse(answer="Add a few reviews first.", cited_restaurant_ids=[])
        best = max(open_reviews, key=lambda review: review.rating)
        return AdvisorResponse(
            answer=f"Go to {best.restaurant}.", cited_restaurant_ids=[best.restaurant_id]
        )
