import { fireEvent, screen } from '@testing-library/react-native';

import { pressText } from '../support/linkDetail';
import { relaunchApp, renderConnectedApp, renderFreshApp } from '../support/renderApp';
import { setUpFakeServer } from '../support/setUpFakeServer';

const server = setUpFakeServer();

it.each([
  [['de-AT'], 'Testen & speichern'],
  [['fr-FR', 'es-MX'], 'Probar y guardar'],
  [['ja-JP'], 'Test & Save'],
])('on a phone set to %j, onboarding shows "%s"', async (languageTags, expectedText) => {
  await renderFreshApp({ languageTags });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('Spanish, chosen in Settings on a German phone,', () => {
  const GERMAN_PHONE = { languageTags: ['de-DE'] };

  async function chooseSpanish() {
    const app = await renderConnectedApp(server, GERMAN_PHONE);
    await pressText('Einstellungen');
    await pressText('Sprache');
    await pressText('Español');
    return app;
  }

  it('applies at once', async () => {
    await chooseSpanish();

    expect(await screen.findByText('No se rastrea nada')).toBeOnTheScreen();
  });

  it('applies after a relaunch', async () => {
    await relaunchApp(await chooseSpanish(), GERMAN_PHONE);

    expect(await screen.findByText('Aún no hay enlaces cortos')).toBeOnTheScreen();
  });

  it('is replaced by German when System is chosen again', async () => {
    await chooseSpanish();

    await pressText('Idioma');
    // The appearance setting has an option with the same name, before the sheet.
    fireEvent.press((await screen.findAllByText('Sistema')).at(-1));

    expect(await screen.findByText('Kein Tracking')).toBeOnTheScreen();
  });
});

it.each([
  ['en-US', ['1 visit', '18,406 visits', '2,000,000 visits']],
  ['de-DE', ['1 Besuch', '18.406 Besuche', '2.000.000 Besuche']],
  ['es-ES', ['1 visita', '18.406 visitas', '2.000.000 de visitas']],
])('for %s, the list labels visit counts as %j', async (languageTag, expectedLabels) => {
  for (const visitCount of [1, 18_406, 2_000_000]) server.addLink({ visitCount });

  await renderConnectedApp(server, { languageTags: [languageTag] });

  for (const label of expectedLabels) expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

it.each([
  ['en-US', 'Dec 27, 2025'],
  ['de-DE', '27. Dez. 2025'],
  ['es-ES', '27 dic 2025'],
])('for %s, Detail shows the creation date as "%s"', async (languageTag, expectedDate) => {
  server.addLink({ shortCode: 'sale', dateCreated: new Date(2025, 11, 27, 12) });

  await renderConnectedApp(server, { languageTags: [languageTag], initialUrl: 'app://links/sale' });

  expect(await screen.findByText(expectedDate)).toBeOnTheScreen();
});

it.each([
  [false, /, 11:59\sPM$/],
  [true, /, 23:59$/],
])(
  "if the phone's 24-hour clock is %s, Detail shows the expiry as %s",
  async (is24HourClock, expectedTime) => {
    server.addLink({ shortCode: 'sale', validUntil: new Date(2099, 2, 31, 23, 59) });

    await renderConnectedApp(server, { is24HourClock, initialUrl: 'app://links/sale' });

    expect(await screen.findByText(expectedTime)).toBeOnTheScreen();
  },
);

describe.each([
  { languageTag: 'de-DE', tabName: 'Länder', countryName: 'Deutschland' },
  { languageTag: 'es-ES', tabName: 'País', countryName: 'Alemania' },
])('Stats for $languageTag', ({ languageTag, tabName, countryName }) => {
  beforeEach(async () => {
    server.addVisits(server.addLink({}), { countryCode: 'DE' });
    await renderConnectedApp(server, { languageTags: [languageTag], initialUrl: 'app://stats' });
  });

  it('puts a space before the percent sign', async () => {
    expect(await screen.findAllByText(/^100\s%$/)).not.toEqual([]);
  });

  it('translates the names of countries', async () => {
    await pressText(tabName);

    expect(await screen.findByText(countryName)).toBeOnTheScreen();
  });
});

it.each([
  ['de-DE', 'Links filtern', ['äpfel', 'ñandú', 'nube', 'zoo']],
  ['es-ES', 'Filtrar enlaces', ['äpfel', 'nube', 'ñandú', 'zoo']],
])('for %s, the filter sorts the tags in that language', async (languageTag, buttonLabel, expectedTags) => {
  server.addLink({});
  server.addTags(['zoo', 'ñandú', 'nube', 'äpfel']);
  await renderConnectedApp(server, { languageTags: [languageTag] });

  fireEvent.press(await screen.findByLabelText(buttonLabel));

  const tagLabels = await screen.findAllByText(/^(äpfel|ñandú|nube|zoo)$/);
  expect(tagLabels.map(label => label.props.children)).toEqual(expectedTags);
});
