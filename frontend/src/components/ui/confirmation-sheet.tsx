import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  answerQuestion,
  useConfirmation,
} from '../../stores/confirmation.store';
import { AppText } from './app-text';
import { Button } from './button';
import { Sheet } from './sheet';

/** Shows the question of `askToConfirm`. */
export function ConfirmationSheet(): ReactElement {
  const { t } = useTranslation();
  const { question, settle } = useConfirmation();
  const refuse = (): void => answerQuestion(false);
  return (
    <Sheet
      isOpen={settle !== undefined}
      onClose={refuse}
      title={question?.title ?? ''}
    >
      {question?.message ? <AppText centred>{question.message}</AppText> : null}
      <Button
        kind={question?.isDestructive ? 'danger' : 'primary'}
        label={question?.action ?? ''}
        onPress={() => answerQuestion(true)}
      />
      <Button kind="link" label={t('common.notNow')} onPress={refuse} />
    </Sheet>
  );
}
