import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Svg from 'react-native-svg';
import { ArtworkElement } from '@/components/covers/ArtworkElement';
import { PHOTO_CAPTION_STYLE } from '@/theme/video-theme';

it.each([
  ['Our wedding', false],
  ['يوم زفافنا', Platform.OS === 'android'],
])('the line %j is shaped through inlineSize: %s', async (text, expected) => {
  const line = { x: 0, y: 0, width: 300, height: 54, color: '#FFFFFF' };

  await render(
    <Svg>
      <ArtworkElement
        element={{ ...line, kind: 'text', text, style: PHOTO_CAPTION_STYLE }}
      />
    </Svg>,
  );

  expect(JSON.stringify(screen.toJSON()).includes('"inlineSize":600')).toBe(
    expected,
  );
});
