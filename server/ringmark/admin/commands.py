"""The `flask operators` commands. There is no other way to get an account."""

import click
from flask.cli import AppGroup
from pydantic import TypeAdapter, ValidationError

from ringmark.admin.operators import Operator, find_operator
from ringmark.api.schemas import Email
from ringmark.database import begin_write, db, insert_if_absent

MIN_PASSWORD_LENGTH = 12

operator_commands = AppGroup("operators", help="Manage the console's accounts.")


def parse_email(value: str) -> str:
    try:
        return TypeAdapter(Email).validate_python(value)
    except ValidationError:
        raise click.BadParameter(f"{value} is not a valid e-mail address") from None


def parse_password(value: str) -> str:
    if len(value) < MIN_PASSWORD_LENGTH:
        raise click.BadParameter(f"password must have at least {MIN_PASSWORD_LENGTH} characters")
    return value


def prompt_password() -> str:
    """An option would leave the password in the shell's history and the process list."""
    return parse_password(click.prompt("Password", hide_input=True, confirmation_prompt=True))


def require_operator(email: str) -> Operator:
    operator = find_operator(email)
    if operator is None:
        raise click.ClickException(f"no operator has the e-mail {email}")
    return operator


@operator_commands.command("create")
@click.argument("email", type=parse_email)
def create_operator(email: str) -> None:
    """Create an operator. Prompts for the password."""
    operator = Operator(email=email)
    operator.set_password(prompt_password())
    with begin_write():
        if not insert_if_absent(operator):
            raise click.ClickException(f"an operator already has the e-mail {email}")
    click.echo(f"Created {email}")


@operator_commands.command("set-password")
@click.argument("email", type=parse_email)
def set_operator_password(email: str) -> None:
    """Replace an operator's password and end their sessions."""
    password = prompt_password()
    with begin_write():
        require_operator(email).set_password(password)
    click.echo(f"Changed the password of {email}")


@operator_commands.command("delete")
@click.argument("email", type=parse_email)
def delete_operator(email: str) -> None:
    """Delete an operator, which ends their sessions."""
    with begin_write():
        db.session.delete(require_operator(email))
    click.echo(f"Deleted {email}")
