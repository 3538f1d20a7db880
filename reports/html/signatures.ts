import { colors } from '@/config/theme';
import type { Report, ReportSignature } from '@/domain/report';
import { signatureBox } from '@/domain/signatureShape';
import type { ReportLocale } from '../locale';
import { spacedFingerprint } from '../text';
import { inline, markup, paragraphs, type Content, type Markup } from './markup';
import { fitted } from './parts';

const INK = { width: 260, height: 70 };
const PEN = 1.6;

function drawing(svgPath: string): Markup {
  const tight = signatureBox(svgPath);
  const box = signatureBox(svgPath, Math.max(tight.width, tight.height, 1) * 0.03);
  const { width, height } = fitted(box, INK);
  return markup`
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${box.x} ${box.y} ${box.width} ${box.height}">
      <path d="${svgPath}" fill="none" stroke="${colors.brand.dark}" stroke-width="${(PEN * box.width) / width}" stroke-linecap="round" stroke-linejoin="round"></path>
    </svg>`;
}

const signer = (locale: ReportLocale, signature: ReportSignature | undefined): Markup => markup`
  <div class="fill">
    ${
      signature &&
      markup`
        <div class="ink">${drawing(signature.svgPath)}</div>
        <div class="strong">${paragraphs(signature.name)}</div>
        ${signature.role && paragraphs(signature.role)}
        <p class="soft">${inline(locale.instantAt(signature.signedAt, signature.utcOffset))}</p>`
    }
  </div>`;

/** The signatures, two abreast, and the seal's fingerprint. They stay on one page. */
export function signatureSection(locale: ReportLocale, { signatures, fingerprint }: Report): Content {
  if (signatures.length === 0) return null;
  const { t } = locale;
  const rows = signatures.map(
    (signature, at) =>
      at % 2 === 0 &&
      markup`<div class="signers">${signer(locale, signature)}${signer(locale, signatures[at + 1])}</div>`,
  );
  const seal = fingerprint
    ? markup`<p class="label">${t('report.fingerprint')}</p><p dir="ltr">${spacedFingerprint(fingerprint)}</p>`
    : markup`<p class="draft">${t('report.draftNote')}</p>`;
  return markup`<section class="keep"><h2>${t('signing.signatures')}</h2>${rows}<div class="seal">${seal}</div></section>`;
}
