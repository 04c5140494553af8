import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { HOST, type Ports } from '../standInApi';

export function checkJava() {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error(
      'Java is not on PATH. The Firestore emulator needs Java 17 or later.',
    );
  }
}

export async function checkPorts(ports: Ports) {
  for (const port of Object.values(ports)) {
    if (!Number.isInteger(port) || port < 1024 || port > 65_535) {
      throw new Error('AFTERWORD_PORT must be a number from 1024 to 65526.');
    }
    const probe = createServer().listen(port, HOST);
    await once(probe, 'listening').catch(() => {
      throw new Error(
        `Port ${port} is busy. Stop what is using it, or set AFTERWORD_PORT to the first of ten free ports.`,
      );
    });
    await once(probe.close(), 'close');
  }
}
