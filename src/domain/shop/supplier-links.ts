const WEBSITE =
  /^(?:(https?):\/\/)?((?:[a-z\d\u00c0-\uffff-]+\.)+[a-z\u00c0-\uffff][a-z\d\u00c0-\uffff-]+(?::\d+)?)([/?#]\S*)?$/i;
const PHONE_NUMBER = /^(\+?\d{3,20})(?:,?(?:x|ext|extension|#)(\d{1,6}))?$/i;
/** A number that is pasted from Contacts also carries invisible direction marks. */
const PHONE_PUNCTUATION = /[\s()./\u2010-\u2015\u200e\u200f\u202a-\u202e-]/g;

/** Returns an http or https URL, or null when `text` is not a web address. The default is https. */
export function getWebsiteUrl(text: string): string | null {
  const match = WEBSITE.exec(text.trim());
  if (!match) return null;
  const [, scheme = 'https', host = '', path = ''] = match;
  return `${scheme.toLowerCase()}://${host.toLowerCase()}${path}`;
}

/** Returns a `tel:` URL, or null when `text` is not one phone number. */
export function getPhoneUrl(text: string): string | null {
  // In `+44 (0)114`, the trunk prefix is not dialled.
  const dialledText = text.includes('+') ? text.replace('(0)', '') : text;
  const match = PHONE_NUMBER.exec(dialledText.replace(PHONE_PUNCTUATION, ''));
  if (!match) return null;
  const [, phoneNumber, extension] = match;
  return extension ? `tel:${phoneNumber},${extension}` : `tel:${phoneNumber}`;
}
