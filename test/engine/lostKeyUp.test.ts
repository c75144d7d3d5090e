import { createLockedPhone } from './testPhone';

/** Android stops repeating the key, but the engine receives no key-up event. */
function releaseKeyWithoutEvent(phone) {
  jest.spyOn(phone.engine, 'key').mockReturnValueOnce(false);
  phone.keys.up('volumeDown');
}

function holdVolumeDown({ initialVolume, durationMs }) {
  const phone = createLockedPhone({}, { state: { volume: initialVolume } });
  phone.keys.down('volumeDown');
  phone.advance(durationMs);
  return phone;
}

describe('when the key-up event of an emergency hold is lost', () => {
  it.each([5100, 60_000])('restores the volume after a hold of %i ms', (durationMs) => {
    const phone = holdVolumeDown({ initialVolume: 10, durationMs });
    releaseKeyWithoutEvent(phone);
    phone.advance(2500);
    expect(phone.state.volume).toBe(10);
  });

  it('stops filtering key events', () => {
    const phone = holdVolumeDown({ initialVolume: 10, durationMs: 5100 });
    releaseKeyWithoutEvent(phone);
    phone.advance(2500);
    expect(phone.ours.listening.keys).toBe(false);
  });

  it('does not unmute a phone that was muted before the hold', () => {
    const phone = holdVolumeDown({ initialVolume: 0, durationMs: 5100 });
    releaseKeyWithoutEvent(phone);
    phone.advance(1500);
    expect(phone.state.volume).toBe(0);
  });
});
