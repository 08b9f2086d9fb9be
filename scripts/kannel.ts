/** From Debian's `kannel-extras`, which depends on `kannel`. */
export const FAKE_SMS_CENTRE = '/usr/lib/kannel/test/fakesmsc';
