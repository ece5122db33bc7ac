import { fireEvent, render, screen } from '@testing-library/react-native';

import { AppProviders } from '../../src/components/AppProviders';
import { TagInput } from '../../src/components/tags/TagInput';
import { createConnectedStore } from '../support/createTestStore';
import { fillFields, openCreateForm } from '../support/linkForm';
import { setUpFakeServer } from '../support/setUpFakeServer';

const server = setUpFakeServer();

function getTexts(labelPrefix: string) {
  return screen
    .queryAllByLabelText(new RegExp(`^${labelPrefix}`))
    .map(element => String(element.props.accessibilityLabel).slice(labelPrefix.length));
}

const getChips = () => getTexts('Remove ');
const getSuggestions = () => getTexts('Add tag ');

describe('the tag input', () => {
  it('turns the text before each comma into a chip', async () => {
    await openCreateForm(server);

    fillFields({ Tags: 'Promo, Spring Sale, sh' });

    expect(getChips()).toEqual(['promo', 'spring-sale']);
    expect(screen.getByLabelText('Tags')).toHaveDisplayValue('sh');
  });

  it('turns the text into a chip on the return key', async () => {
    await openCreateForm(server);
    fillFields({ Tags: '#Promo' });

    fireEvent(screen.getByLabelText('Tags'), 'submitEditing');

    expect(getChips()).toEqual(['promo']);
  });

  it('removes a chip that is pressed', async () => {
    await openCreateForm(server);
    fillFields({ Tags: 'promo,shop,' });

    fireEvent.press(screen.getByLabelText('Remove promo'));

    expect(getChips()).toEqual(['shop']);
  });

  it('suggests the most used tags first when it gains focus', async () => {
    server.addLink({ tags: ['blog', 'shop'] });
    server.addLink({ tags: ['shop'] });
    await openCreateForm(server);

    fireEvent(screen.getByLabelText('Tags'), 'focus');

    await screen.findByLabelText('Add tag shop');
    expect(getSuggestions()).toEqual(['shop', 'blog']);
  });

  it('replaces the text with a chosen suggestion', async () => {
    server.addTags(['shop']);
    await openCreateForm(server);
    fillFields({ Tags: 'sh' });

    fireEvent.press(await screen.findByLabelText('Add tag shop'));

    expect(getChips()).toEqual(['shop']);
    expect(screen.getByLabelText('Tags')).toHaveDisplayValue('');
  });

  it('finds the last of 20,000 tags', async () => {
    server.addTags(Array.from({ length: 20_000 }, (_, index) => `tag-${10_000 + index}`));
    await openCreateForm(server);

    fillFields({ Tags: '29999' });

    expect(await screen.findByLabelText('Add tag tag-29999')).toBeOnTheScreen();
  });

  it('suggests tags without a navigator', async () => {
    server.addTags(['shop']);
    const { services, store } = await createConnectedStore(server);
    render(
      <AppProviders services={services} store={store}>
        <TagInput value={{ tags: [], text: '' }} onChange={jest.fn()} />
      </AppProviders>,
    );

    fireEvent(screen.getByLabelText('Tags'), 'focus');

    expect(await screen.findByLabelText('Add tag shop')).toBeOnTheScreen();
  });

  it('offers a new tag while the tags of the server cannot be loaded', async () => {
    server.failRequests({ path: '/tags/stats', status: 500 });
    await openCreateForm(server);
    fillFields({ Tags: 'Spring Sale' });

    fireEvent.press(screen.getByText('Add “spring-sale”'));

    expect(getChips()).toEqual(['spring-sale']);
  });
});
