/** What may hold a person's data or a secret: quoted text, a link, a mail address, a token, a run of digits. */
const REVEALING = /".*"|\S+:\/\/\S+|\S+@\S+|[\w+/=-]{24,}|\d(?:[ .-]?\d){3,}/gs;
const MAX_TEXT_LENGTH = 500;

export function scrub(text: string): string {
  // A cut may lose a closing quote, so the cut text gets one.
  const short = text.length > MAX_TEXT_LENGTH ? `${text.slice(0, MAX_TEXT_LENGTH)}"` : text;
  return short.replace(REVEALING, '…');
}
