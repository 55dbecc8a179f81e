from pergola.errors import UnavailableError


class RecordingMailer:
    """Keeps the emails that it is given, or fails while `is_available` is false."""

    def __init__(self):
        self.emails = []
        self.is_available = True

    async def send_email(self, email):
        if not self.is_available:
            raise UnavailableError("mail_unavailable", "RecordingMailer.is_available is false")
        self.emails.append(email)

    def list_emails(self, recipient):
        return [email for email in self.emails if email.recipient == recipient]
