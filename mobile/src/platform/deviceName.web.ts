export const deviceName = (): string | undefined => 'Web browser';
