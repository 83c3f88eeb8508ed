import pytest

from tests.support.console_client import ConsoleClient, run_operator_command


@pytest.fixture
def browser(app):
    """A signed-out browser. One operator exists."""
    assert run_operator_command(app, "create").exit_code == 0
    return ConsoleClient(app)


@pytest.fixture
def console(browser):
    browser.sign_in()
    return browser
