"""`POST /structure` with the built-in engine."""

from aftertaste.structuring.schemas import MAX_TRANSCRIPT_LENGTH
from tests.support.api_calls import get_error


class InvalidRatingEngine:
    async def structure_review(self, request):
        return {"restaurantName": "Okapi", "rating": 11}


def test_structures_a_spoken_review(client):
    response = client.post(
        "/structure",
        json={
            "transcript": "Dinner at Blue Lantern, four stars, dumplings great, skip the noodles.",
            "knownRestaurants": ["Blue Lantern"],
        },
    )
    assert response.json() == {
        "restaurantName": "Blue Lantern",
        "kind": "dineIn",
        "mode": "dineIn",
        "rating": 4,
        "forWhom": None,
        "worked": "dumplings",
        "skip": "noodles",
        "notes": None,
        "visitDate": None,
        "dishes": [
            {"name": "Dumplings", "verdict": "liked", "rating": None},
            {"name": "Noodles", "verdict": "disliked", "rating": None},
        ],
    }


def test_returns_the_visit_date_in_iso_format(client):
    body = {"transcript": "Lunch yesterday, two stars.", "recordingDate": "2027-03-01"}
    assert client.post("/structure", json=body).json()["visitDate"] == "2027-02-28"


def test_drops_an_invalid_value_from_any_engine(client, monkeypatch):
    monkeypatch.setitem(client.app_state, "structuring_engine", InvalidRatingEngine())
    review = client.post("/structure", json={"transcript": "text"}).json()
    assert (review["restaurantName"], review["rating"]) == ("Okapi", None)


def test_known_dishes_do_not_reach_the_next_request(client):
    body = {"transcript": "the number nine was great, two stars"}
    client.post("/structure", json=body | {"knownDishes": ["Number Nine"]}).raise_for_status()
    assert client.post("/structure", json=body).json()["dishes"] == []


def test_refuses_a_transcript_over_the_limit(client):
    response = client.post("/structure", json={"transcript": "a" * (MAX_TRANSCRIPT_LENGTH + 1)})
    assert get_error(response) == (422, "invalid_request")
