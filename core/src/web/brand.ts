/** The styles, fonts and icon that the console and the sandbox's page both serve. */
export const BRAND_ASSETS = new URL('./assets/', import.meta.url);
