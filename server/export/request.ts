import { array, boolean, number, object, string, ValidationError, type Schema } from 'yup';
import { limits } from '@/config/limits';
import { day, instant, mediaKey, svgPath, text } from '@/domain/fields';
import { schemas } from '@/domain/records';
import type { ReportFinding } from '@/domain/report';
import type { WordRequest } from '@/domain/wordRequest';
import { Refusal } from '../errors';
import { inSlices } from './slices';

const words = text().defined();
const size = number().min(0).required();
const image = object({ key: mediaKey().required(), width: size, height: size });
const risk = object({ label: words, color: schemas.riskLevel.fields.color as typeof words });

const finding: Schema<ReportFinding> = object({
  description: words,
  location: words,
  action: words,
  responsible: words,
  deadline: day().nullable().defined(),
  status: string()
    .oneOf(['open', 'done'] as const)
    .required(),
  risk: risk.required(),
  // Two people who add photos to one finding while apart may pass the editor's limit together.
  photos: array(image.required()).max(1000).required(),
}).required();

const signature = object({
  name: words,
  role: words,
  svgPath: svgPath().required(),
  signedAt: instant().required(),
  utcOffset: number().integer().min(-1440).max(1440).required(),
});

/** The findings, which may be thousands, are checked one by one afterwards. */
const schema: Schema<WordRequest> = object({
  content: object({
    company: object({ name: words, logo: image.nullable().defined() }).required(),
    client: object({ name: words, note: words }).required(),
    inspection: object({
      id: words,
      title: words,
      date: day().required(),
      location: words,
      inspector: words,
    }).required(),
    totals: array(risk.shape({ count: size.integer() }).required())
      .max(limits.findingsPerInspection)
      .required(),
    findings: array<object, ReportFinding>()
      .max(2 * limits.findingsPerInspection)
      .required(),
  }).required(),
  signatures: array(signature.required()).max(limits.signatureSlots).required(),
  fingerprint: string()
    .matches(/^[0-9a-f]{64}$/)
    .nullable()
    .defined(),
  language: string().max(35),
  country: string().matches(/^[A-Za-z]{2}$/),
  skipMissing: boolean(),
}).required();

/** Nothing is converted: a signed report is printed as it was sealed or not at all. */
function checked<T>(rules: Schema<T>, value: unknown, within?: string): T {
  try {
    return rules.validateSync(value, { strict: true, disableStackTrace: true });
  } catch (error) {
    // yup prints a faulty value, and overflows the stack on one that is nested deeply enough.
    const field = [within, ValidationError.isError(error) && error.path].filter(Boolean).join('.') || 'body';
    throw new Refusal(400, 'invalid', `${field}: missing, not valid or over its limit.`, field);
  }
}

export async function readRequest(body: unknown): Promise<WordRequest> {
  const request = checked(schema, body);
  await inSlices(request.content.findings.entries(), ([at, one]) =>
    checked(finding, one, `content.findings[${at}]`),
  );
  return request;
}
