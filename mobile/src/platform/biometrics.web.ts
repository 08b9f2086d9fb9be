// A browser cannot guard a secret with a fingerprint, so the app never offers it there.
export const enrolledBiometrics = async (): Promise<null> => null;

export const guardWithBiometrics = (): Promise<void> =>
  Promise.reject(new Error('A browser has no biometrics.'));

export const releaseWithBiometrics = async (): Promise<null> => null;

export const eraseBiometricSecret = async (): Promise<void> => {};
