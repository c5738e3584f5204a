import {
  type NamedPerson,
  REPORT_REASONS,
  reportFields,
  type ReportReason,
} from '@carpool/common';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFieldsForm } from '../../hooks/use-fields-form';
import { useFormat } from '../../hooks/use-format';
import { useReport } from '../../hooks/use-people';
import { about } from '../../services/i18n';
import { showToast } from '../../services/toasts';
import { ChoiceField } from '../form/choice-field';
import { SwitchField } from '../form/switch-field';
import { FormTextField } from '../form/text-field';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';

interface Props {
  person: NamedPerson;
  isOpen: boolean;
  onClose: () => void;
}

const BLANK = {
  reason: null as ReportReason | null,
  message: '',
  alsoBlock: true,
};

/** It stays mounted while closed, so a stray swipe loses nothing that was typed. */
export function ReportSheet({ person, isOpen, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const name = useFormat().name(person);
  const form = useFieldsForm(BLANK, reportFields);
  const { control } = form;
  const reason = useController({ control, name: 'reason' });
  const alsoBlock = useController({ control, name: 'alsoBlock' }).field;
  const report = useReport();
  const submit = form.handleSubmit((values) =>
    report.run(
      { ...values, userId: person.id },
      {
        onRefused: form.showRefusal,
        onDone: () => {
          form.reset();
          onClose();
          showToast(t('trust.report.sent'));
        },
      },
    ),
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('trust.report.title', { name })}
      footer={
        <Button
          kind="danger"
          label={t('trust.report.send')}
          onPress={submit}
          busy={report.isPending}
          writes
        />
      }
    >
      <ChoiceField
        label={t('trust.report.reason')}
        options={REPORT_REASONS.map((value) => ({
          value,
          label: t(`trust.report.reasons.${value}`),
        }))}
        value={reason.field.value}
        onChange={reason.field.onChange}
        error={reason.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="message"
        label={t('trust.report.message')}
        hint={t('trust.report.messageHint')}
        multiline
        inSheet
      />
      <SwitchField
        label={t('trust.report.alsoBlock', about(person))}
        hint={t('trust.blocks.effect')}
        value={alsoBlock.value}
        onChange={alsoBlock.onChange}
      />
    </Sheet>
  );
}
