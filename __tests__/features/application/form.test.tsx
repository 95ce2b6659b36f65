import {screen} from '@testing-library/react-native';

import {getButton, pressButton, typeText} from '@tests/support/actions';
import {TestPhone} from '@tests/support/TestPhone';

import {completeShopAndHours, openForm} from './applicationSteps';

let phone: TestPhone;

async function startApplication(identifier?: string) {
  phone = new TestPhone();
  await phone.launchApp(await phone.server.signIn(identifier));
  await openForm();
}

it('asks for a contact phone after an e-mail sign-in', async () => {
  await startApplication('bisi@example.com');

  expect(screen.getByLabelText('Contact phone')).toBeOnTheScreen();
});

describe('the shop step', () => {
  beforeEach(() => startApplication());

  it('names what is missing', async () => {
    await pressButton('Continue');

    expect(screen.getByText('Pick the type of your shop.')).toBeOnTheScreen();
  });

  it('adds the nearest locality to the typed street', async () => {
    await typeText('Address', '14 Commercial Avenue');

    await pressButton('Use my location');

    expect(screen.getByLabelText('Address')).toHaveDisplayValue(
      '14 Commercial Avenue, Yaba, Lagos',
    );
  });

  it('asks for typing when the location is denied', async () => {
    jest.spyOn(phone.device.locator, 'getPosition').mockResolvedValue(null);

    await pressButton('Use my location');

    expect(screen.getByText(/could not get your location/)).toBeOnTheScreen();
  });
});

describe('the photos and video step', () => {
  beforeEach(async () => {
    await startApplication();
    await completeShopAndHours();
  });

  it('resizes a photo to 1600 pixels', async () => {
    const resizeImage = jest.spyOn(phone.device.imageResizer, 'resizeImage');

    await pressButton('Storefront photo: Gallery');

    expect(resizeImage).toHaveBeenCalledWith('file:///cache/gallery.jpg', 1600);
  });

  it('refuses a photo above 5 MB', async () => {
    phone.device.fileStorage.byteCount = 5 * 1024 * 1024 + 1;

    await pressButton('Storefront photo: Gallery');

    expect(screen.getByText('Photo must be 5 MB or less')).toBeOnTheScreen();
  });

  it('refuses a 75-second video', async () => {
    jest
      .spyOn(phone.device.mediaPicker, 'pickVideo')
      .mockResolvedValue({uri: 'file:///long.mp4', durationSeconds: 75});

    await pressButton('Store video: Gallery');

    expect(
      screen.getByText('Video must be 60 seconds or less'),
    ).toBeOnTheScreen();
  });

  it('deletes a removed file', async () => {
    await pressButton('Store video: Gallery');

    await pressButton('Remove Store video');

    expect(phone.device.fileStorage.uris.size).toBe(0);
  });

  it('takes the photo from the gallery when the camera is denied', async () => {
    phone.device.cameraPermission.setAccess(false);
    await pressButton('Storefront photo: Camera');

    await pressButton('Gallery');

    expect(getButton('Remove Storefront photo')).toBeOnTheScreen();
  });

  it('points to the gallery for the video when the camera is denied', async () => {
    phone.device.cameraPermission.setAccess(false);

    await pressButton('Store video: Record');

    expect(
      screen.getByText(/Pick the video from the gallery/),
    ).toBeOnTheScreen();
  });
});
