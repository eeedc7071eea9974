import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ChannelTotals from '../../../components/clients/ChannelTotals';
import SetupPrompt from '../../../components/guideSetup/SetupPrompt';
import DueSection from '../../../components/sales/DueSection';
import PaymentRow from '../../../components/sales/PaymentRow';
import SalesChart from '../../../components/sales/SalesChart';
import SalesHeadline from '../../../components/sales/SalesHeadline';
import SalesRangeSheet from '../../../components/sales/SalesRangeSheet';
import SalesSkeleton from '../../../components/sales/SalesSkeleton';
import SalesTotals from '../../../components/sales/SalesTotals';
import Text from '../../../components/ui/Text';
import Button from '../../../components/ui/controls/Button';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import HeaderButton from '../../../components/ui/layout/HeaderButton';
import Screen from '../../../components/ui/layout/Screen';
import SectionHeader from '../../../components/ui/layout/SectionHeader';
import PagedList from '../../../components/ui/lists/PagedList';
import EmptyState from '../../../components/ui/states/EmptyState';
import OfflineBanner from '../../../components/ui/states/OfflineBanner';
import { useOfflineStatus } from '../../../hooks/device/useOfflineStatus';
import { useCurrentUser } from '../../../hooks/queries/accounts/session';
import { useSales, useSalesExport } from '../../../hooks/queries/payments/sales';
import { showTitledErrorToast } from '../../../lib/errorToast';
import { toLocalDate } from '../../../lib/format/dates';
import { styles } from '../../../styles/screens/guide/payments/SalesScreen.styles';

function Sales({ navigation }) {
  const { t } = useTranslation('sales');
  const [selectedRange, setSelectedRange] = useState(null);
  const [selectedCurrency, setSelectedCurrency] = useState(null);
  const [isRangeSheetOpen, setIsRangeSheetOpen] = useState(false);
  const salesQuery = useSales(selectedRange);
  const salesExport = useSalesExport();
  const offlineStatus = useOfflineStatus(salesQuery);

  const { firstPage: sales, items: payments } = salesQuery;
  const range = sales ? { from: sales.from, to: sales.to } : selectedRange;
  const totals = sales?.totals ?? [];
  const total = totals.find(({ currency }) => currency === selectedCurrency) ?? totals[0];

  const openBooking = useCallback(
    (bookingId) => navigation.navigate('GuideBooking', { bookingId }),
    [navigation],
  );

  function exportSales() {
    salesExport.mutate(range, {
      onError: (error) => showTitledErrorToast(t('export.failed'), error),
    });
  }

  const summary = sales ? (
    <View style={styles.summary}>
      {total ? (
        <>
          <SalesTotals totals={totals} total={total} onSelectCurrency={setSelectedCurrency} />
          <SalesChart
            key={`${sales.from} ${sales.to} ${total.currency}`}
            sales={sales}
            currency={total.currency}
          />
          <ChannelTotals channels={sales.channels} currency={total.currency} />
        </>
      ) : null}
      <DueSection
        due={sales.due}
        onOpen={openBooking}
        onSeeAll={() => navigation.navigate('DueBookings')}
      />
      {payments.length > 0 ? <SectionHeader title={t('payments.title')} /> : null}
    </View>
  ) : null;

  const emptyState = (
    <EmptyState
      category="fishing"
      title={t('empty.title')}
      message={t('empty.message')}
      isCompact={sales?.due.bookings.length > 0}
      action={
        <Button
          icon={Plus}
          label={t('empty.action')}
          requiresNetwork
          onPress={() => navigation.navigate('OutsideBooking')}
        />
      }
    />
  );

  return (
    <Screen>
      <GradientHeader
        title={t('title')}
        actions={
          <HeaderButton
            icon={Download}
            label={t(salesExport.isPending ? 'export.pending' : 'export.action')}
            disabled={payments.length === 0 || salesExport.isPending}
            requiresNetwork
            onPress={exportSales}
          />
        }
      >
        <SalesHeadline
          range={range}
          total={total}
          isLoading={salesQuery.isLoading}
          onOpenRange={() => setIsRangeSheetOpen(true)}
        />
      </GradientHeader>
      <OfflineBanner {...offlineStatus} />
      <PagedList
        query={salesQuery}
        skeleton={<SalesSkeleton />}
        emptyState={emptyState}
        contentContainerStyle={styles.list}
        ListHeaderComponent={summary}
        renderItem={({ item, index }) => (
          <PaymentRow
            payment={item}
            isFirst={index === 0}
            isLast={index === payments.length - 1}
            onOpen={openBooking}
          />
        )}
        footer={
          <Text variant="caption" align="center" style={styles.footer}>
            {t('payments.feeNote')}
          </Text>
        }
      />
      <SalesRangeSheet
        isOpen={isRangeSheetOpen}
        onClose={() => setIsRangeSheetOpen(false)}
        today={sales?.today ?? toLocalDate()}
        value={range}
        onSelect={setSelectedRange}
      />
    </Screen>
  );
}

export default function SalesScreen({ navigation }) {
  const { t } = useTranslation('sales');
  const hasProfile = useCurrentUser().has_guide_profile;
  if (hasProfile) return <Sales navigation={navigation} />;

  return (
    <Screen>
      <GradientHeader title={t('title')} />
      <SetupPrompt onStart={() => navigation.navigate('GuideSetup')} />
    </Screen>
  );
}
