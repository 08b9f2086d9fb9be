/** Everything but the app's own files, which a phone carries with it. */
export const isApiCall = ({ pathname }: URL): boolean => !pathname.startsWith('/app');
