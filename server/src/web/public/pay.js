// Runs the countdown, and reloads the page when the server says that the payment has moved on.
const REQUEST_TIMEOUT_MS = 10000;

const { stateUrl, version, pollSeconds } = document.querySelector('[data-state-url]').dataset;
const countdown = document.getElementById('countdown');
let deadline;
let nextPoll;

async function poll() {
  if (document.hidden) return;
  const state = await fetchState();
  if (state && state.version !== version) {
    scrollTo(0, 0);
    location.reload();
    return;
  }
  if (state && countdown) startCountdown(state.secondsLeft);
  clearTimeout(nextPoll);
  nextPoll = setTimeout(poll, pollSeconds * 1000);
}

/** Null when the signal is gone, or the server is busy. */
async function fetchState() {
  const request = new AbortController();
  setTimeout(() => request.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(stateUrl, { signal: request.signal });
    return response.ok ? await response.json() : null;
  } catch {
    return null;
  }
}

/** The server gives the time left, and not the deadline, because a phone's clock may be wrong. */
function startCountdown(secondsLeft) {
  deadline = Date.now() + secondsLeft * 1000;
  drawCountdown();
}

function drawCountdown() {
  const secondsLeft = Math.max(0, Math.round((deadline - Date.now()) / 1000));
  const time = `${Math.floor(secondsLeft / 60)}:${String(secondsLeft % 60).padStart(2, '0')}`;
  countdown.textContent = countdown.dataset.wording.replace('{time}', time);
}

if (countdown) {
  startCountdown(countdown.dataset.secondsLeft);
  setInterval(drawCountdown, 1000);
}
// The payer leaves for the banking app, and comes back having paid.
document.addEventListener('visibilitychange', poll);
poll();
