const SHOWN_MS = 6000;

const result = document.getElementById('result');
let hideTimer;

export function showSuccess(message) {
  show(message, 'success');
}

export function showFailure(message) {
  show(message, 'failure');
}

function show(message, className) {
  result.value = message;
  result.className = className;
  clearTimeout(hideTimer);
  hideTimer = setTimeout(() => result.replaceChildren(), SHOWN_MS);
}
