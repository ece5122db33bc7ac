import type { HapticsService } from '../../src/types/deviceServices';

export interface FakeHaptics extends HapticsService {
  impactCount: number;
}

export function createFakeHaptics(): FakeHaptics {
  const haptics: FakeHaptics = {
    impactCount: 0,
    playLightImpact: () => {
      haptics.impactCount += 1;
    },
  };
  return haptics;
}
