import type { Report, ReportContent, ReportFinding } from '@/domain/report';

const HIGH = { label: 'High', color: '#DC2626' };

export const finding = (fields: Partial<ReportFinding> = {}): ReportFinding => ({
  description: 'Fire door wedged open',
  location: '',
  action: '',
  responsible: 'Site manager',
  deadline: '2027-03-01',
  status: 'open',
  risk: HIGH,
  photos: [],
  ...fields,
});

export const signature = (name: string, utcOffset = 60) => ({
  name,
  role: 'Inspector',
  svgPath: 'M10 60 C30 0 50 0 40 50 C35 80 70 10 80 45 Q90 70 110 35 Q120 60 150 40 L220 30 M20 70 L200 58',
  signedAt: '2027-01-06T23:30:00.000Z',
  utcOffset,
});

export const FINGERPRINT = '0123456789abcdef'.repeat(4);

export const signedReport = (findings: ReportFinding[], content: Partial<ReportContent> = {}): Report => ({
  content: {
    company: { name: 'Northgate Safety', logo: null },
    client: { name: 'Alpha Foods', note: '12 Mill Lane\nLeeds' },
    inspection: {
      id: '',
      title: 'Fire safety walk',
      date: '2027-01-06',
      location: 'Hall 2',
      inspector: 'Ines Roth',
    },
    totals: [{ ...HIGH, count: findings.length }],
    findings,
    ...content,
  },
  signatures: [signature('Ines Roth')],
  fingerprint: FINGERPRINT,
});

/** A sentence in each script that the app's languages use. */
export const SENTENCES = {
  latin: 'Příliš žluťoučký kůň, ħażin, şğı, șț, őű, ąę, ģķ, cửa thoát hiểm bị chặn',
  el: 'Η έξοδος κινδύνου είναι φραγμένη',
  cyrillic: 'Аварийный выход загромождён, їжа, ђак',
  ar: 'مخرج الطوارئ مسدود',
  he: 'יציאת החירום חסומה',
  hi: 'आपातकालीन निकास अवरुद्ध है',
  th: 'ทางออกฉุกเฉินถูกปิดกั้น',
  ja: '非常口がふさがれています',
  ko: '비상구가 막혀 있습니다',
  zh: '紧急出口被货物堵塞',
};
