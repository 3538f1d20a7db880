import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { tones, type Tone } from '@/config/theme';
import { useWidth } from '@/hooks/useWidth';
import { Button, IconButton } from './Button';
import { Icon } from './Icon';
import { toneIcons } from './Pill';
import { Text } from './Text';

interface Toast {
  message: string;
  tone: Tone;
  action?: { label: string; onPress: () => unknown };
}

const SHOWN = 3;
const BRIEF_MS = 3_000;
const LONG_MS = 10_000;
/** Clears a page's footer. */
const BOTTOM = 92;

const useToasts = create<Toast[]>(() => []);

const dismiss = (gone: Toast) => useToasts.setState((all) => all.filter((other) => other !== gone), true);

/** Shows a passing message: success by default, `tone: 'overdue'` for an error. It replaces one with the same text. */
export function toast(
  message: string,
  { tone = 'valid', action }: Partial<Omit<Toast, 'message'>> = {},
): void {
  const added = { message, tone, action };
  useToasts.setState(
    (all) => [...all.filter((other) => other.message !== message), added].slice(-SHOWN),
    true,
  );
  AccessibilityInfo.announceForAccessibility(message);
}

function Message({ shown }: { shown: Toast }): ReactElement {
  const { t } = useTranslation();
  const { message, tone, action } = shown;
  const { text, fill, border } = tones[tone];
  useEffect(() => {
    const timer = setTimeout(dismiss, shown.action || shown.tone !== 'valid' ? LONG_MS : BRIEF_MS, shown);
    return () => clearTimeout(timer);
  }, [shown]);
  return (
    <View
      role={tone === 'overdue' ? 'alert' : 'status'}
      className="pointer-events-auto flex-row items-center gap-3 overflow-hidden rounded-lg border web:shadow-float"
      style={{ backgroundColor: fill, borderColor: border }}
    >
      <View className="w-1 self-stretch" style={{ backgroundColor: text }} />
      <Icon icon={toneIcons[tone]} color={text} />
      <Text className="flex-1 py-3 font-medium" style={{ color: text }}>
        {message}
      </Text>
      <View className="flex-row">
        {action && (
          <Button
            label={action.label}
            variant="ghost"
            onPress={() => {
              dismiss(shown);
              action.onPress();
            }}
          />
        )}
        <IconButton label={t('ui.dismiss')} icon={X} color={text} onPress={() => dismiss(shown)} />
      </View>
    </View>
  );
}

/** At the top on phones, where they cover neither the keyboard nor the main action. */
export function Toasts(): ReactElement {
  const toasts = useToasts();
  const { phone } = useWidth();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      className={`absolute z-50 gap-2 ${phone ? 'end-2 start-2' : 'end-6 w-[400px]'}`}
      style={phone ? { top: top + 4 } : { bottom: bottom + BOTTOM }}
    >
      {toasts.map((shown) => (
        <Message key={shown.message} shown={shown} />
      ))}
    </View>
  );
}
