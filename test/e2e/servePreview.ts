// Serves the exported dev entry on the loopback address. Every unknown path gets the app.
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../dev/dist');
const CONTENT_TYPES: Record<string, string> = { '.html': 'text/html', '.js': 'text/javascript' };

createServer((request, response) => {
  const { pathname } = new URL(request.url ?? '/', 'http://127.0.0.1');
  const requestedPath = path.join(ROOT_DIRECTORY, pathname);
  const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
  const filePath = isFile ? requestedPath : path.join(ROOT_DIRECTORY, 'index.html');
  response.setHeader(
    'Content-Type',
    CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
  );
  createReadStream(filePath).pipe(response);
}).listen(Number(process.argv[2]), '127.0.0.1');
