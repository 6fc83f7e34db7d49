// Writes the generated files that the preview and the phone builds bundle.
import {writeDatasetAssets} from './assets/writeDatasetAssets';

async function buildAssets(): Promise<void> {
  writeDatasetAssets('build/assets');
}

buildAssets().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
