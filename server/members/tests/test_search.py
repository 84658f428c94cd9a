import json
from pathlib import Path

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from dev.payloads import build_document_payload
from tests.support import (
    enrol_member,
    get_field_errors,
    list_surnames,
    post_renewal,
    require_success,
)

VECTORS_PATH = Path(__file__).parents[3] / "test" / "search-vectors.json"
VECTORS = json.loads(VECTORS_PATH.read_text(encoding="utf-8"))


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_search_follows_the_shared_vector(api_client, vector):
    person = {"surname": vector["member"]["surname"], "taxCode": vector["member"]["taxCode"]}
    oldest_document, *newer_documents = [
        build_document_payload(number=number)
        for number in reversed(vector["member"]["documentNumbers"])
    ]
    member = enrol_member(api_client, **person, document=oldest_document)
    for document in newer_documents:
        member = require_success(post_renewal(api_client, member, **person, document=document))

    response = api_client.get("/members", {"q": vector["query"]})

    assert response.json() == ([member] if vector["isMatch"] else [])


@pytest.mark.parametrize("path", ["/members", "/members?q=", "/members?q=%20"])
def test_empty_query_lists_the_register(api_client, member, path):
    assert api_client.get(path).json() == [member]


@pytest.mark.parametrize("query", ["ro\x00", "x" * 101])
def test_invalid_query_is_refused(api_client, query):
    assert list(get_field_errors(api_client.get("/members", {"q": query}))) == ["q"]


def test_register_is_sorted_without_regard_to_case_accents_or_punctuation(api_client):
    expected = ["Dalla Costa", "D’Angelo", "de Luca", "Élia", "Łukasik", "Zanetti"]
    for surname in reversed(expected):
        enrol_member(api_client, surname=surname)

    assert list_surnames(api_client.get("/members").json()) == expected


def test_equal_surnames_are_sorted_by_given_names(api_client):
    for given_names in ["Zeno", "Anna", "Luca"]:
        enrol_member(api_client, givenNames=given_names)

    members = api_client.get("/members").json()

    assert [member["givenNames"] for member in members] == ["Anna", "Luca", "Zeno"]


@pytest.mark.parametrize("path", ["/members", "/members?q=ros", "/expiry"])
@pytest.mark.parametrize("member_count", [1, 10])
def test_list_uses_four_queries(api_client, django_assert_num_queries, path, member_count):
    for _ in range(member_count):
        enrol_member(api_client, document=build_document_payload(expiryDate="2020-01-01"))

    with django_assert_num_queries(4):
        api_client.get(path)


def test_list_does_not_load_signatures(api_client, member):
    with CaptureQueriesContext(connection) as queries:
        require_success(api_client.get("/members"))

    assert [query for query in queries if "signature_png" in query["sql"]] == []
