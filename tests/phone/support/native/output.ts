import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { device } from '../device';
import { outside } from '../outside';
import { cached, File } from './fileSystem';

interface Job {
  html: string;
  width?: number;
  height?: number;
  margins?: Record<'top' | 'right' | 'bottom' | 'left', number>;
}

const inches = (points: number) => `${points / 72}in`;

/** Chromium stands for the system's web view. The sheet is US Letter unless given; only iOS takes `margins`. */
export const print = {
  async printToFileAsync(job: Job) {
    const { html, width = 612, height = 792, margins } = job;
    device.printed.push(job);
    const browser = await outside('@playwright/test').chromium.launch({
      ...outside('./scripts/chromium').chromiumOptions(),
    });
    try {
      const page = await browser.newPage({ offline: true });
      await page.setContent(html);
      await page.evaluate('document.fonts.ready');
      const sides = Object.entries((Platform.OS === 'ios' && margins) || {});
      const margin = Object.fromEntries(sides.map(([side, points]) => [side, inches(points as number)]));
      const bytes = await page.pdf({ width: inches(width), height: inches(height), margin });
      return { uri: cached(bytes, 'pdf') };
    } finally {
      await browser.close();
    }
  },
};

export const sharing = {
  isAvailableAsync: async () => device.sharingAvailable,
  async shareAsync(uri: string, { mimeType }: { mimeType?: string } = {}) {
    const file = new File(uri);
    device.shared.push({ name: file.name, mimeType, bytes: file.bytesSync() });
  },
};

/** A bundled font is its path here (see `assetPath.js`). */
export class Asset {
  localUri: string | null = null;

  constructor(readonly uri: string) {}

  static fromModule = (path: string) => new Asset(path);
  static loadAsync = (paths: string | string[]) =>
    Promise.all([paths].flat().map((path) => new Asset(path).downloadAsync()));

  async downloadAsync() {
    this.localUri = cached(readFileSync(this.uri), this.uri.split('.').at(-1)!);
    return this;
  }
}
