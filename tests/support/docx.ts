import JSZip from 'jszip';

const ENTITIES: Record<string, string> = { lt: '<', gt: '>', amp: '&', quot: '"', apos: "'" };

/** A Word file's parts, its body's text by paragraph, and its pictures in the order shown. */
export async function readDocx(bytes: Uint8Array) {
  const zip = await JSZip.loadAsync(bytes);
  const part = (name: string) => zip.file(`word/${name}`)!.async('string');
  const [body, relations] = await Promise.all([part('document.xml'), part('_rels/document.xml.rels')]);
  const paragraphs = body
    .split('</w:p>')
    .map((xml) => xml.replace(/<[^>]*>/g, '').replace(/&(\w+);/g, (_, name: string) => ENTITIES[name]!));
  const pictures = await Promise.all(
    [...body.matchAll(/r:embed="([^"]+)"/g)].map(([, id]) => {
      const target = new RegExp(`Id="${id}"[^>]*Target="([^"]+)"`).exec(relations)![1];
      return zip.file(`word/${target}`)!.async('nodebuffer');
    }),
  );
  return { part, body, paragraphs, pictures };
}
