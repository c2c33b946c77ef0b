import { screen } from '@testing-library/react-native';
import { createTestStory } from '../support/factories';
import { addAncestors, addTestSelf } from '../support/family-factories';
import { openPersonSheet } from '../support/family-screens';
import { pressButton, renderApp } from '../support/render-app';

test('acceptance 8: adding a parent to a great-grandparent is refused with the generation-limit message', async () => {
  const story = await createTestStory();
  const self = await addTestSelf(story);
  await addAncestors(story, self.id, ['Edith', 'Rose', 'Florence']);
  await renderApp(story);

  await openPersonSheet('Florence');
  await pressButton('Add a parent');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'The tree holds seven generations, from your great-grandparents to your great-grandchildren.',
  );
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
