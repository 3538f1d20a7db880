import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Thumbnail } from '@/components/photos/Thumbnail';
import { IconTile } from '@/components/ui/Icon';
import { joinFacts } from '@/components/ui/joinFacts';
import { ListRow } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/Pill';
import type { FileEntry } from '@/domain/clientFile';
import type { Day } from '@/domain/dates';
import { printKeyOf } from '@/domain/findings';
import { isSigned } from '@/domain/seals';
import { useDataset } from '@/hooks/useDataset';
import { useFormat } from '@/hooks/useFormat';
import { useWidth } from '@/hooks/useWidth';
import { ItemBadge } from './ItemBadge';
import { editorHref, kindIcons } from './kinds';

interface Summary {
  title: string;
  facts: (string | null | undefined)[];
  badge?: ReactElement;
  picture?: ReactElement;
}

function useSummary(entry: FileEntry): Summary {
  const { t } = useTranslation();
  const format = useFormat();
  const data = useDataset();
  const expiry = (day: Day | null) => day && t('clients.expiry', { date: format.day(day) });
  switch (entry.kind) {
    case 'inspection': {
      const { id, title, date, location } = entry.record;
      const count = data.where('finding', 'inspectionId', id).length;
      return {
        title: title || t('common.untitled'),
        facts: [format.day(date), t('clients.findings', { count }), location],
        badge: isSigned(data, id) ? (
          <StatusPill label={t('status.signed')} tone="valid" icon={Lock} />
        ) : (
          <StatusPill label={t('status.draft')} tone="neutral" />
        ),
      };
    }
    case 'document':
      return {
        title: entry.record.title,
        facts: [expiry(entry.due), data.get('photo', entry.record.fileId)?.fileName],
        badge: <ItemBadge item={entry} />,
      };
    case 'device':
      return {
        title: entry.record.name,
        facts: [entry.due && t('clients.review', { date: format.day(entry.due) }), entry.record.serial],
        badge: <ItemBadge item={entry} />,
      };
    case 'qualification':
      return {
        title: entry.record.staffName,
        facts: [entry.record.title, expiry(entry.due)],
        badge: <ItemBadge item={entry} />,
      };
    case 'plan': {
      const image = data.get('photo', entry.record.photoId);
      return {
        title: entry.record.title,
        facts: [t('plans.count', { count: entry.record.markers.length })],
        picture: <Thumbnail fileKey={image && printKeyOf(image)} />,
      };
    }
  }
}

/** One record of a client file. On a phone its badge goes below the text, which needs the width. */
export function FileRow({ entry, first }: { entry: FileEntry; first: boolean }): ReactElement {
  const { phone } = useWidth();
  const { title, facts, badge, picture } = useSummary(entry);
  return (
    <ListRow
      title={title}
      subtitle={joinFacts(...facts)}
      leading={picture ?? (!phone && <IconTile icon={kindIcons[entry.kind]} />)}
      trailing={!phone && badge}
      first={first}
      onPress={() => router.push(editorHref(entry.kind, entry.record.id))}
    >
      {phone && badge && <View className="pt-1">{badge}</View>}
    </ListRow>
  );
}
