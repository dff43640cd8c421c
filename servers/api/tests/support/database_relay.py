"""A TCP relay to PostgreSQL that simulates faults without touching the shared server."""

import select
import socket
import socketserver
import threading
from collections.abc import Iterator
from contextlib import contextmanager, suppress

import psycopg
from sqlalchemy import make_url


class DatabaseRelay(socketserver.ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, database_url: str) -> None:
        super().__init__(("127.0.0.1", 0), RelayHandler)
        port = self.server_address[1]
        relayed_url = make_url(database_url).difference_update_query(["host", "port"])
        self.url = relayed_url.set(host="127.0.0.1", port=port).render_as_string(False)
        with psycopg.connect(database_url) as connection:
            self._upstream_host, self._upstream_port = connection.info.host, connection.info.port
        self.is_refusing = False
        self.forwarding_event = threading.Event()
        self.forwarding_event.set()
        self.connections: list[socket.socket] = []

    def connect_upstream(self) -> socket.socket:
        if not self._upstream_host.startswith("/"):
            return socket.create_connection((self._upstream_host, self._upstream_port))
        upstream = socket.socket(socket.AF_UNIX)
        upstream.connect(f"{self._upstream_host}/.s.PGSQL.{self._upstream_port}")
        return upstream

    def drop_connections(self) -> None:
        """Close the open connections and every new one, as a stopped server does."""
        self.is_refusing = True
        for connection in self.connections:
            with suppress(OSError):
                connection.shutdown(socket.SHUT_RDWR)

    def pause_forwarding(self) -> None:
        """Keep the connections open and deliver nothing, as a hung server does."""
        self.forwarding_event.clear()

    def restore_service(self) -> None:
        self.is_refusing = False
        self.forwarding_event.set()


class RelayHandler(socketserver.BaseRequestHandler):
    server: DatabaseRelay

    def handle(self) -> None:
        if self.server.is_refusing:
            return
        self.server.connections.append(self.request)
        with suppress(OSError), self.server.connect_upstream() as upstream:
            peers = {self.request: upstream, upstream: self.request}
            while True:
                source = select.select(list(peers), [], [])[0][0]
                data = source.recv(65536)
                if not data:
                    return
                self.server.forwarding_event.wait()
                peers[source].sendall(data)


@contextmanager
def run_database_relay(database_url: str) -> Iterator[DatabaseRelay]:
    with DatabaseRelay(database_url) as relay:
        threading.Thread(target=relay.serve_forever, daemon=True).start()
        try:
            yield relay
        finally:
            relay.restore_service()
            relay.shutdown()
