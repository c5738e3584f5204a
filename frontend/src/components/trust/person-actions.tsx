import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/use-me';
import { HAS_SERVER } from '../../services/backend';
import { IconButton } from '../ui/icon-button';
import { MenuSheet } from './menu-sheet';
import { PersonMenu, type PersonMenuOptions } from './person-menu';
import { ReportSheet } from './report-sheet';

function ActionsButton(props: PersonMenuOptions): ReactElement {
  const { t } = useTranslation();
  const { person, extra } = props;
  // Undefined until first opened, so that a long list pays for no sheet.
  const [shown, setShown] = useState<'menu' | 'report' | 'nothing'>();
  const close = (): void => setShown('nothing');
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        name={t('trust.actionsFor', { name: person.displayName })}
        onPress={() => setShown('menu')}
      />
      {shown && !HAS_SERVER && extra && (
        <MenuSheet
          isOpen={shown === 'menu'}
          onClose={close}
          title={person.displayName}
          actions={[extra]}
        />
      )}
      {shown && HAS_SERVER && (
        <>
          <PersonMenu
            {...props}
            isOpen={shown === 'menu'}
            onClose={close}
            onReport={() => setShown('report')}
          />
          <ReportSheet
            person={person}
            isOpen={shown === 'report'}
            onClose={close}
          />
        </>
      )}
    </>
  );
}

/** A "more" button beside someone: trust, block, report. None for yourself or a deleted account. */
export function PersonActions(props: PersonMenuOptions): ReactElement | null {
  const { id, displayName } = props.person;
  const isSomeoneElse = useMe().id !== id && displayName !== '';
  // The key keeps a recycled list row from carrying a report over to another person.
  return (HAS_SERVER || props.extra) && isSomeoneElse ? (
    <ActionsButton key={id} {...props} />
  ) : null;
}
