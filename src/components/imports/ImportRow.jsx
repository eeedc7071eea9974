import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsNarrowScreen } from '../../hooks/ui/useIsNarrowScreen';
import { formatRowDetails, getFixName } from '../../lib/clients/importPreview';
import { joinDetails } from '../../lib/format/text';
import { colors } from '../../styles/theme';
import CardSegment from '../ui/CardSegment';
import Button from '../ui/controls/Button';
import ListRow from '../ui/lists/ListRow';

/** A row of the file. `onOpen(name, row)` opens the sheet that fixes or edits it. */
function ImportRow({ row, onOpen, ...segmentProps }) {
  const { t } = useTranslation('clients');
  const isNarrowScreen = useIsNarrowScreen();
  const number = row.row_number;
  const textProps = {
    title: joinDetails(t('preview.row', { number }), row.client_name),
    subtitle: formatRowDetails(row),
  };

  if (row.status !== 'invalid') {
    return (
      <CardSegment {...segmentProps}>
        <ListRow
          {...textProps}
          leading={
            row.conflict && !isNarrowScreen ? (
              <TriangleAlert size={20} color={colors.warning} />
            ) : null
          }
          onPress={() => onOpen('other', row)}
        />
      </CardSegment>
    );
  }
  const fixName = getFixName(row);
  const action = t(`preview.fix.${fixName}`);
  return (
    <CardSegment {...segmentProps}>
      <ListRow
        {...textProps}
        leading={isNarrowScreen ? null : <CircleAlert size={20} color={colors.danger} />}
        trailing={
          <Button
            isSmall
            variant="outline"
            label={action}
            aria-label={t('preview.fixRow', { action, number })}
            requiresNetwork
            onPress={() => onOpen(fixName, row)}
          />
        }
      />
    </CardSegment>
  );
}

export default memo(ImportRow);
