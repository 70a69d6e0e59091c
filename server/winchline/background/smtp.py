from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail

from winchline.core.mail import MailMessage
from winchline.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 15


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        config = ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            USE_CREDENTIALS=bool(settings.smtp_username),
            MAIL_FROM=settings.smtp_from,
            MAIL_FROM_NAME="Winchline",
            TIMEOUT=SMTP_TIMEOUT_SECONDS,
        )
        self._client = FastMail(config)

    async def send(self, message: MailMessage) -> None:
        await self._client.send_message(
            MessageSchema(
                recipients=[NameEmail("", message.recipient)],
                subject=message.subject,
                body=message.body,
                subtype=MessageType.plain,
            )
        )
