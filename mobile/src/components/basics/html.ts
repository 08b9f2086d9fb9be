/** For a page that is printed: whatever the text holds, it stays text. */
export const asText = (text: string): string =>
  text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
