// A long run of digits, grouped or not, wherever it sits: "Token : 1234-5678-…". "N/A" has none.
const TOKEN = /\b\d(?:[ -]?\d){15,}/;

export const readToken = (text: string | null | undefined): string | undefined =>
  text?.match(TOKEN)?.[0].replace(/\D/g, '');
