"""The format of the data files."""

from aftertaste.structuring.word_lists import expand_entry, read_sections


def test_expands_alternatives():
    assert expand_entry("hit/hits the spot") == ["hit the spot", "hits the spot"]


def test_expands_an_optional_word():
    assert expand_entry("keen (on)") == ["keen on", "keen"]


def test_reads_sections_without_comments(tmp_path):
    path = tmp_path / "list.txt"
    path.write_text("# comment\n[fruit]\nfig, plum  # comment\npear\n[nut]\npecan\n")
    assert read_sections(path) == {"fruit": ["fig", "plum", "pear"], "nut": ["pecan"]}
