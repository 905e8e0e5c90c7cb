import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import type { Ringtone } from "./types";

export function createRingtone(): Ringtone {
  return {
    play() {
      const player = createAudioPlayer(
        require("../../../modules/alarms/android/src/main/res/raw/mantel_alarm.wav"),
      );
      let isStopped = false;
      const startPlayback = (): void => {
        if (!isStopped) {
          player.play();
        }
      };
      player.loop = true;
      // If the audio mode is refused, the ringtone still plays unless the device is in Silent mode.
      setAudioModeAsync({ playsInSilentMode: true }).then(startPlayback, startPlayback);
      return () => {
        if (isStopped) {
          return;
        }
        isStopped = true;
        player.pause();
        player.remove();
      };
    },
  };
}
