import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { kindIcons } from '@/components/clients/kinds';
import { Thumbnail } from '@/components/photos/Thumbnail';
import { Icon } from '@/components/ui/Icon';
import { joinFacts } from '@/components/ui/joinFacts';
import { Box, Press, Words } from '@/components/ui/plain';
import { Text } from '@/components/ui/Text';
import { photosOf, printKeyOf } from '@/domain/findings';
import { detailOf, personOf, titleOf } from '@/domain/panel/worklist';
import type { Item } from '@/domain/status';
import { useDataset } from '@/hooks/useDataset';
import { keyRow, keyScope } from '../keyMarks';
import type { OpenClient } from '../lists';
import { RiskMark } from '../RiskMark';
import { DuePill } from './DuePill';
import { ItemDetails } from './ItemDetails';
import { MainAction } from './MainAction';

const icons = { ...kindIcons, finding: ClipboardList };

interface Props {
  item: Item;
  index: number;
  /** Given in lists that span clients: the row then names its client and leads to it. */
  openClient?: OpenClient;
  /** With room for the pills beside the text and a label on the main action. */
  wide?: boolean;
  /** Before the row: a checkbox. */
  leading?: ReactNode;
}

/** One finding, document, device or qualification. Pressing it opens it in place. */
export const ItemRow = memo(function ItemRow({
  item,
  index,
  openClient,
  wide,
  leading,
}: Props): ReactElement {
  const { t } = useTranslation();
  const data = useDataset();
  const [open, setOpen] = useState(false);
  const finding = item.kind === 'finding' ? item.record : undefined;
  const photo = finding && photosOf(data, finding)[0];
  const risk = data.get('riskLevel', finding?.riskLevelId);
  const facts = [
    openClient && data.get('client', item.record.clientId)?.name,
    t(`kind.${item.kind}`),
    personOf(item) || detailOf(item),
  ];
  const pills = (
    <Box
      className={
        wide ? 'max-w-[35%] items-end gap-1' : 'flex-row flex-wrap items-center gap-x-3 gap-y-1 pt-1'
      }
    >
      <DuePill item={item} />
      {risk && <RiskMark level={risk} />}
    </Box>
  );
  return (
    <Box {...keyScope} className={`border-b border-hairline ${open ? 'bg-page' : 'bg-card'}`}>
      <Box className="flex-row items-center pe-3 web:hover:bg-page">
        {leading}
        <Press
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          {...keyRow(item.record.id, index)}
          className={`ring-inside flex-1 flex-row items-center gap-3 py-2.5 pe-3 active:bg-brand-tint ${leading ? '' : 'ps-4'}`}
        >
          <Box className={leading && !wide ? 'hidden sm:flex' : ''}>
            {photo ? (
              <Thumbnail fileKey={printKeyOf(photo)} size={48} />
            ) : (
              <Box className="h-12 w-12 items-center justify-center rounded-lg bg-neutral-fill">
                <Icon icon={icons[item.kind]} size={20} />
              </Box>
            )}
          </Box>
          <Box className="flex-1 gap-0.5">
            <Text variant="strong" numberOfLines={open ? undefined : 3}>
              {titleOf(item) || t('common.untitled')}
            </Text>
            <Words className="type-caption">{joinFacts(...facts)}</Words>
            {!wide && pills}
          </Box>
          {wide && pills}
        </Press>
        <Box className={wide ? 'w-36' : ''}>
          <MainAction item={item} compact={!wide} />
        </Box>
      </Box>
      {open && <ItemDetails item={item} compact={!wide} openClient={openClient} />}
    </Box>
  );
});
