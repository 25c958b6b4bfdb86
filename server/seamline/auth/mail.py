import logging
from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from seamline.auth.codes import CODE_LIFETIME
from seamline.config import Settings
from seamline.staff.schemas import parse_email

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 15


async def send_sign_in_code(settings: Settings, email: str, code: str) -> None:
    """Runs after the response, so a failure can only be logged."""
    # In Punycode, an international domain also passes mail servers that lack SMTPUTF8.
    recipient = parse_email(email).ascii_email or email
    try:
        await aiosmtplib.send(
            _build_message(settings.smtp_sender, recipient, code),
            recipients=[recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        # A mail server may quote the message in its refusal.
        reason = repr(error).replace(code, "[code]")
        logger.error("Sending a sign-in code through %s failed: %s", settings.smtp_host, reason)


def _build_message(sender: str, recipient: str, code: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    # Mail servers log subjects, so the code stays in the body.
    message["Subject"] = "Your Seamline sign-in code"
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(
        f"Your Seamline sign-in code is {code}\n\n"
        f"It works once, for the next {CODE_LIFETIME // timedelta(minutes=1)} minutes.\n"
        "If you did not ask for it, you can ignore this e-mail.\n"
    )
    return message
