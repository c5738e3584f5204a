import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '../stores/confirmation.store';

/** Asks before leaving a changed form. Call the returned function once it is saved. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await askToConfirm({
        title: t('common.discardTitle'),
        action: t('common.discard'),
        isDestructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });
  return () => {
    isSaved.current = true;
  };
}
