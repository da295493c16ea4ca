"""Build the bundled locality list from two GeoNames dump files (CC BY 4.0).

Usage: python -m scripts.generate_localities cities500.txt admin1CodesASCII.txt
"""

import csv
import gzip
import json
import sys
from functools import cache
from pathlib import Path

import phonenumbers
from phonenumbers.geocoder import country_name_for_number

from porchlight.localities.catalogue import DATA_PATH, fold_name

MIN_POPULATION = 15_000
NEIGHBOURHOOD_AND_CAPITAL_FEATURES = {"PPLX", "PPLC"}
# GeoNames lists London's boroughs, such as Hackney, as towns with population 0.
GREATER_LONDON = ("GB", "GLA")
CITY_COLUMNS = (
    *("id", "name", "ascii_name", "alternate_names", "lat", "lng", "feature_class", "feature"),
    *("country", "other_countries", "admin1", "admin2", "admin3", "admin4", "population"),
    *("elevation", "model_elevation", "time_zone"),
)


def read_rows(path: Path, columns: tuple[str, ...]) -> list[dict[str, str]]:
    with path.open(encoding="utf-8") as file:
        return list(csv.DictReader(file, columns, delimiter="\t", quoting=csv.QUOTE_NONE))


@cache
def get_country_name(country_code: str) -> str:
    number = phonenumbers.example_number(country_code)
    return (country_name_for_number(number, "en") if number else "") or country_code


def is_included(city: dict[str, str]) -> bool:
    return (
        int(city["population"]) >= MIN_POPULATION
        or city["feature"] in NEIGHBOURHOOD_AND_CAPITAL_FEATURES
        or (city["country"], city["admin2"]) == GREATER_LONDON
    )


def create_row(city: dict[str, str], region_names: dict[str, str]) -> list[object]:
    names = [city["name"], city["ascii_name"], *city["alternate_names"].split(",")]
    search_names = dict.fromkeys(fold_name(name) for name in names if name)
    return [
        int(city["id"]),
        city["name"],
        region_names.get(f"{city['country']}.{city['admin1']}", ""),
        get_country_name(city["country"]),
        city["country"],
        float(city["lat"]),
        float(city["lng"]),
        city["time_zone"],
        f"|{'|'.join(search_names)}|",
    ]


def write_localities(cities_path: Path, regions_path: Path) -> None:
    region_names = {row["code"]: row["name"] for row in read_rows(regions_path, ("code", "name"))}
    cities = [city for city in read_rows(cities_path, CITY_COLUMNS) if is_included(city)]
    cities.sort(key=lambda city: int(city["population"]), reverse=True)
    content = json.dumps([create_row(city, region_names) for city in cities], ensure_ascii=False)
    DATA_PATH.write_bytes(gzip.compress(content.encode(), mtime=0))


if __name__ == "__main__":
    write_localities(Path(sys.argv[1]), Path(sys.argv[2]))
