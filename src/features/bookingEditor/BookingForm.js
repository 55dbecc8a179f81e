import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { displayToast, Notice } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { ROUTES } from '../../navigation/routes';
import { OfflineBanner } from '../connectivity/OfflineBanner';
import { useFormDraft } from '../drafts/draftHooks';
import { EditorScreen } from '../editor/EditorScreen';
import { useScope } from '../scope/useScope';
import { useToday } from '../session/sessionHooks';
import { buildNewFormValues, toFormValues } from './bookingValues';
import { ConcurrentEditNotice } from './ConcurrentEditNotice';
import { ChannelField, EmailField, NotesField, RevenueField, StatusField } from './DetailFields';
import { GuestCountFields } from './GuestCountFields';
import { GuestFields } from './GuestFields';
import { PropertyField } from './PropertyField';
import { StayDatesField } from './StayDatesField';
import { UnitField } from './UnitField';
import { listAllowedProperties } from './unitOptions';
import { useBookingSubmission } from './useBookingSubmission';
import { useErrorScrolling } from './useErrorScrolling';

function useBookingForm({ booking, initialValues, properties }) {
  const { scope } = useScope();
  const today = useToday();
  const [defaultValues] = useState(() =>
    booking
      ? toFormValues({ ...booking, ...initialValues })
      : buildNewFormValues({ id: randomUUID(), initialValues, properties, scope, today }),
  );
  const form = useForm({ defaultValues, shouldFocusError: false });
  useFormDraft(form);
  return form;
}

function BookingFields({ form, allProperties, submission, registerSection }) {
  const { baseline, conflictError, clearConflict } = submission;
  const properties = listAllowedProperties(allProperties, baseline, useToday());
  const fieldProps = { form, properties, baseline };
  return (
    <>
      <PropertyField form={form} properties={properties} onChange={clearConflict} />
      <StayDatesField form={form} isNew={!baseline} onChange={clearConflict} />
      <UnitField {...fieldProps} conflictError={conflictError} onChange={clearConflict} />
      <View ref={registerSection('guest')} className="gap-3.5">
        <GuestFields form={form} baseline={baseline} />
      </View>
      <View ref={registerSection('guestCount')}>
        <GuestCountFields {...fieldProps} />
      </View>
      <View ref={registerSection('revenue')}>
        <RevenueField form={form} />
      </View>
      <View ref={registerSection('email')}>
        <EmailField form={form} />
      </View>
      <ChannelField form={form} />
      {baseline ? null : <StatusField form={form} />}
    </>
  );
}

/** Edits `booking`, or without one creates a booking. `initialValues` replace the values that it starts with. */
export function BookingForm({ title, booking, initialValues, properties }) {
  const { t } = useTranslation('bookingEditor');
  const navigation = useNavigation();
  const form = useBookingForm({ booking, initialValues, properties });
  const { errors, isDirty } = form.formState;
  const { runAction, isRunning, error } = useAsyncAction();
  const { discardDialog, allowLeaving } = useDiscardConfirmation(isDirty);
  const { scrollViewRef, scrollToTop, scrollToErrors, registerSection } = useErrorScrolling();
  const submission = useBookingSubmission({ form, booking, onSaved: openDetail, onRefused: revealRefusal });
  const isCancelled = submission.baseline?.status === 'cancelled';

  function openDetail(savedBooking, values) {
    // No transition leads back to pending, so a retry cannot undo an earlier attempt's status.
    const isStatusIgnored = savedBooking.status !== values.status;
    displayToast(
      isStatusIgnored
        ? { type: 'info', message: t('alreadyConfirmed') }
        : { type: 'success', message: t('saved') },
    );
    allowLeaving();
    if (booking) navigation.goBack();
    else navigation.replace(ROUTES.bookingOverview, { bookingId: savedBooking.id });
  }

  function revealRefusal(refusal) {
    if (!refusal || refusal.conflict) scrollToTop();
    else scrollToErrors(refusal.fields ?? {});
  }

  const editor = {
    submitForm: () => runAction(form.handleSubmit(submission.submitValues, scrollToErrors)),
    isSaving: isRunning,
    error,
    validationMessage: errors.root?.server?.message,
    discardDialog,
  };

  return (
    <EditorScreen
      editor={editor}
      submitLabel={t('save')}
      title={isCancelled ? t('titles.notes') : title}
      onBack={undefined}
      onClose={navigation.goBack}
      banner={<OfflineBanner />}

      scrollViewRef={scrollViewRef}
    >
      {submission.concurrentEdit ? <ConcurrentEditNotice {...submission.concurrentEdit} /> : null}
      {isCancelled ? (
        <Notice tone="neutral" message={t('errors:codes.booking_cancelled')} />
      ) : (
        <BookingFields
          form={form}
          allProperties={properties}
          submission={submission}
          registerSection={registerSection}
        />
      )}
      <View ref={registerSection('notes')}>
        <NotesField form={form} />
      </View>
    </EditorScreen>
  );
}
