// Metro cannot bundle SQLite's WebAssembly build or a stylesheet's fonts, so they are served as static files.
import { cpSync } from 'node:fs';
import path from 'node:path';

const SOURCES = { sqlite: '@sqlite.org/sqlite-wasm/dist', inter: '@fontsource-variable/inter' };

for (const [name, source] of Object.entries(SOURCES)) {
  cpSync(
    path.join(import.meta.dirname, '../node_modules', source),
    path.join(import.meta.dirname, 'public/vendor', name),
    { recursive: true },
  );
}
