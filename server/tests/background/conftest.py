import pytest

from tests.support.mail import SmtpInbox, serve_smtp


@pytest.fixture
async def inbox():
    async with serve_smtp(SmtpInbox()) as inbox:
        yield inbox


@pytest.fixture
def smtp_settings(settings, inbox, media_directory):
    return settings.model_copy(
        update={
            "media_directory": media_directory,
            "smtp_host": "127.0.0.1",
            "smtp_port": inbox.port,
            "smtp_security": "none",
            "smtp_username": "",
        }
    )
