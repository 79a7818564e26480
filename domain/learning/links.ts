export function isSafeLink(url: string): boolean {
  return /^(https:\/\/|mailto:|tel:)\S+$/i.test(url);
}

/** Returns the link for a typed web address, email address or phone number; null for anything else. */
export function parseLink(typedText: string): string | null {
  const text = typedText.trim();
  if (isSafeLink(text)) {
    // Phone keyboards capitalise the first letter, and Android matches schemes by case.
    return text.replace(/^\w+/, (scheme) => scheme.toLowerCase());
  }
  // The 0 in "+27 (0)11" is not dialled after the country code.
  const phoneNumber = text.replace(/^(\+\d+) ?\(0\)/, '$1').replace(/[\s()-]/g, '');
  if (/^\+?\d{3,}$/.test(phoneNumber)) {
    return `tel:${phoneNumber}`;
  }
  if (/^[^\s@/:]+@[\w-]+(\.[\w-]+)+$/.test(text)) {
    return `mailto:${text}`;
  }
  return /^[\w-]+(\.[\w-]+)+([/?#]\S*)?$/.test(text) ? `https://${text}` : null;
}
