import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/components/ui/useAction';
import { deleteRiskLevel } from '@/domain/commands/riskLevels';
import { findingsAtRisk, riskLevelsOf } from '@/domain/findings';
import type { RiskLevel } from '@/domain/records';
import { useDataset } from '@/hooks/useDataset';

/** Says how many findings keep a level from being deleted, and offers to move them to another. */
export function ReassignDialog({ level, onClose }: { level: RiskLevel; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const run = useAction();
  const data = useDataset();
  const [replacement, setReplacement] = useState<string>();
  const others = riskLevelsOf(data).filter(({ id }) => id !== level.id);
  const reassign = async () =>
    (await run(deleteRiskLevel(level.id, replacement), { done: t('common.deleted') })) && onClose();
  return (
    <Dialog
      title={t('editor.deleteTitle', { name: level.label })}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
          <Button
            label={t('riskLevels.reassign')}
            variant="danger"
            disabled={!replacement}
            className="grow md:grow-0"
            onPress={reassign}
          />
        </>
      }
    >
      <Notice
        tone="upcoming"
        message={t('errors.riskInUse', { count: findingsAtRisk(data, level.id).length })}
      />
      <Field label={t('riskLevels.reassignTo')} hint={t('riskLevels.signedKept')}>
        <Chips
          label={t('riskLevels.reassignTo')}
          options={others.map(({ id, label }) => ({ value: id, label }))}
          value={replacement ?? null}
          onChange={setReplacement}
        />
      </Field>
    </Dialog>
  );
}
