import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { StatusPill } from '@/components/ui/Pill';
import { TextField } from '@/components/ui/TextField';
import type { Day } from '@/domain/dates';
import type { Autosave } from './useAutosave';

export interface Details {
  title: string;
  date: Day;
  location: string;
  inspector: string;
}

interface Props {
  form: Autosave<Details>;
  disabled: boolean;
  /** A teammate's edit arrived after the report was locked. */
  late: boolean;
}

export function InspectionDetails({ form, disabled, late }: Props): ReactElement {
  const { t } = useTranslation();
  const title = form.text('title');
  const location = form.text('location');
  const date = form.day('date', { required: true });
  const inspector = form.text('inspector');
  const half = 'grow basis-36';
  return (
    <Card className="gap-3 p-4">
      {late && <StatusPill label={t('inspection.edited')} tone="upcoming" />}
      <TextField label={t('fields.title')} disabled={disabled} {...title} />
      <TextField label={t('fields.location')} disabled={disabled} {...location} />
      <View className="flex-row flex-wrap gap-3">
        <DateField label={t('fields.date')} disabled={disabled} className={half} required {...date} />
        <TextField
          label={t('fields.inspector')}
          autoCapitalize="words"
          disabled={disabled}
          className={half}
          {...inspector}
        />
      </View>
    </Card>
  );
}
