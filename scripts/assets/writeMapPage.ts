import {type Plugin, build} from 'esbuild';
import {createHash} from 'node:crypto';
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';

import {FONT_FAMILIES} from '@/constants/tokens';
import {NO_IMAGES_DIRECTIVE} from '@/domain/map';

import {encodeMapLayers} from './encodeMapLayers';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/generated/mapPage.ts');

const PRINTABLE_ASCII = String.fromCharCode(
  ...Array.from({length: 95}, (_, index) => 32 + index),
);
/** Any other character falls back to the system font. */
const FONT_CHARACTERS = `${PRINTABLE_ASCII}ÑñÁáÉéÍíÓóÚú°′″·…©`;

/** A web view parses large data faster as JSON than as a JavaScript literal. */
const JSON_PARSE_PLUGIN: Plugin = {
  name: 'json-parse',
  setup: bundler =>
    bundler.onLoad({filter: /\.json$/}, async file => ({
      contents: `export default JSON.parse(${JSON.stringify(await readFile(file.path, 'utf8'))})`,
    })),
};

async function bundleFile(fileName: string): Promise<string> {
  const {outputFiles} = await build({
    entryPoints: [path.join(ROOT_DIRECTORY, 'map-page', fileName)],
    bundle: true,
    minify: true,
    write: false,
    // Modules throughout: a web view parses the script again for each IIFE or UMD wrapper.
    format: 'esm',
    alias: {
      leaflet: 'leaflet/dist/leaflet-src.esm.js',
      'leaflet/dist': 'leaflet/dist',
    },
    define: {ENCODED_LAYERS: JSON.stringify(encodeMapLayers())},
    plugins: [JSON_PARSE_PLUGIN],
    // The web views of iOS 15.1 and of an Android phone last updated in 2020.
    target: ['safari15', 'chrome80'],
    // Leaflet's style sheet names images for controls that the page does not use.
    loader: {'.png': 'empty'},
  });
  return outputFiles.map(file => file.text).join('');
}

async function buildFontFace(): Promise<string> {
  const font = await readFile(
    path.join(
      ROOT_DIRECTORY,
      `src/assets/fonts/${FONT_FAMILIES['sans-semibold']}.ttf`,
    ),
  );
  const subset = await subsetFont(font, FONT_CHARACTERS, {
    targetFormat: 'woff2',
  });
  return `@font-face{font-family:MapLabel;src:url(data:font/woff2;base64,${subset.toString('base64')})}`;
}

function createHashSource(text: string): string {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}

/** Returns the map page as one document that can run only its own script and request nothing. */
export async function buildMapPage(): Promise<string> {
  const script = await bundleFile('main.ts');
  const style = (await buildFontFace()) + (await bundleFile('styles.css'));
  const policy = [
    "default-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
    NO_IMAGES_DIRECTIVE,
    'font-src data:',
    `script-src ${createHashSource(script)}`,
    `style-src ${createHashSource(style)}`,
  ].join('; ');

  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover">
<title>Map</title>
<style>${style}</style>
</head>
<body><div id="map"></div><script type="module">${script}</script></body>
</html>`;
}

export async function writeMapPage(): Promise<void> {
  const html = await buildMapPage();
  await mkdir(path.dirname(OUTPUT_PATH), {recursive: true});
  await writeFile(
    OUTPUT_PATH,
    `// Generated from map-page/ by \`npm run assets\`.\nexport const MAP_PAGE_HTML: string = ${JSON.stringify(html)};\n`,
  );
}
