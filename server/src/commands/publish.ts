import path from 'node:path';

import {readDatabaseUrl} from '../config';
import {readDatasetFile} from '../datasetFile';
import {publishDataset} from '../publishDataset';
import {runCommand} from './runCommand';

await runCommand(async () => {
  const [fileArgument, ...extraArguments] = process.argv.slice(2);
  if (!fileArgument || extraArguments.length > 0) {
    throw new Error('Usage: npm run dataset:publish -- FILE');
  }

  // npm runs scripts in the package directory; INIT_CWD is the caller's.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileArgument);
  const {version, pointCount, checksum} = await publishDataset(
    readDatabaseUrl(),
    await readDatasetFile(filePath),
  );
  console.log(
    `Published version ${version}: ${pointCount} points, SHA-256 ${checksum}`,
  );
});
