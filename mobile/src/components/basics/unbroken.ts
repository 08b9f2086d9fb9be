/** Keeps "am" or "pm" on its time's line, and a card's last digits beside their dots. */
export const unbroken = (text: string): string =>
  text.replace(/ ([ap]m)$/, '\u00A0$1').replace('•••• ', '••••\u00A0');
