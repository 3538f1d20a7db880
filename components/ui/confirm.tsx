import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Options {
  title: string;
  message?: string;
  /** The text of the button that agrees, such as "Delete". */
  action: string;
  danger?: boolean;
}

const useQuestion = create<{ asked?: Options & { answer: (agreed: boolean) => void } }>(() => ({}));

/** Asks in a dialog and resolves to whether the user agreed. */
export function confirm(options: Options): Promise<boolean> {
  useQuestion.getState().asked?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean) => {
      useQuestion.setState({ asked: undefined });
      resolve(agreed);
    };
    useQuestion.setState({ asked: { ...options, answer } });
  });
}

export function Question(): ReactElement | null {
  const { t } = useTranslation();
  const { asked } = useQuestion();
  if (!asked) return null;
  const { title, message, action, danger, answer } = asked;
  const footer = (
    <>
      <Button
        label={t('common.cancel')}
        variant="secondary"
        className="grow md:grow-0"
        onPress={() => answer(false)}
      />
      <Button
        label={action}
        variant={danger ? 'danger' : 'primary'}
        className="grow md:grow-0"
        onPress={() => answer(true)}
      />
    </>
  );
  return (
    <Sheet title={title} onClose={() => answer(false)} footer={footer}>
      {!!message && <Text variant="soft">{message}</Text>}
    </Sheet>
  );
}
