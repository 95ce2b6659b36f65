import type {AppPage} from './AppPage';

export async function fillPeople(
  app: AppPage,
  {
    recipientPhone = '0902 555 0163',
    destination = '7 Aminu Kano Crescent, Wuse',
  } = {},
) {
  await app.typeText('Sender phone', '0805 555 0177');
  await app.typeText('Sender name', 'Tunde Bakare');
  await app.typeText('Recipient phone', recipientPhone);
  await app.typeText('Recipient name', 'Musa Bello');
  await app.typeText('Destination address', destination);
}

export async function fillParcel(
  app: AppPage,
  {size = 'Shoe box', weight = '2,5'} = {},
) {
  await app.press('radio', new RegExp(size));
  await app.typeText('Weight', weight);
  await app.typeText('Contents', 'Two pairs of shoes');
  await app.typeText('Declared value', '35,000');
}
