import { render, screen } from '@testing-library/react-native';

import { activityPictures } from '../../src/ui/art/activities';
import { Art } from '../../src/ui/art/Art';
import { gesturePictures } from '../../src/ui/art/gestures';
import { Ghost } from '../../src/ui/art/Ghost';
import { headerPictures } from '../../src/ui/art/headers';
import { milestonePictures } from '../../src/ui/art/milestones';
import { onboardingPictures } from '../../src/ui/art/onboarding';
import { poses } from '../../src/ui/art/poses';

it('is an image to a screen reader only when it has a label', () => {
  render(<Ghost pose="hello" size={96} />);
  expect(screen.queryByRole('img')).toBeNull();

  screen.rerender(<Ghost pose="hello" size={96} label="The ghost waves" />);
  expect(screen.getByRole('img', { name: 'The ghost waves' })).toBeOnTheScreen();
});

it('draws every picture in colours and transforms that react-native-svg can parse', () => {
  const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  const sets = [poses, activityPictures, gesturePictures, milestonePictures, onboardingPictures];
  for (const picture of [...sets, ...Object.values(headerPictures)].flatMap(Object.values)) {
    render(<Art picture={picture} />).unmount();
  }
  expect(complaints.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
