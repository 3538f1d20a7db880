import { createHash } from 'node:crypto';
import { mediaKeyFor, type Report, type ReportFinding, type ReportImage } from '@/domain/report';
import type { TestAccount } from '../server/support';

export const sampleFinding = (fields: Partial<ReportFinding> = {}): ReportFinding => ({
  description: 'Fire door wedged open',
  location: 'Hall 2',
  action: 'Remove the wedge',
  responsible: 'Ada Lund',
  deadline: '2027-02-01',
  status: 'open',
  risk: { label: 'High', color: '#DC2626' },
  photos: [],
  ...fields,
});

export const sampleReport = (findings: ReportFinding[]): Report => ({
  content: {
    company: { name: 'Berg Safety', logo: null },
    client: { name: 'Alpha Foods', note: 'Dock Road 4' },
    inspection: {
      id: 'one',
      title: 'Fire walk',
      date: '2027-01-06',
      location: 'Plant',
      inspector: 'Ida Berg',
    },
    totals: [{ label: 'High', color: '#DC2626', count: findings.length }],
    findings,
  },
  signatures: [
    {
      name: 'Ida Berg',
      role: 'Inspector',
      svgPath: 'M10 80C40 10 65 10 95 80Q150 150 180 60L300 40',
      signedAt: '2027-01-06T23:30:00.000Z',
      utcOffset: 330,
    },
  ],
  fingerprint: 'ab'.repeat(32),
});

export async function uploadImage(account: TestAccount, bytes: Buffer): Promise<ReportImage> {
  const key = mediaKeyFor(createHash('sha256').update(bytes).digest('hex'));
  const { status } = await account.put(`/media/${key}`, bytes);
  if (status !== 200) throw new Error(`The upload answered ${status}`);
  return { key, width: 0, height: 0 };
}
