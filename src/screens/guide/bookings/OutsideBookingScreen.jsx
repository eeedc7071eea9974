import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import FormSkeleton from '../../../components/forms/FormSkeleton';
import SetupPrompt from '../../../components/guideSetup/SetupPrompt';
import OutsideBookingForm from '../../../components/outsideBooking/OutsideBookingForm';
import Button from '../../../components/ui/controls/Button';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import Screen from '../../../components/ui/layout/Screen';
import EmptyState from '../../../components/ui/states/EmptyState';
import OfflineBanner from '../../../components/ui/states/OfflineBanner';
import QueryState from '../../../components/ui/states/QueryState';
import { useOfflineStatus } from '../../../hooks/device/useOfflineStatus';
import { useOutsideBookingForm } from '../../../hooks/forms/useOutsideBookingForm';
import { useCurrentUser } from '../../../hooks/queries/accounts/session';
import { useBooking } from '../../../hooks/queries/bookings/bookings';
import { useSaveOutsideBooking } from '../../../hooks/queries/bookings/outsideBookings';
import { useOwnGuideProfile } from '../../../hooks/queries/catalog/guideProfile';
import { useOwnPackages } from '../../../hooks/queries/catalog/packages';
import { useGuideSlot } from '../../../hooks/queries/schedule/guideSlots';
import { useSuccessFeedback } from '../../../hooks/ui/useSuccessFeedback';
import {
  createEditValues,
  createNewValues,
  getRepeatValues,
  listPackageChoices,
} from '../../../lib/bookings/outsideBookingForm';
import { formatDateTime, formatForeignTimeZone } from '../../../lib/format/dates';
import { showToast } from '../../../lib/toast';

function LoadedEditor({
  navigation,
  packages,
  profile,
  initialValues,
  booking,
  fixedSlot,
  conversation,
  endsOnCalendar,
}) {
  const { t } = useTranslation('sales');
  // A refetch must not replace what the form started with.
  const [defaultValues] = useState(initialValues);
  const { today, time_zone: timeZone } = profile;
  const bookingForm = useOutsideBookingForm({
    defaultValues,
    packages,
    today,
    booking,
    fixedSlot,
    canRequestPayment: profile.payouts_enabled,
    hasConversation: Boolean(conversation),
  });
  const saveBooking = useSaveOutsideBooking({
    bookingId: booking?.id,
    conversationId: conversation?.id,
  });
  const confirmSuccess = useSuccessFeedback();

  function closeEditor(savedBooking, values) {
    const startText = formatDateTime(savedBooking.local_date, savedBooking.local_time);
    const title = t(booking ? 'form.saved' : 'form.added');
    if (savedBooking.is_email_withheld) {
      const message = t('booking:guide.emailWithheld', { client: savedBooking.client_name });
      showToast({ type: 'info', title, message });
    } else {
      confirmSuccess(title, `${savedBooking.client_name} · ${startText}`);
    }
    if (values.shouldRequestPayment && savedBooking.due_cents > 0) {
      navigation.replace('GuideBooking', {
        bookingId: savedBooking.id,
        firstAction: 'request_payment',
      });
    } else if (endsOnCalendar) {
      const params = { date: savedBooking.local_date };
      navigation.popTo('GuideTabs', { screen: 'Calendar', params });
    } else {
      navigation.goBack();
    }
  }

  return (
    <OutsideBookingForm
      bookingForm={bookingForm}
      packages={listPackageChoices(packages, defaultValues.package_id)}
      booking={booking}
      hasClientAccount={Boolean(conversation ?? booking?.client_id)}
      isSlotFixed={Boolean(fixedSlot)}
      timeZoneName={formatForeignTimeZone(timeZone)}
      onSave={saveBooking.mutateAsync}
      onSaved={closeEditor}
    />
  );
}

/** The booking's package may be on a later page of the list, or newer than its cached copy. */
function BookingEditor(props) {
  const hasPackage = props.packages.some(({ id }) => id === props.initialValues.package_id);
  return hasPackage ? <LoadedEditor {...props} /> : <FormSkeleton />;
}

