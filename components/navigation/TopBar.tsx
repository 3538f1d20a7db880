import { DrawerActions } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import MenuIcon from 'lucide-react-native/icons/menu';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/config/theme';
import { useWidth } from '@/hooks/useWidth';
import { Logo } from './Logo';

const TARGET =
  'min-h-11 min-w-11 flex-row items-center justify-center rounded-lg hover:bg-white/10 active:bg-white/20';

export function TopBar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phone, wide } = useWidth();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      role="banner"
      className="bg-brand"
      style={{ paddingTop: top, paddingHorizontal: Math.max(left, right) }}
    >
      <View className="h-14 flex-row items-center gap-1 px-2 md:h-16 md:gap-2 md:px-4">
        {!wide && (
          <>
            <Pressable
              role="button"
              aria-label={t('menu.open')}
              onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
              className={TARGET}
            >
              <Icon icon={MenuIcon} size={22} color={colors.card} />
            </Pressable>
            <Logo bare={phone} />
          </>
        )}
        <View className="grow" />
      </View>
    </View>
  );
}
