import sharp from 'sharp';

import { DAY, HOUR } from '../support/time';
import { getButton, openTab } from './appActions';
import { expect, test } from './support';

const pngWidth = 1080;

const getPreview = (app) => app.getByRole('img', { name: /Toddler Touch Lock$/ });
const getNameSwitch = (app) => app.getByRole('switch', { name: 'Show first name' });

async function openBabysitterCard(app) {
  await openTab(app, 'Settings');
  await getButton(app, /^Babysitter card/).click();
}

/** Records one 20-minute session for "Mia Rose", then advances past Sunday 19:00. */
async function startAtWeeklyCard(phone) {
  const { app } = phone;
  await phone.start({ date: '2027-01-10T18:00' });
  await openTab(app, 'Family');
  await getButton(app, /^Edit/).click();
  await app.getByRole('textbox', { name: 'Name' }).fill('Mia Rose');
  await getButton(app, 'Save').click();
  await phone.handOver({ minutes: 20, taps: 7 });
  await phone.wait(HOUR);
  await app
    .getByRole('list', { name: 'Weekly notes' })
    .getByRole('button', { name: /^Share/ })
    .click();
}

async function shareImage(phone) {
  await getButton(phone.app, 'Share').click();
  return phone.takeShared();
}

async function shareText(phone) {
  await getButton(phone.app, 'Send as text').click();
  return (await phone.takeShared()).bytes.toString();
}

/** Returns the bounding box of each text line of the preview, in PNG pixels. */
function getTextRegions(app) {
  return getPreview(app)
    .locator('svg')
    .evaluate((svg, outputWidth) => {
      const cardBounds = svg.getBoundingClientRect();
      const toPixels = (length) => Math.round((length * outputWidth) / cardBounds.width);
      return [...svg.querySelectorAll('text')].map((text) => {
        const { left, top, width, height } = text.getBoundingClientRect();
        return {
          left: toPixels(left - cardBounds.left),
          top: toPixels(top - cardBounds.top),
          width: toPixels(width),
          height: toPixels(height),
        };
      });
    }, pngWidth);
}

/** Returns 0 for a blank `region` and 255 for black text on white. */
async function getLuminanceRange(png, region) {
  const luminances = (await sharp(png).extract(region).greyscale().raw().toBuffer()).sort();
  return luminances.at(-1) - luminances[0];
}

test.describe('milestone card', () => {
  test('milestones reached in one session appear in ascending order', async ({ phone, app }) => {
    await phone.start();
    await phone.handOver({ taps: 1005 });
    await expect(getPreview(app)).toHaveAccessibleName(/^100 little/);
    // The second click must not dismiss the next card.
    await getButton(app, 'Dismiss').dblclick();
    await expect(getPreview(app)).toHaveAccessibleName(/^1,000 little/);
    expect((await shareImage(phone)).name).toBe('1000-taps.png');
  });
});

test.describe('babysitter card', () => {
  test('uses the selected language but quotes the overlay in the app language', async ({
    phone,
    app,
  }) => {
    await phone.start();
    await openBabysitterCard(app);
    await getButton(app, /^The card’s language/).click();
    await app.getByRole('radio', { name: 'Deutsch' }).click();
    await expect(getPreview(app)).toHaveAccessibleName(/Once more.*Sekunden/);
  });

  test('is shared as an opaque 1080 px PNG with every text line', async ({ phone, app }) => {
    await phone.start();
    await openBabysitterCard(app);
    const textRegions = await getTextRegions(app);
    const { bytes } = await shareImage(phone);

    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'png', width: pngWidth });
    expect((await sharp(bytes).stats()).isOpaque).toBe(true);
    expect(textRegions.length).toBeGreaterThan(10);
    for (const region of textRegions) {
      expect(await getLuminanceRange(bytes, region)).toBeGreaterThan(100);
    }
  });

  test('exposes all instructions to a screen reader', async ({ phone, app }) => {
    await phone.start();
    await openBabysitterCard(app);
    await expect(getPreview(app)).toHaveAccessibleName(
      /top right corner.*Tap it twice.*If it says “Once more”.*volume-down button.*5 seconds.*To lock it again/,
    );
  });

  test('shows the Premium gesture until the subscription expires', async ({ phone, app }) => {
    await phone.start({ premium: true });
    await openTab(app, 'Settings');
    await app.getByRole('radio', { name: 'Bottom left' }).click();
    await app.getByRole('radio', { name: /^Slide/ }).click();
    await getButton(app, 'Send the new card').click();
    await expect(getPreview(app)).toHaveAccessibleName(
      /bottom left corner.*Slide to the right.*If that fails, double-tap/,
    );

    await phone.change({}, { subscription: { status: 'none' } });
    await phone.wait(40 * DAY);
    await expect(getPreview(app)).toHaveAccessibleName(/bottom left corner.*Tap it twice/);
    await expect(getPreview(app)).not.toHaveAccessibleName(/Slide|If that fails/);
  });

  test('links to the child editor when the child has no name', async ({ phone, app }) => {
    await phone.start();
    await openBabysitterCard(app);
    await getNameSwitch(app).click();
    await getButton(app, /^Add your child’s name/).click();
    await app.getByRole('textbox', { name: 'Name' }).fill('ليلى🦄陽<b>&');
    await getButton(app, 'Save').click();
    await expect(getPreview(app)).toHaveAccessibleName(/^Looking after ليلى🦄陽<b>&\?/);
    expect((await shareImage(phone)).name).toBe('babysitter-card-ليلى-陽-b.png');
  });
});

test.describe('weekly card', () => {
  test('omits the name from the image, text and file name by default', async ({ phone, app }) => {
    await startAtWeeklyCard(phone);
    await expect(getPreview(app)).toHaveAccessibleName(
      'Our week 4 January – 10 January 2027 20 minutes of screen time 7 taps caught by the ghost Toddler Touch Lock',
    );
    expect((await shareImage(phone)).name).toBe('weekly-note.png');
    expect(await shareText(phone)).toBe(
      '20 minutes of screen time this week. The ghost caught 7 taps.',
    );
  });

  test('includes only the first name when "Show first name" is on', async ({ phone, app }) => {
    await startAtWeeklyCard(phone);
    await getNameSwitch(app).click();
    await expect(getPreview(app)).toHaveText(/^Mia’s week/);
    expect((await shareImage(phone)).name).toBe('weekly-note-Mia.png');
    expect(await shareText(phone)).toMatch(/^Mia had 20 minutes/);
  });
});
