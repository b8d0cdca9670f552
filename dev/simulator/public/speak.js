// What was said before the page opened isn't said again.
const spoken = new Set(announcements().map(({ dataset }) => dataset.announcement));

export function speakNewAnnouncements() {
  for (const { dataset, textContent } of announcements()) {
    if (spoken.has(dataset.announcement)) continue;
    spoken.add(dataset.announcement);

    const utterance = new SpeechSynthesisUtterance(textContent);
    utterance.lang = 'id-ID';
    speechSynthesis.speak(utterance);
  }
}

/** Oldest first. */
function announcements() {
  return [...document.querySelectorAll('[data-announcement]')].reverse();
}
