// No child or adult was measured for this project. The toddler's `tapGapMs` and the adults'
// `aimErrorDp` follow published figures (see docs/testing.md); every other value is an assumption.

/** Durations are medians. Distances are means or medians, as `distanceDistribution` selects. */
export interface TouchProfile {
  contactMs: number;
  tapGapMs: number;
  /** The standard deviation of the logarithm of both durations. */
  durationSigma: number;
  /** Movement between one tap's down and up events. */
  slipDp: number;
  /** Distance between the down events of consecutive taps. */
  driftDp: number;
  aimErrorDp: number;
  shakePeakG: number;
}

const DP_PER_MM = 160 / 25.4;

export const touchProfiles = {
  toddler: {
    contactMs: 200,
    tapGapMs: 450,
    durationSigma: 0.5,
    slipDp: 9,
    driftDp: 16,
    aimErrorDp: 28,
    shakePeakG: 1.3,
  },
  parent: {
    contactMs: 85,
    tapGapMs: 140,
    durationSigma: 0.3,
    slipDp: 2,
    driftDp: 5,
    aimErrorDp: 1.9 * DP_PER_MM,
    shakePeakG: 3.5,
  },
  grandparent: {
    contactMs: 125,
    tapGapMs: 280,
    durationSigma: 0.3,
    slipDp: 4.5,
    driftDp: 8,
    aimErrorDp: 3.4 * DP_PER_MM,
    shakePeakG: 2.8,
  },
} satisfies Record<string, TouchProfile>;

export interface ModelParameters {
  /** Each poker samples its probability of aiming a burst at the ghost from this range. */
  aimProbabilityRange: [min: number, max: number];
  /** Over 1 to 12 taps. With `geometric`, a burst continues after each tap with probability 0.75. */
  burstLengthDistribution: 'uniform' | 'geometric';
  /** A profile's distances are the mean of `rayleigh`, or the median of `logNormal`. */
  distanceDistribution: 'rayleigh' | 'logNormal';
  /** Multiplies every profile's slip, drift and aim error. */
  distanceScale: number;
  /** Multiplies the toddler's contact time, slip and drift. */
  toddlerScale: number;
}

export const defaultParameters: ModelParameters = {
  aimProbabilityRange: [0.1, 0.8],
  burstLengthDistribution: 'uniform',
  distanceDistribution: 'rayleigh',
  distanceScale: 1,
  toddlerScale: 1,
};
