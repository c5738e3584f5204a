import type { ReactElement } from 'react';
import { useIsOffline } from '../../hooks/use-is-offline';
import { askToConfirm } from '../../stores/confirmation.store';
import type { IconName } from '../ui/icon';
import { LinkRow } from '../ui/link-row';
import { Sheet } from '../ui/sheet';

export interface MenuAction {
  icon: IconName;
  label: string;
  detail?: string;
  colour?: 'danger';
  /** Asked first. */
  question?: { title: string; message: string };
  onPress: () => void;
}

interface Props {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  actions: MenuAction[];
}

/** A sheet of actions that each change something on the server. */
export function MenuSheet({ actions, ...sheet }: Props): ReactElement {
  const isOffline = useIsOffline();
  const choose = async ({
    question,
    label,
    colour,
    onPress,
  }: MenuAction): Promise<void> => {
    sheet.onClose();
    const isDestructive = colour === 'danger';
    if (
      !question ||
      (await askToConfirm({ ...question, action: label, isDestructive }))
    ) {
      onPress();
    }
  };
  return (
    <Sheet {...sheet}>
      {actions.map((action) => (
        <LinkRow
          key={action.label}
          {...action}
          disabled={isOffline}
          onPress={() => choose(action)}
        />
      ))}
    </Sheet>
  );
}
