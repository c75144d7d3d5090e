import { test } from '.';

// The dev server bundles on the first visit, which with no cache takes longer than a test may.
test('the pretend phone and the app are bundled', ({ phone }) => phone.start());
