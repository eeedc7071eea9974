import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import ChipField from '../../../components/forms/ChipField';
import FormField from '../../../components/forms/FormField';
import FormScrollView from '../../../components/forms/FormScrollView';
import FormSkeleton from '../../../components/forms/FormSkeleton';
import MoneyField from '../../../components/forms/MoneyField';
import SubmitRow from '../../../components/forms/SubmitRow';
import DateTimeFields from '../../../components/forms/dates/DateTimeFields';
import PackageChoice from '../../../components/outsideBooking/PackageChoice';
import Banner from '../../../components/ui/Banner';
import Text from '../../../components/ui/Text';
import Button from '../../../components/ui/controls/Button';
import BottomBar from '../../../components/ui/layout/BottomBar';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import Screen from '../../../components/ui/layout/Screen';
import EmptyState from '../../../components/ui/states/EmptyState';
import OfflineBanner from '../../../components/ui/states/OfflineBanner';
import QueryState from '../../../components/ui/states/QueryState';
import { useOfflineStatus } from '../../../hooks/device/useOfflineStatus';
import { useAcceptanceForm } from '../../../hooks/forms/useAcceptanceForm';
import { useOwnPackages } from '../../../hooks/queries/catalog/packages';
import { useHandover, useHandoverAction } from '../../../hooks/queries/handovers/handovers';
import { useSuccessFeedback } from '../../../hooks/ui/useSuccessFeedback';
import { formatPartySize, formatZonedTime } from '../../../lib/bookings/bookingText';
import { formatTime } from '../../../lib/format/dates';
import { formatMoneyInput, parseMoney } from '../../../lib/format/money';
import { joinDetails } from '../../../lib/format/text';

const EXAMPLE_CENTS = 12000;

function AcceptanceForm({ handover, packages, onSubmit }) {
  const { t } = useTranslation('handover');
  const acceptance = useAcceptanceForm({ handover, packages, onSubmit });
  const { form, tripPackage, conflict, timeRules } = acceptance;
  const { control } = form;
  const { currency } = tripPackage;
  const { original_trip: trip } = handover;
  const timeOptions = acceptance.daySlots.map(({ local_time: time }) => ({
    value: time,
    label: formatTime(time),
  }));
  const validateAmount = (text) =>
    parseMoney(text, currency) !== null ||
    t('fields.invalidAmount', { example: formatMoneyInput(EXAMPLE_CENTS, currency) });

  return (
    <>
      <FormScrollView>
        <PackageChoice
          label={t('accept.package')}
          packages={packages}
          value={tripPackage.id}
          onChange={acceptance.selectPackage}
        />
        <DateTimeFields
          control={control}
          date={{ name: 'local_date', label: t('accept.date'), rules: timeRules }}
          time={{ name: 'local_time', label: t('accept.time'), rules: timeRules }}
        />
        {timeOptions.length > 0 ? (
          <ChipField
            label={t('accept.departures')}
            options={timeOptions}
            value={acceptance.values.local_time}
            onChange={acceptance.selectTime}
          />
        ) : null}
        <FormField
          control={control}
          name="amount"
          component={MoneyField}
          currency={currency}
          rules={{ validate: validateAmount }}
          label={t('accept.amount')}
          hint={t('accept.amountHint', { amountCents: trip.amount_cents, currency: trip.currency })}
        />
        <Text variant="secondary">{t('accept.effect')}</Text>
      </FormScrollView>
      <BottomBar>
        {conflict ? (
          <Banner tone="warning" message={t(`accept.conflict.${conflict.reason}`)} />
        ) : null}
        <SubmitRow
          control={control}
          variant="accent"
          label={t(conflict ? 'accept.submitAnyway' : 'accept.submit')}
          onPress={acceptance.submit}
        />
      </BottomBar>
    </>
  );
}

/** Params: `handoverId`. */
export default function AcceptHandoverScreen({ navigation, route }) {
  const { handoverId } = route.params;
  const { t } = useTranslation('handover');
  const confirmSuccess = useSuccessFeedback();
  const query = useHandover(handoverId);
  const packagesQuery = useOwnPackages();
  const { isOffline } = useOfflineStatus(query);
  const action = useHandoverAction(handoverId);
  const handover = query.data;

  // Also after a lost response or the sender's withdrawal, the handover's screen says what happened.
  const isAnswered = handover?.allowed_actions.includes('accept') === false;
  useEffect(() => {
    if (isAnswered) navigation.popTo('Handover', { handoverId });
  }, [isAnswered, navigation, handoverId]);

  async function submitAcceptance(input) {
    await action.mutateAsync({ action: 'accept', input });
    confirmSuccess(t('accept.done'));
  }

  function renderForm() {
    const packages = packagesQuery.items.filter(({ active }) => active);
    if (packages.length > 0) {
      return <AcceptanceForm handover={handover} packages={packages} onSubmit={submitAcceptance} />;
    }
    return (
      <EmptyState
        isScrollable
        title={t('accept.noPackagesTitle')}
        message={t('accept.noPackagesMessage')}
        action={
          <Button
            requiresNetwork
            label={t('accept.addPackage')}
            onPress={() => navigation.navigate('PackageEditor', {})}
          />
        }
      />
    );
  }

  return (
    <Screen>
      <GradientHeader
        title={t('accept.title')}
        subtitle={
          handover &&
          joinDetails(formatPartySize(handover.party_size), formatZonedTime(handover.original_trip))
        }
        onBack={navigation.goBack}
      />
      <OfflineBanner isOffline={isOffline} />
      <QueryState query={handover ? packagesQuery : query} skeleton={<FormSkeleton />}>
        {renderForm}
      </QueryState>
    </Screen>
  );
}
