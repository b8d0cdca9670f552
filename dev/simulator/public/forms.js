import { refreshLiveParts } from './live.js';
import { showFailure, showSuccess } from './result.js';

document.addEventListener('submit', async (event) => {
  event.preventDefault();
  const { target: form, submitter: button } = event;

  button.disabled = true;
  try {
    await post(form.action, readForm(form, button));
    showSuccess(form.dataset.done);
  } catch (error) {
    showFailure(error.message);
  }
  await refreshLiveParts();
  button.disabled = false;
});

// Paying a code reorders the list, so the second half of a double click would land on another code.
document.addEventListener('click', (event) => {
  if (event.detail > 1 && event.target.matches('[data-live] button')) event.preventDefault();
});

/** The form's fixed values, whatever was typed, and the pressed button's value, which is JSON. */
function readForm(form, button) {
  const typed = [...new FormData(form)].filter(([, value]) => value.trim() !== '');
  const pressed = button.name === '' ? {} : { [button.name]: JSON.parse(button.value) };
  return { ...JSON.parse(form.dataset.fixed), ...Object.fromEntries(typed), ...pressed };
}

async function post(url, body) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    const refusal = await response.json();
    throw new Error(refusal.message);
  }
}
