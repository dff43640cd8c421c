import json

import pytest

from tests.support.reviews import build_review


def test_open_restaurant_gets_advice(client):
    context = json.dumps([build_review(liked=("Dumplings",), disliked=("Noodles",))])

    assert client.post("/summary", json={"context": context}).json() == {
        "summary": "Order the Dumplings. Skip the Noodles. You gave it 4 stars on your only visit."
    }


def test_closed_restaurant_gets_no_advice(client):
    context = json.dumps([build_review(closed=True, liked=("Dumplings",))])

    assert client.post("/summary", json={"context": context}).json() == {
        "summary": "Blue Lantern is closed. You gave it 4 stars from one visit. You liked the "
        "Dumplings."
    }


@pytest.mark.parametrize("reviews", [[], [build_review("Casa"), build_review("Siam")]])
def test_context_must_hold_one_restaurant(client, reviews):
    assert client.post("/summary", json={"context": json.dumps(reviews)}).status_code == 422


def test_refusal_of_an_empty_context_names_the_cause(client):
    response = client.post("/summary", json={"context": "[]"})

    assert response.json()["detail"] == "body.context: not_one_restaurant"
