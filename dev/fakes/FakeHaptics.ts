import type { Haptics } from '../../src/shared/device/types';

type Feedback = Parameters<Haptics['play']>[0];

export class FakeHaptics implements Haptics {
  readonly playedFeedback: Feedback[] = [];

  play = (feedback: Feedback): void => {
    this.playedFeedback.push(feedback);
  };
}
