import {yupResolver} from '@hookform/resolvers/yup';
import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  addStaffMember,
  requestStaffCode,
} from '@/entities/station/api/stationApi';
import {useCanWrite} from '@/entities/station/model/useCanWrite';
import {WriteBlockedBanner} from '@/entities/station/ui/WriteBlockedBanner';
import {showServerError} from '@/shared/lib/formRules';
import {ErrorBanner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {
  FormTextField,
  NAME_INPUT,
  PHONE_INPUT,
} from '@/shared/ui/FormTextField';
import {PageHeading} from '@/shared/ui/Headings';
import {LeaveGuard} from '@/shared/ui/LeaveGuard';
import {OneTimeCodeScreen} from '@/shared/ui/OneTimeCodeScreen';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {useToast} from '@/shared/ui/useToast';

import {
  staffMemberSchema,
  type StaffMemberValues,
} from '../model/staffMemberSchema';

export function AddStaffScreen(): ReactNode {
  const {t} = useTranslation();
  const showToast = useToast();
  const canWrite = useCanWrite({isOwnerOnly: true});
  const form = useForm<StaffMemberValues>({
    resolver: yupResolver(staffMemberSchema),
    defaultValues: {name: '', phone: ''},
  });
  const codeRequest = useMutation({
    mutationFn: ({phone}: StaffMemberValues) => requestStaffCode(phone),
    onError: error => showServerError(form, error),
  });
  const addition = useMutation({
    mutationFn: addStaffMember,
    meta: {invalidates: ['staff']},
    onSuccess: member =>
      showToast({title: t('settings.staff.added', {name: member.displayName})}),
  });

  return (
    <>
      {codeRequest.isSuccess ? (
        <OneTimeCodeScreen
          title={t('settings.staff.add')}
          recipient={codeRequest.variables.phone}
          cooldownSeconds={codeRequest.data.cooldownSeconds}
          editLabel={t('settings.editDetails')}
          onEdit={codeRequest.reset}
          requestCode={() => requestStaffCode(codeRequest.variables.phone)}
          submitCode={code =>
            addition.mutateAsync({...codeRequest.variables, code})
          }
        />
      ) : (
        <ScreenContainer
          header={<ScreenHeader title={t('settings.staff.add')} />}
          footer={
            <Button
              label={t('signIn.sendCode')}
              isDisabled={!canWrite}
              isBusy={codeRequest.isPending}
              onPress={form.handleSubmit(values => codeRequest.mutate(values))}
            />
          }>
          <ScrollBody>
            <WriteBlockedBanner isOwnerOnly />
            <PageHeading
              title={t('settings.staff.heading')}
              subtitle={t('settings.staff.addHint')}
            />
            <FormTextField
              {...NAME_INPUT}
              form={form}
              name="name"
              nextName="phone"
              label={t('settings.staff.name')}
              autoFocus
            />
            <FormTextField
              {...PHONE_INPUT}
              form={form}
              name="phone"
              label={t('settings.staff.phone')}
            />
            <ErrorBanner message={form.formState.errors.root?.message} />
          </ScrollBody>
        </ScreenContainer>
      )}
      <LeaveGuard
        hasUnsavedInput={form.formState.isDirty}
        isSaved={addition.isSuccess}
        onStepBack={codeRequest.isSuccess ? codeRequest.reset : undefined}
      />
    </>
  );
}
