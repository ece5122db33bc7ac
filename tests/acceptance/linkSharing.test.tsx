import { act, screen } from '@testing-library/react-native';

import { openLinkDetail, pressText } from '../support/linkDetail';
import { setUpFakeServer } from '../support/setUpFakeServer';

const server = setUpFakeServer();
const SHORT_URL = 'https://s.example.com/sale';

function openSale() {
  server.addLink({ shortCode: 'sale' });
  return openLinkDetail(server, 'sale');
}

describe.each([
  ['online', true],
  ['offline', false],
])('sharing while %s', (_name, isConnected) => {
  async function openWithConnectivity() {
    const { services } = await openSale();
    await act(async () => services.connectivity.setConnected(isConnected));
    return services;
  }

  it('copies the short URL', async () => {
    const { clipboard } = await openWithConnectivity();

    await pressText('Copy');

    expect(await screen.findByText('Link copied')).toBeOnTheScreen();
    expect(clipboard.text).toBe(SHORT_URL);
  });

  it('shares the short URL', async () => {
    const { sharing } = await openWithConnectivity();

    await pressText('Share');

    expect(sharing.sharedUrls).toEqual([SHORT_URL]);
  });

  it('saves the QR code', async () => {
    const { photoLibrary } = await openWithConnectivity();

    await pressText('Save image');

    expect(await screen.findByText('QR code saved to your photos')).toBeOnTheScreen();
    expect(photoLibrary.savedImages).toHaveLength(1);
  });
});

describe('sharing failures', () => {
  it.each([
    ['isPermissionDenied', /^Allow Linkperch to add photos/],
    ['failsToSave', /^Couldn’t save the image/],
  ])('explains an image that was not saved: %s', async (failure, message) => {
    const { services } = await openSale();
    services.photoLibrary[failure] = true;

    await pressText('Save image');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('says so when the share sheet does not open', async () => {
    const { services } = await openSale();
    services.sharing.failsToShare = true;

    await pressText('Share');

    expect(await screen.findByText(/^Couldn’t open the share sheet/)).toBeOnTheScreen();
  });

  it('explains a short URL that exceeds the capacity of a QR code', async () => {
    const { shortCode } = server.addLink({ shortCode: 'x'.repeat(2_500) });

    await openLinkDetail(server, shortCode);

    expect(screen.getByText('This short URL is too long for a QR code.')).toBeOnTheScreen();
  });
});
