import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import CardSegment from '../CardSegment';
import ListRow from '../ListRow';
import Text from '../Text';

/** A ListRow with an `amount`, in a CardSegment. A narrow screen gives the icon's width to the name. */
export default function SalesRow({ icon, amount, amountTone, isFirst, isLast, ...rowProps }) {
  const isNarrow = useIsNarrowScreen();

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        icon={isNarrow ? undefined : icon}
        trailing={
          <Text variant="bodyStrong" tone={amountTone}>
            {amount}
          </Text>
        }
        {...rowProps}
      />
    </CardSegment>
  );
}
