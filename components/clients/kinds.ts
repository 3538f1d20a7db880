import type { Href } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Map from 'lucide-react-native/icons/map';
import Wrench from 'lucide-react-native/icons/wrench';

/** What a client file holds, in the order of its tabs. */
export const FILE_KINDS = ['inspection', 'document', 'device', 'qualification', 'plan'] as const;
export type FileKind = (typeof FILE_KINDS)[number];

export const kindIcons = {
  client: Building,
  inspection: ClipboardCheck,
  document: FileText,
  device: Wrench,
  qualification: GraduationCap,
  plan: Map,
};

export const editorHref = (kind: FileKind, id: string): Href => `/${kind}s/${id}`;

export const fileHref = (clientId: string | undefined, kind: FileKind): Href =>
  clientId ? `/clients/${clientId}?tab=${kind}s` : '/';
