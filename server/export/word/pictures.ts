import { Drawing, Run } from 'docx';
import JSZip from 'jszip';

export interface Size {
  width: number;
  height: number;
}

export interface Picture extends Size {
  bytes: Buffer;
  type: 'jpg' | 'png';
}

const EMUS_PER_PIXEL = 9525;
const BODY = 'word/document.xml';
const RELATIONS = 'word/_rels/document.xml.rels';
const IMAGE_RELATION = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships/image';

/**
 * A document's pictures. The library's own `ImageRun` rewrites the whole body once per image, and hashes and
 * deflates each in JavaScript. So the library only draws their frames, and the files are added to its package.
 */
export class Pictures {
  private readonly names = new Map<Picture, string>();
  private placed = 0;

  /** As large as fits the box, which is in pixels. */
  place(picture: Picture, box: Size, description: string): Run {
    const { type, width, height, bytes } = picture;
    const fileName = this.names.get(picture) ?? `picture${this.names.size + 1}.${type}`;
    this.names.set(picture, fileName);
    const scale = Math.min(box.width / width, box.height / height);
    const scaled = (unit: number) => ({
      x: Math.ceil(width * scale * unit),
      y: Math.ceil(height * scale * unit),
    });
    const transformation = { pixels: scaled(1), emus: scaled(EMUS_PER_PIXEL) };
    const docProperties = { id: String(++this.placed), name: fileName, description };
    return new Run({
      children: [new Drawing({ type, fileName, data: bytes, transformation }, { docProperties })],
    });
  }

  async addTo(docx: Buffer): Promise<Buffer> {
    const zip = await JSZip.loadAsync(docx);
    const rewrite = async (path: string, change: (xml: string) => string) =>
      zip.file(path, change(await zip.file(path)!.async('string')), { createFolders: false });
    const relations = [...this.names.values()].map(
      (name) => `<Relationship Id="${name}" Type="${IMAGE_RELATION}" Target="media/${name}"/>`,
    );
    await rewrite(BODY, (xml) => xml.replace(/r:embed="rId\{([\w.]+)\}"/g, 'r:embed="$1"'));
    await rewrite(RELATIONS, (xml) => xml.replace('</Relationships>', `${relations.join('')}$&`));
    for (const [{ bytes }, name] of this.names) {
      zip.file(`word/media/${name}`, bytes, { compression: 'STORE', createFolders: false });
    }
    return zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
  }
}
