import { LocaleDirContext } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useRightToLeft } from '@/hooks/useRightToLeft';

/** Mirrors the app for Arabic and Hebrew. Unlike `I18nManager`, the style needs no restart. */
export function Direction({ children }: { children: ReactNode }): ReactElement {
  const direction = useRightToLeft() ? 'rtl' : 'ltr';
  return (
    <LocaleDirContext value={direction}>
      <View style={{ flex: 1, direction }}>{children}</View>
    </LocaleDirContext>
  );
}
