const { expect } = require('@playwright/test');

const { formatDate, formatDayLabel } = require('./dates');

/** Presses a date in the open month grid, paging forward to its month first. */
async function pickDate(dialog, localDate) {
  const monthTitle = dialog.getByText(/^\w+ \d{4}$/);
  await expect(monthTitle).toBeVisible();
  const expectedTitle = formatDate(localDate, { month: 'long', year: 'numeric' });
  while ((await monthTitle.textContent()) !== expectedTitle) {
    await dialog.getByRole('button', { name: 'Next month' }).click();
  }
  await dialog.getByRole('radio', { name: formatDayLabel(localDate), exact: true }).click();
  await expect(dialog).toBeHidden();
}

/** Shows a date of this month or a later one on the guide's Calendar. */
async function openCalendarDate(page, localDate) {
  await page.getByRole('button', { name: /go to a date/ }).click();
  await pickDate(page.getByRole('dialog', { name: 'Go to a date' }), localDate);
}

module.exports = { openCalendarDate, pickDate };
