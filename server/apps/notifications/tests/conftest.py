import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest


class RelayRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        request_body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.messages.extend(request_body["notifications"])
        status, error = self.server.failures.pop(0) if self.server.failures else (200, None)
        logs = [{"type": "failed-push", "token": "**********", "error": error}] if error else []
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps({"success": "ok", "counts": 1, "logs": logs}).encode())

    def log_message(self, *args):
        pass


class MockRelay(HTTPServer):
    """Records each push, and responds as gorush does with core.sync enabled."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), RelayRequestHandler)
        self.messages = []
        self.failures = []

    def queue_failure(self, status=200, error=None):
        self.failures.append((status, error))

    def list_tokens(self):
        return [token for message in self.messages for token in message["tokens"]]


@pytest.fixture
def relay(settings):
    with MockRelay() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        settings.PUSH_RELAY_URL = f"http://127.0.0.1:{server.server_port}/api/push"
        yield server
        server.shutdown()
