import { circleFields, type ErrorBody, type Invitation } from '@carpool/common';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/form/text-field';
import { CircleSummary } from '../../components/trust/circle-summary';
import { OpenInAppButton } from '../../components/trust/pending-invite';
import { AppText } from '../../components/ui/app-text';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import { Screen } from '../../components/ui/screen';
import { useJoinCircle } from '../../hooks/use-circles';
import { useFieldsForm } from '../../hooks/use-fields-form';
import { useWrite } from '../../hooks/use-write';
import { lookUpInvite } from '../../services/circles-service';
import { forgetInvite } from '../../services/invites';
import { showToast } from '../../services/toasts';
import type { ScreenProps } from '../../utils/routes';

interface Found extends Invitation {
  inviteCode: string;
}

/** Joining shows the user to the members, so the circle is named first. */
function ConfirmJoining({ found }: { found: Found }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const join = useJoinCircle();
  const { id, name, memberCount, isMember, inviteCode } = found;
  const onDone = (): void => {
    if (!isMember) showToast(t('trust.join.joined', { name }));
    navigation.dispatch(StackActions.replace('Circle', { id }));
  };
  return (
    <>
      <Card>
        <CircleSummary circle={{ name, memberCount }} />
        <AppText variant="meta">
          {t(isMember ? 'trust.join.alreadyIn' : 'trust.join.consent')}
        </AppText>
      </Card>
      <Button
        label={t(isMember ? 'trust.join.openCircle' : 'trust.join.action')}
        onPress={() => join.run(inviteCode, { onDone })}
        busy={join.isPending}
        writes
      />
    </>
  );
}

function JoinSteps({ linkedCode }: { linkedCode?: string }): ReactElement {
  const { t } = useTranslation();
  const [found, setFound] = useState<Found>();
  const form = useFieldsForm({ inviteCode: linkedCode ?? '' }, circleFields);
  const lookUp = useWrite(lookUpInvite);
  const onRefused = (refusal: ErrorBody): boolean =>
    form.showRefusal({
      ...refusal,
      fields: refusal.fields ?? { inviteCode: refusal },
    });
  const submit = form.handleSubmit(({ inviteCode }) =>
    lookUp.run(inviteCode, {
      onDone: (invitation) => setFound({ ...invitation, inviteCode }),
      onRefused,
    }),
  );
  const followLink = useEffectEvent(() => linkedCode && submit());
  useEffect(() => void followLink(), []);

  return found ? (
    <>
      <ConfirmJoining found={found} />
      <Button
        kind="link"
        label={t('trust.join.otherCode')}
        onPress={() => {
          form.reset({ inviteCode: '' });
          setFound(undefined);
        }}
      />
    </>
  ) : (
    <>
      <FormTextField
        control={form.control}
        name="inviteCode"
        label={t('trust.invite.code')}
        hint={t('trust.join.hint')}
        placeholder="0000 0000 0000"
        icon="key-outline"
        inputMode="numeric"
        autoComplete="off"
        ltr
        onSubmitEditing={() => submit()}
      />
      <Button
        label={t('trust.join.find')}
        onPress={submit}
        busy={lookUp.isPending}
        writes
      />
    </>
  );
}

export function JoinCircleScreen({
  route,
}: ScreenProps<'JoinCircle'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linkedCode = route.params?.inviteCode;
  // Not sooner: a reload or a lapsed sign-in must bring this screen back.
  useEffect(
    () => navigation.addListener('beforeRemove', forgetInvite),
    [navigation],
  );
  return (
    <Screen title={t('trust.join.title')}>
      <JoinSteps key={linkedCode} linkedCode={linkedCode} />
      <OpenInAppButton />
    </Screen>
  );
}
