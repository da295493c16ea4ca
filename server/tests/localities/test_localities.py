import pytest
from phonenumbers import is_emergency_number

from porchlight.localities.emergency_numbers import NUMBERS_BY_COUNTRY_CODE
from tests.support.gatherings import KREUZBERG_CELL


@pytest.mark.parametrize("query", ["munchen", "MÜNCHEN", "Munich", " muenchen ", "Мюнхен"])
async def test_each_spelling_finds_munich_first(wren, query):
    localities = await wren.get_json("/localities", query=query)

    assert localities[0]["name"] == "Munich"


async def test_same_named_towns_are_told_apart(wren):
    localities = await wren.get_json("/localities", query="Portland")

    areas = [(locality["region"], locality["country"]) for locality in localities[:2]]
    assert areas == [("Oregon", "United States"), ("Maine", "United States")]


async def test_region_after_a_comma_narrows_the_search(wren):
    localities = await wren.get_json("/localities", query="Portland, Maine")

    assert localities[0]["region"] == "Maine"


async def test_locality_carries_its_emergency_number(wren):
    localities = await wren.get_json("/localities", query="Hackney, United Kingdom")

    assert localities[0]["emergencyNumber"] == "999"


async def test_nearest_locality_is_the_neighbourhood(wren):
    locality = await wren.get_json("/localities/nearest", geohash=KREUZBERG_CELL)

    assert locality["name"] == "Kreuzberg"


def test_every_listed_number_is_an_emergency_number_in_its_country():
    unconfirmed = {
        country: number
        for country, number in NUMBERS_BY_COUNTRY_CODE.items()
        if not is_emergency_number(number, country)
    }

    assert unconfirmed == {}
