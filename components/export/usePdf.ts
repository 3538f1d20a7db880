import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/hooks/useSession';
import type { PrintDocument } from '@/reports/html/document';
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

function printOf(document: PrintDocument): string {
  const { body, footer } = document.pages(new Set());
  return body.source + footer(0, 0).source;
}

/** The same object for as long as it prints the same, so that an unrelated sync restarts nothing. */
function useSteady(document: PrintDocument | undefined): PrintDocument | undefined {
  const print = useMemo(() => document && printOf(document), [document]);
  const [steady, setSteady] = useState({ document, print });
  if (steady.print !== print) setSteady({ document, print });
  return steady.document;
}

/** Makes the document's PDF at once, and again whenever what it prints changes. */
export function usePdf(latest: PrintDocument | undefined): PdfJob {
  const document = useSteady(latest);
  const [attempt, setAttempt] = useState({ cancelled: false });
  const run = useMemo(() => (document && !attempt.cancelled ? { document } : undefined), [document, attempt]);
  const [reported, setReported] = useState<{ run: typeof run; state: PdfState }>();

  useEffect(() => {
    if (!run) return;
    const control = new AbortController();
    const report = (state: PdfState) => !control.signal.aborted && setReported({ run, state });
    makePdf(run.document, {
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
