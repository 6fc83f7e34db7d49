// Writes the generated files that the preview and the phone builds bundle.
import {writeDatasetAssets} from './assets/writeDatasetAssets';
import {writeMapPage} from './assets/writeMapPage';

async function buildAssets(): Promise<void> {
  writeDatasetAssets('build/assets');
  await writeMapPage();
}

buildAssets().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
