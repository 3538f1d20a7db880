import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { chooseAttachment } from '@/components/photos/choose';
import { Button, IconButton } from '@/components/ui/Button';
import { attempt } from '@/components/ui/errors';
import { Field } from '@/components/ui/Field';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import type { StoredFile } from '@/domain/commands/records';
import { fileName } from '@/reports/fileName';
import { deliver, DELIVERY } from '@/services/export/deliver';
import { fetchFile } from '@/services/media/files';

/** A file's name and its extension, which is empty if it has none. */
export function splitExtension(name: string): [string, string] {
  const [, stem = name, extension = ''] = /^(.+)\.([a-z\d_-]{1,12})$/i.exec(name) ?? [];
  return [stem, extension];
}

function safeName(name: string): string {
  const [stem, extension] = splitExtension(name);
  return fileName([stem], extension).replace(/\.$/, '');
}

interface Props {
  file: StoredFile | null;
  onChange: (file: StoredFile | null) => void;
}

/** A document's file, of any type. One that another device attached is fetched when it is asked for. */
export function Attachment({ file, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [fetching, setFetching] = useState(false);
  const name = file?.fileName || t('clients.attachment');

  async function choose(): Promise<void> {
    const chosen = await chooseAttachment();
    if (chosen) onChange(chosen);
  }

  async function handOver({ remoteKey, mimeType }: StoredFile): Promise<void> {
    setFetching(true);
    const bytes = await Promise.resolve(remoteKey && fetchFile(remoteKey)).finally(() => setFetching(false));
    if (!bytes) return toast(t('clients.fileMissing'), { tone: 'overdue' });
    const outgoing = { bytes, name: safeName(name), mimeType: mimeType ?? 'application/octet-stream' };
    if ((await deliver(outgoing)) === 'saved') toast(t('common.saved'));
  }

  return (
    <Field label={t('clients.attachment')}>
      {file ? (
        <View className="flex-row flex-wrap items-center justify-end gap-2 rounded-lg border border-hairline bg-page p-2">
          <View className="grow basis-40 flex-row items-center gap-3">
            <IconTile icon={Paperclip} />
            <Text variant="strong" numberOfLines={2} className="flex-1">
              {name}
            </Text>
          </View>
          <View className="flex-row gap-1">
            <Button
              label={t(`common.${DELIVERY}`)}
              variant="secondary"
              busy={fetching}
              onPress={() => attempt(() => handOver(file))}
            />
            <IconButton label={t('common.remove')} icon={X} onPress={() => onChange(null)} />
          </View>
        </View>
      ) : (
        <Button
          label={t('clients.chooseFile')}
          icon={Paperclip}
          variant="secondary"
          className="md:self-start"
          onPress={() => attempt(choose)}
        />
      )}
    </Field>
  );
}
