// Ends `npm run dev` with one line that names the fix when the server's packages are missing.
import { existsSync } from 'node:fs';

if (!existsSync(new URL('../../../servers/api/.venv/bin/uvicorn', import.meta.url))) {
  console.error(
    "The server's packages are missing. Run: python3.11 -m venv servers/api/.venv && servers/api/.venv/bin/pip install -r servers/api/requirements-dev.lock",
  );
  process.exit(1);
}
