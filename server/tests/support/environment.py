from pydantic import SecretStr


def convert_to_variables(prefix, settings):
    return {
        f"{prefix}__{name.upper()}": (
            value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        )
        for name, value in settings
    }


def create_production_environment(google_play_settings, **overrides):
    return {
        "SECRET_KEY": "a-secret-key-of-at-least-32-characters",
        "OPERATOR_NAME": "Example Maps",
        "OPERATOR_EMAIL": "support@example.com",
        "PUBLIC_URL": "https://ringmark.example.com",
        "SMTP__HOST": "127.0.0.1",
        "SMTP__SENDER": "codes@example.com",
        **convert_to_variables("GOOGLE_PLAY", google_play_settings),
        **overrides,
    }
