import email
import email.policy
import socket

from aiosmtpd.controller import Controller

LOOPBACK = "127.0.0.1"


def find_free_port():
    with socket.create_server((LOOPBACK, 0)) as server:
        return server.getsockname()[1]


class SmtpInbox:
    """A real SMTP server on loopback that keeps its messages. It can be started again."""

    def __init__(self, **server_options):
        self.port = find_free_port()
        self.server_options = server_options
        self.messages = []
        self.controller = None

    def __enter__(self):
        self.start_server()
        return self

    def __exit__(self, *_):
        self.stop_server()

    def start_server(self):
        self.controller = Controller(self, LOOPBACK, self.port, **self.server_options)
        self.controller.start()

    def stop_server(self):
        if self.controller:
            self.controller.stop()
            self.controller = None

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802  (aiosmtpd's hook)
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"

    def list_messages(self, recipient):
        return [message for message in self.messages if message["To"] == recipient]
