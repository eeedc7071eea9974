import { useMutation } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';

import ConfirmSheet from '../../src/components/sheets/ConfirmSheet';
import Button from '../../src/components/ui/controls/Button';
import { useOpenSheet } from '../../src/hooks/ui/useOpenSheet';
import { ApiError, getErrorMessage } from '../../src/lib/api/errors';
import { pressButton, renderScreen } from '../support';

function ScreenWithFailingAction() {
  const { openSheet, getSheetProps } = useOpenSheet();
  const mutation = useMutation({
    mutationFn: () => Promise.reject(new ApiError({ code: 'timeout' })),
  });

  return (
    <>
      <Button label="Open" onPress={() => openSheet('confirm')} />
      <ConfirmSheet
        title="Delete this?"
        confirmLabel="Delete"
        mutation={mutation}
        onConfirm={() => mutation.mutate()}
        {...getSheetProps('confirm')}
      />
    </>
  );
}

async function renderFailedSheet() {
  await renderScreen(ScreenWithFailingAction);
  await pressButton('Open');
  await pressButton('Delete');
  return screen.findByText(getErrorMessage({ code: 'timeout' }));
}

test("shows its mutation's error", async () => {
  expect(await renderFailedSheet()).toBeOnTheScreen();
});

test('does not show the error of an earlier opening', async () => {
  await renderFailedSheet();

  await pressButton('Go back');
  await pressButton('Open');

  await waitFor(() => expect(screen.queryByText(getErrorMessage({ code: 'timeout' }))).toBeNull());
  expect(screen.getByText('Delete this?')).toBeOnTheScreen();
});
