import BookOpen from 'lucide-react-native/icons/book-open';
import Gauge from 'lucide-react-native/icons/gauge';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';

/** The drawer's rows. `label` is a key in the locale files. */
export const menu = [
  { href: '/', label: 'menu.panel', icon: LayoutDashboard },
  { href: '/library', label: 'menu.library', icon: BookOpen },
  { href: '/settings/risk-levels', label: 'menu.riskLevels', icon: Gauge },
  { href: '/settings/team', label: 'menu.team', icon: Users },
  { href: '/settings', label: 'menu.settings', icon: Settings },
] as const;

/** The row that a path belongs to. Everything about clients belongs to the control panel. */
export const activeHref = (path: string): string =>
  menu.find(({ href }) => href !== '/' && path.startsWith(href))?.href ?? '/';
