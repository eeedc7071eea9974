import { radius } from '../../../styles/theme';
import Skeleton from '../../ui/states/Skeleton';

export default function SlotPickerSkeleton() {
  return (
    <>
      <Skeleton height={64} borderRadius={radius.input} />
      <Skeleton width="66%" height={56} borderRadius={radius.input} />
    </>
  );
}
