/** What the phone has played, in order. */
export const played = [];

let mode = { playsInSilentMode: true };

/** Stands in for expo-audio. As on a phone, a player that has finished is mute until it is rewound. */
export const audio = {
  setAudioModeAsync: jest.fn(async (next) => void (mode = next)),
  createAudioPlayer: jest.fn((source) => {
    let isFinished = false;
    return {
      seekTo: async () => void (isFinished = false),
      play() {
        if (!isFinished) played.push({ source, evenOnSilent: mode.playsInSilentMode });
        isFinished = true;
      },
    };
  }),
};
