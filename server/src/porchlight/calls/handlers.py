from porchlight.core.context import Runtime


def register_handlers(runtime: Runtime) -> None:
    pass
