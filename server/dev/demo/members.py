"""Demo members. Each signs in as `<alias>@example.com`."""

from datetime import date, timedelta

from porchlight.core.context import Context
from porchlight.users.aliases import create_alias_key
from porchlight.users.interests import Interest
from porchlight.users.models import User

Members = dict[str, User]

TIME_ZONE = "Europe/Berlin"

# Alias, interests (the first two are public), bio.
PROFILES = [
    ("wren", "books hiking cooking film", "New to the city. I read on trams and miss my stop."),
    ("marigold", "cooking gardening wine", "I own one very large pot and like to see it used."),
    ("juniper", "books baking film", "Night-shift baker. My mornings are everyone else’s lunch."),
    ("otto_b", "hiking film birds", "I know every bench between here and the lake."),
    ("sable", "music tea poetry", "Cellist, lapsed. Tea drinker, devout."),
    ("finch", "books running languages", "Halfway through a very long novel, and a very long run."),
    ("tamsin", "games comedy science", "Will explain the rules twice, cheerfully."),
    ("idris", "football coffee history", "Left foot, flat white, Byzantium."),
    ("noor", "art museums design", "I draw strangers’ hands on the U8."),
    ("pascal", "philosophy wine theatre", "I ask one question too many. It usually goes well."),
    ("hazel", "crafts gardening dogs", "I mend jumpers and rescue houseplants."),
    ("kofi", "music dancing cooking", "Four hundred records and a sturdy floor."),
    ("linnea", "swimming yoga birds", "In the lake every week, whatever the lake thinks."),
    ("mateo", "cycling photography travel", "One bike, one lens, no plan."),
    ("yuki", "tea crafts writing", "I bind books that I’m too shy to write in."),
    ("bramble", "dogs hiking volunteering", "Mostly here as a plus-one to a spaniel."),
    ("anouk", "theatre singing languages", "Alto. I come in early, but with conviction."),
    ("ravi", "science games climbing", "Astronomer by training, belayer by request."),
    ("clem", "coffee writing poetry", "Writing the same first chapter in every café."),
    ("dara", "running volunteering comedy", "I run at the speed of conversation."),
    ("esme", "film photography art", "I stay for the credits."),
    ("florian", "history museums cycling", "Ask me what used to be on this corner."),
    ("greta", "baking singing gardening", "Cardamom in everything."),
    ("hamid", "languages cooking football", "Five languages, one good stew."),
    ("ines", "dancing yoga travel", "I can teach you one step, and it’s all you need."),
]


async def seed_members(context: Context) -> Members:
    members: Members = {}
    for index, (alias, interest_names, bio) in enumerate(PROFILES):
        interests = [Interest(name) for name in interest_names.split()]
        members[alias] = User(
            identifier=f"{alias}@example.com",
            alias=alias,
            alias_key=create_alias_key(alias),
            birth_date=date(1975 + index, 3, 14),
            bio=bio,
            interests=interests,
            public_interests=interests[:2],
            time_zone=TIME_ZONE,
            terms_accepted_at=context.now,
            created_at=context.now - timedelta(days=60),
            updated_at=context.now,
        )
    context.session.add_all(members.values())
    await context.session.flush()
    return members
