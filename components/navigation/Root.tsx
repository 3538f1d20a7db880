import '@/config/global.css';
import '@/components/ui/fonts';
import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { Drawer } from 'expo-router/drawer';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import { Overlays } from '@/components/ui/Overlays';
import { colors, widths } from '@/config/theme';
import { useWidth } from '@/hooks/useWidth';
import { startI18n } from '@/services/i18n';
import { Direction } from './Direction';
import { Menu } from './Menu';

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, border: 'transparent' },
};

const drawerStyle = {
  width: widths.drawer,
  borderLeftWidth: 0,
  borderRightWidth: 0,
  borderTopLeftRadius: 0,
  borderTopRightRadius: 0,
  borderBottomLeftRadius: 0,
  borderBottomRightRadius: 0,
};

function Navigator(): ReactElement {
  const { t } = useTranslation();
  const { wide } = useWidth();
  return (
    <Drawer
      backBehavior="none"
      drawerContent={({ navigation }) => <Menu navigation={navigation} />}
      screenOptions={{
        headerShown: false,
        // The screen's edge belongs to the back gesture and to signatures.
        swipeEnabled: false,
        drawerType: wide ? 'permanent' : 'front',
        drawerStyle,
        overlayAccessibilityLabel: t('common.close'),
      }}
    />
  );
}

export function Root(): ReactElement | null {
  const [ready, setReady] = useState(false);
  useEffect(() => void startI18n().then(() => setReady(true)), []);
  if (!ready) return null;
  return (
    <ThemeProvider value={theme}>
      <Direction>
        <StatusBar style="light" />
        <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
          <Navigator />
        </KeyboardAvoidingView>
        <Overlays />
      </Direction>
    </ThemeProvider>
  );
}
