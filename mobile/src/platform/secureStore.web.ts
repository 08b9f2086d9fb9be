// A browser has no keychain. The web build is for the demo: production does not serve it.
const slot = (key: string): string => `device.secret.${key}`;

export const readSecret = async (key: string): Promise<string | null> =>
  localStorage.getItem(slot(key));

export const writeSecret = async (key: string, value: string): Promise<void> =>
  localStorage.setItem(slot(key), value);

export const eraseSecret = async (key: string): Promise<void> => localStorage.removeItem(slot(key));

/** Every tab of a browser shares these secrets. */
export function onSecretChangedElsewhere(key: string, listener: () => void): void {
  window.addEventListener('storage', (event) => event.key === slot(key) && listener());
}
