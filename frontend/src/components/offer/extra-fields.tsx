import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRideField } from '../../hooks/use-ride-field';
import type { RideForm } from '../../hooks/use-ride-form';
import { FormTextField } from '../form/text-field';
import { AudienceFields } from '../trust/audience-fields';
import { Disclosure } from './disclosure';

/** Notes for riders, and who may see the ride. */
export function ExtraFields({ form }: { form: RideForm }): ReactElement {
  const { t } = useTranslation();
  const notes = useRideField(form, 'notes');
  const circles = useRideField(form, 'circleIds');
  const womenOnly = useRideField(form, 'womenOnly');
  const isRestricted = womenOnly.value || circles.value.length > 0;
  return (
    <Disclosure
      icon="options-outline"
      label={t('offer.more')}
      detail={t(isRestricted ? 'offer.restricted' : 'offer.forEveryone')}
      startsOpen={isRestricted || notes.value !== ''}
      hasError={Boolean(notes.error ?? circles.error ?? womenOnly.error)}
    >
      <FormTextField
        control={form.control}
        name="notes"
        label={t('offer.notes')}
        placeholder={t('offer.notesExample')}
        multiline
      />
      <AudienceFields
        value={{ circleIds: circles.value, womenOnly: womenOnly.value }}
        onChange={(audience) => {
          circles.onChange(audience.circleIds);
          womenOnly.onChange(audience.womenOnly);
        }}
        errors={{ circleIds: circles.error, womenOnly: womenOnly.error }}
      />
    </Disclosure>
  );
}
