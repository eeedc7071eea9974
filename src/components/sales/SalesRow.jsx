import { useIsNarrowScreen } from '../../hooks/ui/useIsNarrowScreen';
import CardSegment from '../ui/CardSegment';
import ListRow from '../ui/lists/ListRow';
import Text from '../ui/Text';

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
