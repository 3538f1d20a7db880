import { t } from 'i18next';
import { RuleError } from '@/domain/errors';
import { ApiError, isOffline } from '@/services/api';
import { toast } from './toast';

/** The text for a code from a rule, a form's schema or the server. */
export const codeText = (code: string | undefined, count?: number): string =>
  t([`serverErrors.${code}`, `errors.${code}`, 'errors.unknown'] as 'errors.unknown'[], { count });

/** Any error as a translated sentence. */
export function errorText(error: unknown): string {
  if (error instanceof RuleError) return codeText(error.code, error.details.count);
  if (isOffline(error)) return t('errors.offline');
  if (error instanceof ApiError) return error.code ? codeText(error.code) : t('problem.server');
  return t('errors.unknown');
}

/** Runs `work` and shows its failure as a toast. Resolves to whether it succeeded. */
export async function attempt(work: () => unknown): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (error) {
    if (!(error instanceof RuleError || error instanceof ApiError)) console.error(error);
    toast(errorText(error), { tone: 'overdue' });
    return false;
  }
}
