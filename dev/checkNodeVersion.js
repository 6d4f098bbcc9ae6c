// Plain JavaScript, so that it runs on the Node versions that it rejects.
import { readFileSync } from 'node:fs';

const requiredMajorVersion = Number(readFileSync(new URL('../.nvmrc', import.meta.url), 'utf8'));

if (Number.parseInt(process.versions.node) < requiredMajorVersion) {
  console.error(
    `Levelmark needs Node ${requiredMajorVersion} or later, found ${process.version}. Put a newer Node first on PATH, for example with "nvm use".`,
  );
  process.exit(1);
}
