"""The number to dial for the police, or for all services where one number reaches them."""

# Most mobile networks route 112 to the local emergency service.
DEFAULT_EMERGENCY_NUMBER = "112"

COUNTRY_CODES_BY_NUMBER = {
    "000": "AU CC CX",
    "100": "IL NP",
    "102": "AZ BY KG TJ",
    "110": "CN ID IR JP TW GT BO",
    "111": "NZ",
    "113": "VN",
    "117": "KH",
    "119": "JM LK MZ AF",
    "122": "EG BA",
    "123": "CO",
    "133": "CL",
    "15": "PK",
    "17": "ML BF NE TD DJ",
    "19": "MA",
    "105": "PE",
    "106": "CU",
    "190": "BR",
    "191": "TH GH LA",
    "194": "YE",
    "197": "TN",
    "199": "MM",
    "911": "US CA MX AR BS BZ CR DO EC JO PA PH PR PY SA SV UY VE VI GU AS MP BM KY",
    "991": "ET",
    "999": "GB GG IM JE AE BD BH BW HK KE MO MY QA SG TT UG ZM ZW MU SD",
    "9999": "OM",
    "10111": "ZA NA",
}

NUMBERS_BY_COUNTRY_CODE = {
    country_code: number
    for number, country_codes in COUNTRY_CODES_BY_NUMBER.items()
    for country_code in country_codes.split()
}


def get_emergency_number(country_code: str) -> str:
    return NUMBERS_BY_COUNTRY_CODE.get(country_code, DEFAULT_EMERGENCY_NUMBER)
