import RefundSheet from './RefundSheet';
import SettleRefundSheet from './SettleRefundSheet';

/**
 * The sheets in which a guide returns money on `booking`. `actions` comes from `useRefundActions`,
 * and `getSheetProps` from `useOpenSheet`.
 */
export default function RefundSheets({ booking, actions, getSheetProps }) {
  const getProps = (name) => ({
    booking,
    isDismissible: !actions.isPending,
    onRefund: actions.submitRefund,
    ...getSheetProps(name),
  });

  return (
    <>
      <RefundSheet onCancelBooking={actions.submitCancellation} {...getProps('refund')} />
      <RefundSheet purpose="tip" {...getProps('refund_tip')} />
      <SettleRefundSheet {...getProps('settle_refund')} />
    </>
  );
}
