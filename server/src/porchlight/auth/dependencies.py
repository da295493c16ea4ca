from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request


async def get_client_address(request: Request) -> str:
    """An IPv6 client counts as its /64 network, within which it can choose any address."""
    host = request.client.host if request.client else "unix-socket"
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((address, 64), strict=False))


ClientAddress = Annotated[str, Depends(get_client_address)]
