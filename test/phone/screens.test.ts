import { screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Image, Modal } from 'react-native';
import { shareExport } from '../../src/platform/phone/share-export';
import { MB } from '../support/folder';
import { documentAt } from './native/document-providers';
import { phone } from './native/phone';
import { find, front, giveSize, go, launch, see, tap, type } from './support/app';
import { planCaches } from './support/cleaning';
import { isIos, onPhone, put } from './support/device';

async function inspectPhoto() {
  const app = await launch({ files: { 'DCIM/at the lake #1.jpg': MB } });
  await app.scan('DCIM');
  await go('Explore');
  await giveSize(/^Map of DCIM/);
  await tap(/^at the lake/);
  await find('Add to plan');
}

test('a picture under review shows its thumbnail, and its path can be copied', async () => {
  await inspectPhoto();
  const { uri } = screen.UNSAFE_getByType(Image).props.source;
  const shown = isIos ? decodeURIComponent(new URL(uri).pathname) : documentAt(uri).path;
  expect(shown).toBe(onPhone('DCIM/at the lake #1.jpg'));
  await tap(/^More/);
  await find('Copy path', 'menuitem');
  expect(front().queryByText(/Reveal|Quick Look/)).toBeNull();
  await tap('Copy path', 'menuitem');
  await waitFor(() => expect(phone.clipboard).toBe(shown));
});

test('buying from the paywall leads back to the plan, with no modal on another on iOS', async () => {
  const { api } = await planCaches('free');
  await tap('Run');
  await tap(/^Buy Core/);
  await type('E-mail address', 'sam@example.com');
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(isIos ? 0 : 3);
  await tap(/^Pay/);
  await find('Dry Run');
  expect(await api.billing.entitlement()).toMatchObject({ tier: 'core' });
});

test('the folders of a shortened path read left to right, by the style that iOS goes by', async () => {
  await planCaches('core');
  const [folders] = await see(/Library\/Caches\/$/);
  expect(folders).toHaveStyle({ writingDirection: 'ltr' });
});

test('a card is shown without a made-up capacity', async () => {
  put({ 'Clips/a.mov': MB }, phone.card);
  await (await launch()).scan(`${phone.card}/Clips`);
  await see(/^1\sMB scanned on/);
});

test("the phone's language sets the direction", async () => {
  phone.languages = ['nl-NL', 'ar-EG'];
  await launch();
  await waitFor(() => expect(screen.getAllByRole('tab').length).toBeGreaterThan(3));
  expect(screen.root).toHaveStyle({ direction: 'rtl' });
});

test('an export reaches the share sheet as a file', async () => {
  const file = { name: 'report 2027-01-08.csv', text: 'path,size\r\ncafé,1\r\n' };
  await shareExport({ ...file, mimeType: 'text/csv' });
  expect(phone.shared).toEqual([{ ...file, type: 'text/csv' }]);
});

if (!isIos) {
  test('Back closes the inspector, and then leaves the section', async () => {
    await inspectPhoto();
    DeviceEventEmitter.emit('hardwareBackPress');
    await waitFor(() => expect(front().queryByText('Add to plan')).toBeNull());
    await find(/^at the lake/);
    DeviceEventEmitter.emit('hardwareBackPress');
    await find('Scan again');
  });
}
