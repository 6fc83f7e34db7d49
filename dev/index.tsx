// Entry point of the browser preview: the app, with stand-ins for the device.
import {createRoot} from 'react-dom/client';

import {FONT_FAMILIES} from '@/constants/tokens';

import {App} from '../App';
import {createPreviewServices} from './createPreviewServices';

async function loadFont(family: string): Promise<void> {
  document.fonts.add(
    await new FontFace(family, `url(/fonts/${family}.ttf)`).load(),
  );
}

async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  const textScale = Number(parameters.get('textScale') ?? 1);
  document.documentElement.style.fontSize = `${textScale * 100}%`;
  await Promise.all(Object.values(FONT_FAMILIES).map(loadFont));

  const root = createRoot(document.getElementById('root') as HTMLElement);
  root.render(<App services={createPreviewServices(parameters)} />);
}

void startPreview();
