/** In dp, held upright. */
export const screenSizes = {
  small: { width: 320, height: 640 },
  usual: { width: 412, height: 892 },
  tablet: { width: 800, height: 1180 },
};

export type ScreenSize = keyof typeof screenSizes;
