"""Write openapi.json. Usage: python -m scripts.generate_openapi"""

import json
from pathlib import Path

from porchlight.app import create_api
from porchlight.openapi import build_openapi_document

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    document = build_openapi_document(create_api())
    OUTPUT_PATH.write_text(json.dumps(document, indent=2) + "\n")
