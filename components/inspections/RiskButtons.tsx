import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { onSpace } from '@/components/ui/keys';
import { Text } from '@/components/ui/Text';
import { inkOn } from '@/config/theme';
import type { RiskLevel } from '@/domain/records';

interface Props {
  levels: readonly RiskLevel[];
  value: string;
  disabled: boolean;
  onChange: (riskLevelId: string) => void;
}

/** One button for each risk level, large enough for a gloved thumb. The chosen one is filled and ticked. */
export function RiskButtons({ levels, value, disabled, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t('fields.risk')}>
      <View role="radiogroup" aria-label={t('fields.risk')} className="flex-row flex-wrap gap-2">
        {levels.map(({ id, label, color }) => {
          const chosen = id === value;
          return (
            <Pressable
              key={id}
              role="radio"
              aria-label={label}
              aria-checked={chosen}
              disabled={disabled}
              onPress={() => onChange(id)}
              {...onSpace(() => onChange(id))}
              className={`min-h-14 min-w-24 max-w-full grow flex-row items-center justify-center gap-1.5 rounded-lg border px-2 py-1 active:opacity-70 ${chosen ? 'border-black/20' : 'border-slate-300 bg-card hover:bg-page'} ${disabled && !chosen ? 'opacity-60' : ''}`}
              style={chosen ? { backgroundColor: color } : undefined}
            >
              {chosen ? (
                <Icon icon={Check} size={16} color={inkOn(color)} />
              ) : (
                <View
                  className="h-4 w-4 rounded-full border border-black/20"
                  style={{ backgroundColor: color }}
                />
              )}
              <Text
                variant="subheading"
                className="shrink"
                style={chosen ? { color: inkOn(color) } : undefined}
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
