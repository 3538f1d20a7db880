import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip, Chips } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import type { FindingFields } from '@/domain/commands/findings';
import { plusDays, plusMonths } from '@/domain/dates';
import { recentPeople } from '@/domain/recording';
import { useDataset } from '@/hooks/useDataset';
import { useToday } from '@/hooks/useToday';
import type { Autosave } from './useAutosave';

export type FindingValues = Required<FindingFields>;

interface Props {
  form: Autosave<FindingValues>;
  clientId: string;
  disabled: boolean;
  /** Each change becomes an entry in the finding's history, so typing is saved only when it is over. */
  followed: boolean;
}

const PEOPLE_OFFERED = 4;
const STATUSES = ['open', 'done'] as const;

/** Who must do what by when, with one-tap answers. */
export function FindingDuties({ form, clientId, disabled, followed }: Props): ReactElement {
  const { t } = useTranslation();
  const data = useDataset();
  const today = useToday();
  // Fixed while the form is open, so that no button moves under the thumb.
  const [people] = useState(() => recentPeople(data, clientId, PEOPLE_OFFERED));
  const responsible = form.text('responsible', { whenDone: followed });
  const deadline = form.day('deadline', { whenDone: followed });
  const location = form.text('location');
  const action = form.text('action');
  const shortcuts = [
    { label: t('finding.today'), value: today },
    { label: t('finding.inWeek'), value: plusDays(today, 7) },
    { label: t('finding.inMonth'), value: plusMonths(today, 1) },
  ];
  return (
    <Card className="grow gap-4 p-4">
      <View className="gap-2">
        <TextField
          label={t('fields.responsible')}
          autoCapitalize="words"
          disabled={disabled}
          {...responsible}
        />
        {!disabled && people.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {people.map((name) => (
              <Chip
                key={name}
                label={name}
                selected={name === form.values.responsible}
                onPress={() => form.change({ responsible: name })}
              />
            ))}
          </View>
        )}
      </View>
      <DateField label={t('fields.deadline')} shortcuts={shortcuts} disabled={disabled} {...deadline} />
      <TextField label={t('fields.location')} disabled={disabled} {...location} />
      <TextField label={t('fields.action')} multiline disabled={disabled} {...action} />
      <Field label={t('fields.status')}>
        <Chips
          label={t('fields.status')}
          fill
          options={STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
          value={form.values.status}
          disabled={disabled}
          onChange={(status) => form.change({ status })}
        />
      </Field>
    </Card>
  );
}
