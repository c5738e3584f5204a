import { type Circle, circleFields } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveCircle } from '../../hooks/use-circles';
import { useFieldsForm } from '../../hooks/use-fields-form';
import { FormTextField } from '../form/text-field';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';

interface Props {
  /** The one to rename. Without it, a new one is made. */
  circle?: Circle;
  isOpen: boolean;
  onClose: () => void;
  onSaved?: (circle: Circle) => void;
}

export function CircleNameSheet({
  circle,
  isOpen,
  onClose,
  onSaved,
}: Props): ReactElement {
  const { t } = useTranslation();
  const form = useFieldsForm({ name: circle?.name ?? '' }, circleFields);
  const save = useSaveCircle();
  const submit = form.handleSubmit(({ name }) =>
    save.run(
      { id: circle?.id, name },
      {
        onRefused: form.showRefusal,
        onDone: (saved) => {
          form.reset({ name: circle ? saved.name : '' });
          onClose();
          onSaved?.(saved);
        },
      },
    ),
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(circle ? 'trust.circles.rename' : 'trust.circles.create')}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('trust.circles.name')}
        placeholder={t('trust.circles.namePlaceholder')}
        icon="people-outline"
        inSheet
        wraps
        onSubmitEditing={() => submit()}
      />
      <Button
        kind="submit"
        label={t(circle ? 'common.save' : 'trust.circles.createAction')}
        onPress={submit}
        busy={save.isPending}
        writes
      />
    </Sheet>
  );
}
