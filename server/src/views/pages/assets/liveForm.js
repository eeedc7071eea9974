// Steps a party without a page load. The server still prices it: after each edit the form is sent
// with `intent=update`, and the answer replaces the elements marked `data-region`.

const form = document.querySelector('form[data-live]');
const party = form.querySelector('[data-seat-limit]');
let pendingUpdate = Promise.resolve();
let latestUpdateNumber = 0;

function updateButtons() {
  const seatInputs = [...party.querySelectorAll('[data-seat]')];
  const seatCount = seatInputs.reduce((sum, input) => sum + Number(input.value), 0);
  for (const stepper of party.querySelectorAll('.stepper')) {
    const input = stepper.querySelector('input');
    const [fewerButton, moreButton] = stepper.querySelectorAll('button');
    const count = Number(input.value);
    const takesSeat = seatInputs.includes(input);
    const isFull = takesSeat && seatCount >= Number(party.dataset.seatLimit);
    fewerButton.disabled = count <= 0 || (takesSeat && seatCount <= 1);
    moreButton.disabled = isFull || count >= Number(input.max || Infinity);
  }
}

async function replaceRegions(updateNumber) {
  if (updateNumber !== latestUpdateNumber) return;
  const body = new URLSearchParams([...new FormData(form), ['intent', 'update']]);
  const response = await fetch(form.action, { method: 'POST', body });
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  for (const region of document.querySelectorAll('[data-region]')) {
    const html = page.getElementById(region.id)?.innerHTML ?? region.innerHTML;
    if (html !== region.innerHTML) region.innerHTML = html;
  }
}

/** A failed update leaves the old total, which the server refuses and corrects on submit. */
function queueUpdate() {
  updateButtons();
  const updateNumber = ++latestUpdateNumber;
  pendingUpdate = pendingUpdate.then(() => replaceRegions(updateNumber)).catch(console.warn);
}

function handleStep(event) {
  const button = event.target.closest('button[name=step]');
  if (!button) return;
  event.preventDefault();
  form.elements[button.value.slice(1)].stepUp(button.value.startsWith('-') ? -1 : 1);
  queueUpdate();
  // A disabled button would drop the keyboard's focus.
  if (button.disabled) button.parentElement.querySelector('button:enabled')?.focus();
}

let isSettled = false;

/** Holds a submit until the total on the page is that of the party in the form. */
async function waitForUpdate(event) {
  if (isSettled) return;
  event.preventDefault();
  event.submitter?.classList.add('busy');
  await pendingUpdate;
  // A form ignores requestSubmit while it is still dispatching its submit event.
  await new Promise((resolve) => setTimeout(resolve));
  // The update has replaced the pressed button with one that names another amount.
  if (event.submitter?.isConnected === false) return;
  isSettled = true;
  form.requestSubmit(event.submitter);
  isSettled = false;
}

form.addEventListener('click', handleStep);
form.addEventListener('change', queueUpdate);
form.addEventListener('submit', waitForUpdate);
