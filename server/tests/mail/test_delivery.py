from email import message_from_bytes, policy
from socketserver import StreamRequestHandler, TCPServer
from threading import Thread

import pytest

from fieldround.core.settings import get_settings
from fieldround.mail.tasks import send_mail


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        self.wfile.write(b"220 ready\r\n")
        while (command := self.rfile.readline().upper()) not in (b"QUIT\r\n", b""):
            if command == b"DATA\r\n":
                self.wfile.write(b"354 continue\r\n")
                content = b"".join(iter(self.rfile.readline, b".\r\n"))
                self.server.messages.append(message_from_bytes(content, policy=policy.default))
            self.wfile.write(b"250 ok\r\n")
        self.wfile.write(b"221 closing\r\n")


@pytest.fixture
def smtp_messages(monkeypatch):
    with TCPServer(("127.0.0.1", 0), SmtpHandler) as server:
        server.messages = []
        Thread(target=server.handle_request, daemon=True).start()
        monkeypatch.setattr(get_settings(), "smtp_host", "127.0.0.1")
        monkeypatch.setattr(get_settings(), "smtp_port", server.server_address[1])
        monkeypatch.setattr(get_settings(), "smtp_starttls", False)
        yield server.messages


def test_a_body_with_markup_is_delivered_as_plain_text(smtp_messages):
    send_mail("asha@example.com", "Hello", "<b>Épicerie</b> {{ 1 + 1 }}")

    body = smtp_messages[0].get_body(["plain"]).get_content()
    assert body == "<b>Épicerie</b> {{ 1 + 1 }}"


def test_a_line_break_in_the_subject_adds_no_header(smtp_messages):
    send_mail("asha@example.com", "Étoile\r\nBcc: other@example.com", "Text")

    assert smtp_messages[0]["Subject"] == "Étoile Bcc: other@example.com"
