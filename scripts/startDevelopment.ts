// Starts the server and the browser preview. The preview keeps running if the server exits.
import concurrently from 'concurrently';
import {existsSync} from 'node:fs';

const previewUrl = `http://localhost:${process.env.PREVIEW_PORT ?? 8080}`;

const previewCommand = {name: 'app', command: 'npm run --silent preview'};
const serverCommand = {
  name: 'server',
  command: 'npm run --silent --prefix server dev',
  // The preview proxies /dataset, so that downloads stay on its origin.
  env: {PUBLIC_URL: previewUrl},
};

const hasServerPackages = existsSync('server/node_modules');
if (!hasServerPackages) {
  console.error(
    'The server is not started: run `npm ci --prefix server` first.',
  );
}
console.log(`Sukat: ${previewUrl} (the first build takes about a minute)`);

concurrently(
  hasServerPackages ? [previewCommand, serverCommand] : [previewCommand],
  {successCondition: 'command-app'},
).result.catch(() => {
  process.exitCode = 1;
});
