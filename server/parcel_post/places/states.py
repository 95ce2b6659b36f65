import naija_data

STATES_BY_CODE = {state.code: state for state in naija_data.states()}
STATE_CHOICES = [(state.code, state.name) for state in STATES_BY_CODE.values()]


def get_state_choices() -> list[tuple[str, str]]:
    """Return the choices of a state_code model field. A callable keeps them out of migrations."""
    return STATE_CHOICES


def get_postal_name(state_code: str) -> str:
    """Return the state's name as addresses write it."""
    return "Abuja" if state_code == "FC" else STATES_BY_CODE[state_code].name
