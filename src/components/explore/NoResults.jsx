import { useTranslation } from 'react-i18next';

import { countSheetFilters } from '../../lib/search/filters';
import Button from '../ui/controls/Button';
import EmptyState from '../ui/states/EmptyState';

export default function NoResults({ filters, isRefreshing, onRefresh, onClearFilters }) {
  const { t } = useTranslation('search');
  const { text, category, date, partySize, area } = filters;
  const hasFilters =
    Boolean(category || date || partySize || area) || countSheetFilters(filters) > 0;

  if (!text && !hasFilters) {
    return (
      <EmptyState
        title={t('empty.noTripsTitle')}
        message={t('empty.noTripsMessage')}
        action={
          <Button
            requiresNetwork
            label={t('empty.refresh')}
            isLoading={isRefreshing}
            onPress={() => onRefresh()}
          />
        }
      />
    );
  }
  return (
    <EmptyState
      category={category}
      title={text ? t('empty.textTitle', { text }) : t('empty.filtersTitle')}
      message={t(hasFilters ? 'empty.filtersMessage' : 'empty.textMessage')}
      action={<Button label={t('empty.showAll')} onPress={onClearFilters} />}
    />
  );
}
