import httpx

from porchlight.adapters.interfaces import DeliveryError
from porchlight.core.settings import DeliverySettings

TIMEOUT_SECONDS = 10


class GatewaySmsSender:
    """Posts `{to, body}` as JSON to the operator's gateway."""

    def __init__(self, settings: DeliverySettings) -> None:
        self._url = settings.sms_gateway_url
        self._client = httpx.AsyncClient(
            headers={"Authorization": f"Bearer {settings.sms_gateway_token.get_secret_value()}"},
            timeout=TIMEOUT_SECONDS,
        )

    async def send(self, recipient: str, body: str, idempotency_key: str) -> None:
        try:
            response = await self._client.post(
                self._url,
                json={"to": recipient, "body": body},
                headers={"Idempotency-Key": idempotency_key},
            )
        except httpx.HTTPError as error:
            raise DeliveryError(f"SMS gateway request failed with {type(error).__name__}") from None
        if not response.is_success:
            raise DeliveryError(f"SMS gateway answered status_code={response.status_code}")