function NewBooking({ date, packageId, client, ...editorProps }) {
  const { t } = useTranslation('sales');
  const { navigation, packages, profile, conversation } = editorProps;

  if (packages.length === 0) {
    return (
      <EmptyState
        isScrollable
        category="paddling"
        title={t('form.noPackages.title')}
        message={t('form.noPackages.message')}
        action={
          <Button
            variant="accent"
            icon={Plus}
            label={t('form.noPackages.action')}
            requiresNetwork
            onPress={() => navigation.navigate('PackageEditor')}
          />
        }
      />
    );
  }
  const choices = listPackageChoices(packages);
  const expectedId = packageId ?? conversation?.packageId ?? client?.latest_booking?.package_id;
  const tripPackage = choices.find(({ id }) => id === expectedId) ?? choices[0];
  const initialValues = {
    ...createNewValues({ packageId: tripPackage.id, date: date ?? profile.today }),
    client_name: conversation?.clientName ?? '',
    ...(client && getRepeatValues(client)),
  };
  const endsOnCalendar = Boolean(date ?? client);
  return (
    <BookingEditor initialValues={initialValues} endsOnCalendar={endsOnCalendar} {...editorProps} />
  );
}

function FixedSlotBooking({ slotId, ...editorProps }) {
  return (
    <QueryState query={useGuideSlot(slotId)} skeleton={<FormSkeleton />}>
      {(slot) => (
        <BookingEditor
          initialValues={createNewValues({
            packageId: slot.package_id,
            slotId,
            date: slot.local_date,
          })}
          fixedSlot={slot}
          {...editorProps}
        />
      )}
    </QueryState>
  );
}

function ExistingBooking({ bookingId, ...editorProps }) {
  return (
    <QueryState query={useBooking(bookingId)} skeleton={<FormSkeleton />}>
      {(booking) => (
        <BookingEditor
          initialValues={createEditValues(booking)}
          booking={booking}
          {...editorProps}
        />
      )}
    </QueryState>
  );
}

function selectVariant({ bookingId, slotId }) {
  if (bookingId) return { Content: ExistingBooking, titleKey: 'form.editTitle' };
  if (slotId) return { Content: FixedSlotBooking, titleKey: 'form.fixedSlotTitle' };
  return { Content: NewBooking, titleKey: 'form.addTitle' };
}

/**
 * Params: `bookingId` edits a booking, `slotId` adds one to that slot, and `date` and `packageId` start
 * a new booking. With `conversation` (`id`, `clientName`, `packageId`), it belongs to that client's
 * account. `client` starts it for one of the guide's clients. With `date` or `client`, saving shows
 * its day.
 */
export default function OutsideBookingScreen({ navigation, route }) {
  const { t } = useTranslation('sales');
  const { bookingId, slotId, date, packageId, conversation, client } = route.params ?? {};
  const hasProfile = useCurrentUser().has_guide_profile;
  const offlineStatus = useOfflineStatus();
  const packagesQuery = useOwnPackages();
  const profileQuery = useOwnGuideProfile();
  const { Content, titleKey } = selectVariant({ bookingId, slotId });

  function renderContent(profile) {
    const editorProps = {
      navigation,
      profile,
      conversation,
      client,
      packages: packagesQuery.items,
    };
    return <Content {...{ bookingId, slotId, date, packageId }} {...editorProps} />;
  }

  return (
    <Screen>
      <GradientHeader title={t(titleKey)} onBack={navigation.goBack} />
      <OfflineBanner {...offlineStatus} />
      {hasProfile ? (
        <QueryState query={packagesQuery} skeleton={<FormSkeleton />}>
          {() => (
            <QueryState query={profileQuery} skeleton={<FormSkeleton />}>
              {renderContent}
            </QueryState>
          )}
        </QueryState>
      ) : (
        <SetupPrompt onStart={() => navigation.replace('GuideSetup')} />
      )}
    </Screen>
  );
}
