import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '../../mobile/src/i18n/languages';
import { common as en } from '../../mobile/src/i18n/locales/en/common';
import { common as ja } from '../../mobile/src/i18n/locales/ja/common';
import { common as ko } from '../../mobile/src/i18n/locales/ko/common';
import { PALETTES } from '../../mobile/src/theme/tokens';

const TEXT = { en, ko, ja };

/** What a browser needs to install the web build. There is one for each language, so the icon's label follows the reader. */
export function writeManifests(folder: string): void {
  for (const lang of LANGUAGES) {
    const manifest = {
      id: '/',
      lang,
      name: TEXT[lang].appName,
      start_url: '/',
      scope: '/',
      display: 'standalone',
      background_color: PALETTES.dark.page,
      icons: [
        { src: '/icons/icon-192.png', sizes: '192x192', type: 'image/png' },
        { src: '/icons/icon-512.png', sizes: '512x512', type: 'image/png', purpose: 'any maskable' },
      ],
    };
    writeFileSync(join(folder, `manifest.${lang}.webmanifest`), JSON.stringify(manifest));
  }
}
