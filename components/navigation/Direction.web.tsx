import { LocaleDirContext } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRightToLeft } from '@/hooks/useRightToLeft';

export function Direction({ children }: { children: ReactNode }): ReactElement {
  const lang = useTranslation().i18n.language;
  const dir = useRightToLeft() ? 'rtl' : 'ltr';
  useLayoutEffect(() => {
    Object.assign(document.documentElement, { lang, dir });
  }, [lang, dir]);
  return (
    <LocaleDirContext value={dir}>
      <View className="flex-1 overflow-clip" {...{ dir }}>
        {children}
      </View>
    </LocaleDirContext>
  );
}
