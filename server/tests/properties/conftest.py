from hypothesis import HealthCheck, settings

# Seeded, so that a failure repeats. Tests with a server reset their own rows for each example.
settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
settings.load_profile("seeded")
