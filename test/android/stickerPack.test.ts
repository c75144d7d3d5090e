import { addStickerPack } from '../../phone/stickerPack';

const personal = (hasPack) => ({ packageName: 'com.whatsapp', hasPack });
const business = (hasPack) => ({ packageName: 'com.whatsapp.w4b', hasPack });

async function offer(chatApps, answer = { added: true, validationError: null }) {
  const asked = [];
  const result = await addStickerPack({
    listChatApps: async () => chatApps,
    async addStickerPack(chatApp) {
      asked.push(chatApp);
      return answer;
    },
  });
  return { ...result, asked };
}

test('with no chat app, nothing is asked', async () => {
  expect(await offer([])).toEqual({ status: 'noChatApp', asked: [] });
});

test('a pack that every chat app has is not offered again', async () => {
  expect(await offer([personal(true), business(true)])).toEqual({
    status: 'alreadyAdded',
    asked: [],
  });
});

test('the pack goes to the chat app that lacks it', async () => {
  expect(await offer([personal(true), business(false)])).toEqual({
    status: 'added',
    asked: ['com.whatsapp.w4b'],
  });
});

test("the chat app's refusal is told apart from the parent's", async () => {
  const declined = { added: false, validationError: null };
  expect(await offer([personal(false)], declined)).toMatchObject({ status: 'cancelled' });
  expect(
    await offer([personal(false)], { ...declined, validationError: 'Too large' }),
  ).toMatchObject({ status: 'refused', detail: 'Too large' });
});
