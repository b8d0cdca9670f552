import { speakNewAnnouncements } from './speak.js';

const REFRESH_MS = 1000;

setInterval(refreshLiveParts, REFRESH_MS);

/** Replaces only the parts that changed, so that typing, focus and a selection elsewhere are left alone. */
export async function refreshLiveParts() {
  const freshPage = await fetchPage();
  document.getElementById('stopped').hidden = freshPage !== null;
  if (freshPage === null) return;

  for (const freshPart of freshPage.querySelectorAll('[data-live]')) {
    const shownPart = document.getElementById(freshPart.id);
    if (!shownPart.isEqualNode(freshPart)) shownPart.replaceWith(freshPart);
  }
  speakNewAnnouncements();
}

/** Null if the simulator isn't running. */
async function fetchPage() {
  try {
    const response = await fetch('/');
    return new DOMParser().parseFromString(await response.text(), 'text/html');
  } catch {
    return null;
  }
}
