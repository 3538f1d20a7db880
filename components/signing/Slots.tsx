import PenLine from 'lucide-react-native/icons/pen-line';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { limits } from '@/config/limits';
import type { ReportSignature } from '@/domain/report';
import { useFormat } from '@/hooks/useFormat';
import { SignatureView } from './SignatureView';

export interface Slot extends Omit<ReportSignature, 'utcOffset'> {
  slot: number;
  utcOffset?: number;
  /** Its signer saw an earlier state of the report. */
  stale?: boolean;
}

interface Props {
  taken: Slot[];
  /** A locked report has no free slots. */
  locked: boolean;
  onRemove?: (slot: Slot) => unknown;
}

const SLOTS = Array.from({ length: limits.signatureSlots }, (_, index) => index + 1);
const BOX = 'grow basis-2/5 rounded-lg border p-3';

/** The report's signatures, two to a row. */
export function Slots({ taken, locked, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('signing.signatures')} icon={PenLine}>
      <View className="flex-row flex-wrap gap-2">
        {SLOTS.map((number) => {
          const one = taken.find(({ slot }) => slot === number);
          if (!one) {
            return locked ? null : (
              <View key={number} className={`${BOX} justify-center border-dashed border-slate-300`}>
                <Text variant="caption" className="text-center">
                  {number}. {t('signing.free')}
                </Text>
              </View>
            );
          }
          return (
            <View
              key={number}
              className={`${BOX} ${one.stale ? 'border-upcoming-border bg-upcoming-fill' : 'border-hairline'}`}
            >
              <SignatureView svgPath={one.svgPath} height={56} />
              <View className="mt-2 flex-row items-center border-t border-hairline pt-2">
                <View className="flex-1">
                  <Text variant="strong">{one.name}</Text>
                  {!!one.role && <Text variant="caption">{one.role}</Text>}
                </View>
                {onRemove && (
                  <IconButton
                    label={t('common.remove')}
                    icon={X}
                    className="-me-2"
                    onPress={() => onRemove(one)}
                  />
                )}
              </View>
              <Text variant="caption" className={one.stale ? 'font-medium text-upcoming-text' : ''}>
                {one.stale ? t('signing.stale') : format.instantAt(one.signedAt, one.utcOffset ?? 0)}
              </Text>
            </View>
          );
        })}
      </View>
    </Section>
  );
}
