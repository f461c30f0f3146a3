import { once } from 'node:events';
import net from 'node:net';

const DEFAULT_POSTGRES_PORT = 5432;

/** Relays connections from a loopback port to the server of `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port || DEFAULT_POSTGRES_PORT, noDelay: true };
  const connections = new Set();

  const server = net.createServer({ noDelay: true }, (client) => {
    const upstream = net.connect(target);
    const connection = {
      shouldDropReply: false,
      close() {
        connections.delete(connection);
        client.destroy();
        upstream.destroy();
      },
    };
    connections.add(connection);
    client.pipe(upstream);
    upstream.on('data', (reply) =>
      connection.shouldDropReply ? connection.close() : client.write(reply),
    );
    for (const socket of [client, upstream]) {
      socket.on('error', connection.close).on('close', connection.close);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  return {
    url: url.href,
    /** Closes each open connection in place of its next reply, when the statement has already run. */
    dropNextReplies() {
      for (const connection of connections) connection.shouldDropReply = true;
    },
    stop() {
      for (const connection of connections) connection.close();
      server.close();
    },
  };
}
