import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/hooks/useSession';
import type { PrintDocument } from '@/reports/html/document';
import { settingOf, type Setting } from '@/reports/html/setting';
import { reportLocale, type ReportLocale } from '@/reports/locale';
import { makePdf, type Gaps, type Pdf } from '@/services/export/pdf';

export type PdfState =
  | { phase: 'working'; pictures?: { done: number; total: number } }
  | { phase: 'gaps'; gaps: Gaps; accept(): void }
  | { phase: 'ready'; pdf: Pdf }
  | { phase: 'failed' }
  | { phase: 'cancelled' };

export interface PdfJob {
  state: PdfState;
  cancel(): void;
  restart(): void;
}

const WORKING: PdfState = { phase: 'working' };

export function useReportLocale(): ReportLocale {
  const { t, i18n } = useTranslation();
  const { country } = useUser();
  return useMemo(() => reportLocale(t, i18n.language, country), [t, i18n.language, country]);
}

const printOf = (setting: Setting | undefined) =>
  setting && setting.body.source + setting.footer(0, 0).source;

/** The same object for as long as it prints the same, so that an unrelated sync restarts nothing. */
function useSetting(document: PrintDocument | undefined): Setting | undefined {
  const latest = useMemo(() => document && settingOf(document), [document]);
  const [steady, setSteady] = useState(latest);
  if (latest !== steady && printOf(latest) !== printOf(steady)) setSteady(latest);
  return steady;
}

/** Makes the document's PDF at once, and again whenever what it prints changes. */
export function usePdf(document: PrintDocument | undefined): PdfJob {
  const setting = useSetting(document);
  const [attempt, setAttempt] = useState({ cancelled: false });
  const run = useMemo(() => (setting && !attempt.cancelled ? { setting } : undefined), [setting, attempt]);
  const [reported, setReported] = useState<{ run: typeof run; state: PdfState }>();

  useEffect(() => {
    if (!run) return;
    const control = new AbortController();
    const report = (state: PdfState) => !control.signal.aborted && setReported({ run, state });
    makePdf(run.setting, {
      signal: control.signal,
      onPictures: (done, total) =>
        report(done < total ? { phase: 'working', pictures: { done, total } } : WORKING),
      accept: (gaps) =>
        new Promise<void>((accept) => report({ phase: 'gaps', gaps, accept })).then(
          () => void report(WORKING),
        ),
    }).then(
      (pdf) => report({ phase: 'ready', pdf }),
      (error) => {
        if (!control.signal.aborted) console.error(error);
        report({ phase: 'failed' });
      },
    );
    return () => control.abort();
  }, [run]);

  return {
    state: attempt.cancelled
      ? { phase: 'cancelled' }
      : reported && reported.run === run
        ? reported.state
        : WORKING,
    cancel: () => setAttempt({ cancelled: true }),
    restart: () => setAttempt({ cancelled: false }),
  };
}
