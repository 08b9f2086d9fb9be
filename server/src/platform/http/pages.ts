// What the server's own web pages share.

export const HTML = 'text/html; charset=utf-8';

export const SCRIPTLESS_POLICY = [
  "default-src 'none'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');
