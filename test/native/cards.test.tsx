import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { encode } from 'jpeg-js';

import { button, fill, relaunch, sees, signIn, storeOnServer, syncedRow, tap } from './app';
import { ipad } from './ipad';
import { drawCard } from '../../dev/sample/drawCard';

function layOutPhoto() {
  const [frame] = screen.UNSAFE_root.findAll(({ type }) => type.name === 'FittedPhoto');
  fireEvent(frame.findByType('View'), 'layout', {
    nativeEvent: { layout: { width: 700, height: 700 } },
  });
}

test('with location and camera denied, a card is placed, measured from the library and uploaded', async () => {
  Object.assign(ipad, {
    location: 'denied',
    hasCameraAccess: false,
    nextPhoto: Buffer.from('No picture'),
  });
  storeOnServer();
  await signIn();
  await tap(/^J-001/, 'Add card');
  await sees('Location is turned off');
  await fill({ Location: 'Row 12 north' });
  await tap('Save card', 'Row 12 north, awaiting photo', 'Take photo');
  await sees('Camera access is off');
  await tap('Choose from library');
  await sees('That file is not a photo');

  ipad.nextPhoto = encode(drawCard({ coveragePct: 25, width: 300, height: 200 }), 95).data;
  await tap('Choose from library');
  await sees('300 × 200 px');
  layOutPhoto();
  fireEvent(await button('Top left corner'), 'accessibilityAction', {
    nativeEvent: { actionName: 'ArrowRight' },
  });
  await tap('Analyse');
  await button('Accept');
  layOutPhoto();
  expect(screen.getByLabelText('Droplet mask')).toBeOnTheScreen();
  await tap('Accept');
  await syncedRow({
    status: 'analysed',
    latitude: null,
    crop: { x: 3, y: 0, w: 297, h: 200 },
    actualCoveragePct: expect.closeTo(25, -0.3),
  });
  await waitFor(() =>
    expect(ipad.uploads).toMatchObject([
      { type: 'image/jpeg', uri: expect.stringContaining('/A/Documents/photos/') },
    ]),
  );

  // An app update moves the container.
  ipad.files = new Map([...ipad.files].map(([uri, bytes]) => [uri.replace('/A/', '/B/'), bytes]));
  ipad.container = 'B';
  await relaunch('analysed');
  await tap(/^J-001/, /^Row 12 north, 2/);
  expect((await screen.findByLabelText('The card’s photo')).props.source.uri).toContain(
    '/B/Documents/photos/',
  );
});

test('a record is printed and shared, and the list is exported, through the system’s sheets', async () => {
  storeOnServer();
  await signIn();
  await tap('Export', 'Export CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(Buffer.from(ipad.files.get(shareAsync.mock.lastCall[0])).toString()).toMatch(
    /^\ufeff"Job ID".*Zoë Müller/s,
  );

  await tap(/^J-001/, 'Print', 'Share');
  expect(printAsync.mock.lastCall[0].html).toContain('Spray record J-001');
  await waitFor(() => expect(shareAsync.mock.lastCall[0]).toBe('file:///cache/page.pdf'));
});
