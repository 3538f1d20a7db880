import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { hasInk } from '@/domain/signatureShape';
import { useUser } from '@/hooks/useSession';
import type { InkProps } from './pad';
import { SignaturePad } from './SignaturePad';
import { SignatureView } from './SignatureView';
import type { SignerState } from './useSigner';

interface Props extends Pick<InkProps, 'within'> {
  signer: SignerState;
  /** The signatures on the report so far. The saved one is offered until it is among them. */
  collected: readonly { svgPath: string }[];
}

/** Name, role and signature of the next person to sign. */
export function SignerForm({ signer, collected, within }: Props): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { name, role, svgPath, saved, incomplete, change } = signer;
  const own = user.signature;
  return (
    <Card className="gap-3 p-4">
      {own && !svgPath && !collected.some((one) => one.svgPath === own) && (
        <Button
          label={t('signing.useSaved')}
          icon={Signature}
          variant="secondary"
          onPress={() =>
            change({
              name: user.name || name,
              role: role || t('fields.inspector'),
              svgPath: own,
              saved: true,
            })
          }
        />
      )}
      <View className="flex-row flex-wrap gap-3">
        <TextField
          label={t('fields.personName')}
          value={name}
          autoCapitalize="words"
          autoCorrect={false}
          error={incomplete && !name.trim() ? t('errors.required') : undefined}
          className="grow basis-32"
          onChangeText={(typed) => change({ name: typed })}
        />
        <TextField
          label={t('fields.role')}
          value={role}
          className="grow basis-32"
          onChangeText={(typed) => change({ role: typed })}
        />
      </View>
      <Field
        label={t('kind.signature')}
        hint={t('signing.read')}
        error={incomplete && !hasInk(svgPath) ? t('errors.signatureEmpty') : undefined}
      >
        {saved ? (
          <View className="gap-2 rounded-lg border border-hairline p-3">
            <SignatureView svgPath={svgPath} height={120} />
            <Button
              label={t('signing.drawNew')}
              variant="ghost"
              onPress={() => change({ svgPath: '', saved: false })}
            />
          </View>
        ) : (
          <SignaturePad key={signer.turn} within={within} onChange={(path) => change({ svgPath: path })} />
        )}
      </Field>
    </Card>
  );
}
