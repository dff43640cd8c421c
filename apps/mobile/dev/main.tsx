import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { createPreviewServices } from './createPreviewServices';
import { installFontScale } from './fontScale';
import { parsePreviewOptions } from './previewOptions';

const options = parsePreviewOptions(location.search);
installFontScale(options.fontScale);
await Promise.all([...document.fonts].map((font) => font.load()));

createRoot(document.getElementById('root')!).render(
  <App services={createPreviewServices(options)} />,
);
