import type { Href } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Map from 'lucide-react-native/icons/map';
import Wrench from 'lucide-react-native/icons/wrench';
import type { FileKind } from '@/domain/clientFile';

export const kindIcons = {
  client: Building,
  inspection: ClipboardCheck,
  document: FileText,
  device: Wrench,
  qualification: GraduationCap,
  plan: Map,
};

export const editorHref = (kind: FileKind, id: string): `/${string}` => `/${kind}s/${id}`;

export const fileHref = (clientId: string | undefined, kind: FileKind): Href =>
  clientId ? `/clients/${clientId}?tab=${kind}s` : '/';
