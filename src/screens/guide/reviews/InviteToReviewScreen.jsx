import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import FormField from '../../../components/forms/FormField';
import FormScrollView from '../../../components/forms/FormScrollView';
import PhoneField from '../../../components/forms/PhoneField';
import SubmitBar from '../../../components/forms/SubmitBar';
import PastTripFields from '../../../components/reviews/PastTripFields';
import UnreviewedBookingRow from '../../../components/reviews/UnreviewedBookingRow';
import DiscardSheet from '../../../components/sheets/DiscardSheet';
import Text from '../../../components/ui/Text';
import Button from '../../../components/ui/controls/Button';
import SegmentedControl from '../../../components/ui/controls/SegmentedControl';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import Screen from '../../../components/ui/layout/Screen';
import PagedList from '../../../components/ui/lists/PagedList';
import EmptyState from '../../../components/ui/states/EmptyState';
import OfflineBanner from '../../../components/ui/states/OfflineBanner';
import { useOfflineStatus } from '../../../hooks/device/useOfflineStatus';
import { useDiscardGuard } from '../../../hooks/forms/useDiscardGuard';
import { useOwnPackages } from '../../../hooks/queries/catalog/packages';
import {
  getInviteErrorMessage,
  useInviteBookingClient,
  useInviteByPhone,
  useUnreviewedBookings,
} from '../../../hooks/queries/reviews/reviewInvites';
import { applyFormErrors } from '../../../lib/api/errors';
import { showToast } from '../../../lib/toast';
import { spacing } from '../../../styles/theme';

const EMPTY_PHONE_FORM = {
  phone: '',
  isTripRequired: false,
  trip: { client_name: '', package_id: null, local_date: null, local_time: '09:00' },
};

function BookingInvites({ onUsePhone }) {
  const { t } = useTranslation('reviews');
  const insets = useSafeAreaInsets();
  const query = useUnreviewedBookings();
  const invitation = useInviteBookingClient();

  return (
    <PagedList
      query={query}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      ListHeaderComponent={
        query.items.length > 0 ? <Text variant="secondary">{t('invite.bookingsHint')}</Text> : null
      }
      renderItem={({ item }) => (
        <UnreviewedBookingRow
          booking={item}
          isInviting={invitation.isPending && invitation.variables === item.id}
          onInvite={invitation.mutate}
        />
      )}
      emptyState={
        <EmptyState
          category="paddling"
          title={t('invite.emptyTitle')}
          message={t('invite.emptyMessage')}
          action={<Button label={t('invite.emptyAction')} onPress={onUsePhone} />}
        />
      }
    />
  );
}

function PhoneInvite({ form, onCreatePackage }) {
  const { t } = useTranslation('reviews');
  const packagesQuery = useOwnPackages();
  const invitation = useInviteByPhone();

  function handleError(error) {
    if (error.code === 'trip_required') {
      // The keyboard would cover the fields that appear.
      Keyboard.dismiss();
      form.setValue('isTripRequired', true);
    } else if (error.code === 'invalid_input') {
      applyFormErrors(form, error);
    } else {
      form.setError('root.server', { message: getInviteErrorMessage(error) });
    }
  }

  function handleSuccess(invite) {
    form.reset();
    showToast({ title: t('invite.ready', { name: invite.client_name }) });
  }

  const sendInvite = form.handleSubmit(({ phone, isTripRequired, trip }) =>
    invitation.mutate(
      { phone, trip: isTripRequired ? trip : undefined },
      { onSuccess: handleSuccess, onError: handleError },
    ),
  );

  return (
    <>
      <FormScrollView>
        <Text>{t('invite.phoneIntro')}</Text>
        <FormField
          control={form.control}
          name="phone"
          rules={{ required: t('invite.phoneRequired') }}
          component={PhoneField}
          label={t('invite.phoneLabel')}
          hint={t('invite.phoneHint')}
          autoComplete="off"
        />
        {form.watch('isTripRequired') ? (
          <PastTripFields
            control={form.control}
            packagesQuery={packagesQuery}
            onCreatePackage={onCreatePackage}
          />
        ) : null}
      </FormScrollView>
      <SubmitBar
        control={form.control}
        icon={MessageCircle}
        label={t('invite.sendText')}
        isLoading={invitation.isPending}
        onPress={sendInvite}
      />
    </>
  );
}

export default function InviteToReviewScreen({ navigation }) {
  const { t } = useTranslation('reviews');
  const offlineStatus = useOfflineStatus();
  const [method, setMethod] = useState('booking');
  const phoneForm = useForm({ defaultValues: EMPTY_PHONE_FORM });
  const discardGuard = useDiscardGuard(phoneForm.formState.isDirty);
  const methodOptions = ['booking', 'phone'].map((value) => ({
    value,
    label: t(`invite.methods.${value}`),
  }));

  return (
    <Screen>
      <GradientHeader title={t('invite.title')} onBack={navigation.goBack}>
        <SegmentedControl
          isOnHeader
          label={t('invite.methodLabel')}
          options={methodOptions}
          value={method}
          onChange={setMethod}
        />
      </GradientHeader>
      <OfflineBanner {...offlineStatus} />
      {method === 'booking' ? (
        <BookingInvites onUsePhone={() => setMethod('phone')} />
      ) : (
        <PhoneInvite
          form={phoneForm}
          onCreatePackage={() => navigation.navigate('PackageEditor')}
        />
      )}
      <DiscardSheet {...discardGuard.sheetProps} />
    </Screen>
  );
}
