import PaymentLinkSheet from './PaymentLinkSheet';
import RecordPaymentSheet from './RecordPaymentSheet';
import RecordTipSheet from './RecordTipSheet';
import RequestPaymentSheet from './RequestPaymentSheet';
import UndoWriteOffSheet from './UndoWriteOffSheet';
import WriteOffSheet from './WriteOffSheet';

/**
 * The sheets in which a guide collects on `booking`, each named after its allowed action.
 * `actions` comes from `useCollectActions`, and `getSheetProps` from `useOpenSheet`.
 */
export default function CollectSheets({ booking, actions, getSheetProps }) {
  const getProps = (name) => ({
    booking,
    isDismissible: !actions.isPending,
    ...getSheetProps(name),
  });

  return (
    <>
      <RecordPaymentSheet
        onSubmit={actions.submitPayment}
        onRequestPayment={actions.submitRequest}
        {...getProps('record_payment')}
      />
      <RequestPaymentSheet onSubmit={actions.submitRequest} {...getProps('request_payment')} />
      <WriteOffSheet onSubmit={actions.submitWriteOff} {...getProps('write_off')} />
      <UndoWriteOffSheet onSubmit={actions.undoWriteOff} {...getProps('undo_write_off')} />
      <RecordTipSheet onSubmit={actions.submitTip} {...getProps('record_tip')} />
      <PaymentLinkSheet
        link={actions.link}
        isPaid={actions.isLinkPaid}
        onShare={actions.shareLink}
        onCopy={actions.copyLink}
        {...getProps('payment_link')}
      />
    </>
  );
}
