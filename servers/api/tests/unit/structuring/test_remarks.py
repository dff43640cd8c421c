"""The wording of `worked`, `skip` and `notes`."""


def test_worked_lists_the_liked_dishes(parse_text):
    assert parse_text("The soup was great and the pie was lovely.").worked == "soup, pie"


def test_skip_gives_the_reason(parse_text):
    assert parse_text("The soup was too salty and cold.").skip == "soup (too salty, cold)"


def test_a_neutral_dish_is_in_neither_list(parse_text):
    review = parse_text("The soup was okay.")
    assert (review.worked, review.skip) == (None, None)


def test_notes_quote_what_no_other_field_holds(parse_text):
    review = parse_text("Dinner at Okapi. The soup was good but the waiter was rude. Two stars.")
    assert review.notes == "The waiter was rude."


def test_notes_keep_a_dish_to_try_next_time(parse_exact_text):
    review = parse_exact_text("The soup was good. Next time I'll try the duck.")
    assert review.notes == "Next time I'll try the duck."


def test_notes_omit_a_self_correction(parse_exact_text):
    assert parse_exact_text("I had the cod, no wait, the hake. It was good.").notes is None


def test_long_notes_are_shortened_to_the_limit(parse_exact_text):
    notes = parse_exact_text("Two stars. " + "The waiter was rude. " * 400).notes
    assert (len(notes), notes[-1]) == (4000, "…")


def test_a_reason_includes_the_noun_that_completes_it(parse_text):
    assert parse_text("The soup was swimming in oil.").skip == "soup (swimming in oil)"


def test_notes_omit_a_bare_introduction(parse_exact_text):
    assert parse_exact_text("Okay so quick bite at Okapi. The soup was good.").notes is None


def test_notes_keep_a_short_verdict_on_the_visit(parse_exact_text):
    assert parse_exact_text("Never again. Dinner at Okapi, one star.").notes == "Never again."
