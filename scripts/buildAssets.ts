// Writes the generated files that the preview and the phone builds bundle.

async function buildAssets(): Promise<void> {}

buildAssets().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
