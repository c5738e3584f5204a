import { requestFields } from '@carpool/common';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFieldsForm } from '../../hooks/use-fields-form';
import type { QuickReason } from '../../services/quick-reasons';
import { FormTextField } from '../form/text-field';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { Row } from '../ui/layout';
import { Sheet } from '../ui/sheet';

interface Props {
  sheet: { isOpen: boolean; close: () => void };
  title: string;
  warning?: string;
  reasons: readonly QuickReason[];
  action: string;
  onSubmit: (message: string) => void;
}

/** A driver's no, with a reason if they care to give one. Key it by its subject. */
export function ReasonSheet({
  sheet,
  title,
  warning,
  reasons,
  action,
  onSubmit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { control, setValue, handleSubmit } = useFieldsForm(
    { message: '' },
    { message: requestFields.message },
  );
  const message = useWatch({ control, name: 'message' });
  return (
    <Sheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={title}
      footer={
        <Button
          writes
          kind="danger"
          label={action}
          onPress={handleSubmit((values) => onSubmit(values.message))}
        />
      }
    >
      {warning ? <AppText centred>{warning}</AppText> : null}
      <Row wrap>
        {reasons
          .map((reason) => t(`requests.quickReasons.${reason}`))
          .map((words) => (
            <Chip
              key={words}
              role="checkbox"
              label={words}
              chosen={words === message}
              onPress={() =>
                setValue('message', words === message ? '' : words, {
                  shouldValidate: true,
                })
              }
            />
          ))}
      </Row>
      <FormTextField
        inSheet
        wraps
        control={control}
        name="message"
        label={t('requests.reason')}
        hint={t('requests.reasonHint')}
      />
    </Sheet>
  );
}
