import { openTestAccount } from '../../test/testAccount';
import { pickPhoto } from '../../test/testMedia';
import { getMediaSource } from './mediaActions';

test('a photo opens from its copy after the original and the cache are deleted', async () => {
  const app = await openTestAccount();
  const photo = await pickPhoto(app);

  app.device.files.sourceFiles.clear();

  expect(await getMediaSource(app.account, photo)).toEqual({
    uri: `file:///documents/${photo.relativePath}`,
  });
});

test('a photo whose local file is missing opens from the server', async () => {
  const { account } = await openTestAccount();

  expect(await getMediaSource(account, { relativePath: 'missing.jpg', key: 'key.jpg' })).toEqual({
    uri: 'http://laydown.test/media/key.jpg',
    headers: { Authorization: 'Bearer test-token' },
  });
});
