import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addMonthsToDate, formatDate, getMonthStart } from '../../../lib/format/dates';
import { styles } from '../../../styles/components/forms/dates/MonthPicker.styles';
import { feedback, fontScaleLimits } from '../../../styles/theme';
import Text from '../../ui/Text';
import Button from '../../ui/controls/Button';
import Touchable from '../../ui/controls/Touchable';

// One page covers the longest booking window.
const MONTHS_PER_PAGE = 20;

function MonthTile({ month, isSelected, isDisabled, onPress }) {
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: fontScaleLimits.compact };

  return (
    <View style={styles.cell}>
      <Touchable
        role="radio"
        aria-label={formatDate(month, 'monthYear')}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={onPress}
        style={[styles.tile, isSelected && styles.selected, isDisabled && feedback.disabled]}
      >
        <Text variant="bodyStrong" tone={isSelected ? 'onHeader' : 'default'} {...textProps}>
          {formatDate(month, 'monthShort')}
        </Text>
        <Text variant="caption" tone={isSelected ? 'onHeader' : 'secondary'} {...textProps}>
          {month.slice(0, 4)}
        </Text>
      </Touchable>
    </View>
  );
}

/** The page that contains `selectedMonth`, among pages that start at `anchorMonth`. */
function getPageStart(anchorMonth, selectedMonth) {
  const getIndex = (month) => Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7));
  const pageIndex = Math.floor((getIndex(selectedMonth) - getIndex(anchorMonth)) / MONTHS_PER_PAGE);
  return addMonthsToDate(anchorMonth, pageIndex * MONTHS_PER_PAGE);
}

/**
 * A grid of months, each given as its first day.
 * Props: `selectedMonth`, `today`, `minDate`, `maxDate`, `onSelect(month)`.
 */
export default function MonthPicker({ selectedMonth, today, minDate, maxDate, onSelect }) {
  const { t } = useTranslation();
  const minMonth = minDate && getMonthStart(minDate);
  const [pageStart, setPageStart] = useState(() =>
    getPageStart(minMonth || addMonthsToDate(getMonthStart(today), -1), selectedMonth),
  );
  const months = Array.from({ length: MONTHS_PER_PAGE }, (_, index) =>
    addMonthsToDate(pageStart, index),
  );
  const nextPageStart = addMonthsToDate(pageStart, MONTHS_PER_PAGE);
  const hasEarlierPage = !minMonth || pageStart > minMonth;
  const hasLaterPage = !maxDate || nextPageStart <= maxDate;
  const buttonProps = { isSmall: true, variant: 'outline', style: styles.pageButton };

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={t('datePicker.chooseMonth')} style={styles.grid}>
        {months.map((month) => (
          <MonthTile
            key={month}
            month={month}
            isSelected={month === selectedMonth}
            isDisabled={Boolean(maxDate) && month > maxDate}
            onPress={() => onSelect(month)}
          />
        ))}
      </View>
      {hasEarlierPage || hasLaterPage ? (
        <View style={styles.pageButtons}>
          <Button
            {...buttonProps}
            label={t('datePicker.earlier')}
            disabled={!hasEarlierPage}
            onPress={() => setPageStart(addMonthsToDate(pageStart, -MONTHS_PER_PAGE))}
          />
          <Button
            {...buttonProps}
            label={t('datePicker.later')}
            disabled={!hasLaterPage}
            onPress={() => setPageStart(nextPageStart)}
          />
        </View>
      ) : null}
    </View>
  );
}
