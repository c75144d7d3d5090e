import { createLockedPhone } from './testPhone';

it('unlocks by double-tap after a screen reader toggle dropped a touch-up on the ghost', () => {
  const phone = createLockedPhone();
  const { x, y } = phone.getItemCenter('ghost');
  phone.touch('down', 1, x, y);
  phone.set({ screenReaderOn: true });
  phone.touch('up', 1, x, y);
  phone.set({ screenReaderOn: false });
  phone.advance(2000);

  phone.doubleTapGhost();
  phone.advance(1000);

  expect(phone.status.state).toBe('placed');
});
