CELL = "u33d8w"
ADJACENT_CELL = "u33d8y"
DISTANT_CELL = "gcpvj0"


async def start_signal(member, geohash=CELL):
    """Return the activation's id."""
    response = await member.put("/me/signal", json={"geohash": geohash})
    return response.raise_for_status().json()["signal"]["id"]


async def list_nearby_signals(member, geohash=CELL):
    return await member.get_items("/signals", geohash=geohash)


async def send_wave(member, signal_id, line="hello"):
    return await member.post(f"/signals/{signal_id}/waves", json={"line": line})


async def create_wave(sender, recipient):
    """Switch both signals on and wave. Return the id of the sender's signal."""
    sender_signal_id = await start_signal(sender)
    (await send_wave(sender, await start_signal(recipient))).raise_for_status()
    return sender_signal_id
