import fc from 'fast-check';
import { fileName, reportFileName } from '@/reports/fileName';
import { signedReport } from './support/samples';

test('a report is named by client, inspection and date', () => {
  expect(reportFileName(signedReport([]).content, 'pdf')).toBe(
    'Alpha Foods - Fire safety walk - 2027-01-06.pdf',
  );
});

test.each([
  [['Müller & Söhne', '点検', 'فحص'], 'Müller & Söhne - 点検 - فحص.pdf'],
  [['../../etc', 'a/b\\c:d*?"<>|', ''], 'etc - a b c d.pdf'],
  [['CON'], 'CON_.pdf'],
  [['a\u202Efdp.exe\r\n'], 'afdp.exe.pdf'],
  [['...'], '_.pdf'],
])('%j becomes %s', (parts, name) => {
  expect(fileName(parts, 'pdf')).toBe(name);
});

test('any three texts give a name that every file system takes', () => {
  const text = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(fc.tuple(text, text, text), (parts) => {
      const name = fileName(parts, 'docx');
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(250);
      expect(name).toMatch(/^[^. ][^\p{Cc}\p{Cs}<>:"/\\|?*]*\.docx$/u);
    }),
    { seed: 1 },
  );
});
