import { screen } from '@testing-library/react-native';
import { listCategories } from '@/db/repositories/categories';
import { setPhotoExcluded } from '@/lib/moments/edit-moment';
import { COVER_THEMES } from '@/theme/cover-styles';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
} from '../support/factories';
import { press, pressButton, renderApp } from '../support/render-app';
import {
  advanceTo,
  getCurrentSlide,
  startPaused,
  waitForSlide,
} from '../support/slideshow';

const CAPTIONS_BY_DATE = {
  '1961-03-04': 'March 1961',
  '1974-07-21': 'July 1974',
  '1979-06-16': 'June 1979',
  '1992-12-25': 'December 1992',
  '2004-05-12': 'May 2004',
};
const FOREST_TITLE_STYLE = { color: COVER_THEMES.forestBrass.titleColor };

it('acceptance 9: a category plays its cover, 5 captioned slides and the closing card, without excluded photos', async () => {
  const story = await createTestStory({ isPremium: true });
  const [category] = await story.database.read(connection =>
    listCategories(connection, story.storyId),
  );
  const expectedSlides = [];
  for (const [startDate, caption] of Object.entries(CAPTIONS_BY_DATE)) {
    const photos = [await importTestPhoto(story), await importTestPhoto(story)];
    await addMoment(story, { startDate, photos, categoryId: category.id });
    await setPhotoExcluded(story, photos[0].id, true);
    expectedSlides.push({ caption, testID: `slide-photo-${photos[1].id}` });
  }
  await addMoment(story, { title: 'Not in it', startDate: '1980-01-01' });
  await renderApp(story);

  await pressButton('Present');
  await pressButton(/^Show,/);
  await press('radio', category.name);
  await press('radio', 'Antique Gold');
  await press('radio', 'Forest & Brass');
  await screen.findByText(/^5 moments/);
  await startPaused();

  expect(await waitForSlide('My story')).toHaveStyle(FOREST_TITLE_STYLE);
  for (const { caption, testID } of expectedSlides) {
    await advanceTo(caption);
    const photos = getCurrentSlide().getAllByTestId(/^slide-photo-/);
    expect(photos.map(photo => photo.props.testID)).toEqual([testID]);
  }
  await pressButton('Next');
  expect(await waitForSlide('The story goes on')).toHaveStyle(
    FOREST_TITLE_STYLE,
  );
});
