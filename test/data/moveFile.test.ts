import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readMoveFile } from '../../src/data/move/readMoveFile';
import { at } from '../support/time';
import { picked } from './phone';

const text = readFileSync(path.join(__dirname, 'fixtures/version1.json'), 'utf8');
const read = (contents) => readMoveFile(picked(contents));

function edited(edit) {
  const file = JSON.parse(text);
  edit(file);
  return JSON.stringify(file);
}

test('says what a file holds', async () => {
  expect((await read(text)).summary).toEqual({
    exportedAt: at('2027-01-04 12:00'),
    childNames: ['Mia Rose', 'Zoë 🦊'],
    moments: 1,
    pinnedApps: 1,
    handOvers: 4,
    history: { from: at('2026-12-30 09:00'), until: at('2027-01-04 10:10') },
  });
});

test.each([
  ['a byte-order mark', `\uFEFF${text}`],
  [
    'tabs and Windows line ends',
    `${JSON.stringify(JSON.parse(text), null, '\t')}\n`.replaceAll('\n', '\r\n'),
  ],
  [
    'its keys in another order',
    JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).reverse())),
  ],
])('reads a file with %s', async (_, variant) => {
  expect(await read(variant)).toEqual(await read(text));
});

test.each([
  ['an empty file', '', { cause: 'notOurs' }],
  ['a picture', '\uFFFDPNG\r\n\0\0', { cause: 'notOurs' }],
  ['another app’s JSON', '{"version":1,"name":"toddler-touch-lock"}', { cause: 'notOurs' }],
  ['a later version', '{"format":"toddler-touch-lock","version":2}', { cause: 'newer' }],
  ['UTF-16', Buffer.from(text, 'utf16le').toString(), { cause: 'encoding' }],
  ['Latin-1', Buffer.from(text, 'latin1').toString(), { cause: 'encoding' }],
  ['a file cut short', text.slice(0, -40), { cause: 'damaged', where: null }],
])('refuses %s, and names the cause', async (_, contents, problem) => {
  expect(await read(contents)).toEqual({ ok: false, ...problem });
});

test.each([
  ['sessions', (file) => delete file.sessions],
  ['children', (file) => (file.children = [])],
  ['children.1.name', (file) => (file.children[1].name = 'x'.repeat(21))],
  ['children.1.id', (file) => (file.children[1].id = file.children[0].id)],
  ['moments.0.id', (file) => (file.moments[0].id = 'cartoon')],
  ['settings.volumeLimit', (file) => (file.settings.volumeLimit = 101)],
  ['sessions.2.tapsCaught', (file) => (file.sessions[2].tapsCaught = -1)],
  ['sessions.1.childId', (file) => (file.sessions[1].childId = 'nobody')],
  ['sessions.3.endedAt', (file) => (file.sessions[3].endedAt = 5)],
])('points to damage at %s', async (where, edit) => {
  expect(await read(edited(edit))).toEqual({ ok: false, cause: 'damaged', where });
});

test('refuses more than 50 MB without reading it', async () => {
  const readText = jest.fn();
  expect(await readMoveFile({ name: 'film.mp4', bytes: 50_000_001, readText })).toEqual({
    ok: false,
    cause: 'tooLarge',
  });
  expect(readText).not.toHaveBeenCalled();
});

test('says so when the phone cannot open the file', async () => {
  const readText = () => Promise.reject(new Error('gone'));
  expect(await readMoveFile({ ...picked(text), readText })).toEqual({
    ok: false,
    cause: 'unreadable',
  });
});
