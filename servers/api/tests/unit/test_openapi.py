from dev.export_openapi import OPENAPI_PATH, render_openapi_document


def test_committed_document_matches_the_routes():
    committed_document = OPENAPI_PATH.read_text(encoding="utf-8")

    assert committed_document == render_openapi_document(), "Run python -m dev.export_openapi"
