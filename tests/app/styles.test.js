import { execFileSync } from 'node:child_process';
import { act, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { Platform } from 'react-native';
import { getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { DARK, LIGHT } from '../../src/data/drawings/palette';
import { tour } from '../acceptance/steps';
import released from '../fixtures/stored-1.0.json';
import { launch } from './phone';

// Jest leaves class names inert. Here they are compiled as Metro would, and run through the native style engine.
beforeEach(() => {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '-i', 'src/components/global.css', '--no-autoprefixer'],
    {
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'ignore'],
    },
  );
  setupAllComponents();
  registerCSS(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
});

const colourOf = (id) =>
  [screen.getByTestId(id).props.style]
    .flat(9)
    .findLast((style) => style?.color)
    .color.toUpperCase();

test('inks follow the theme, and the display stays dark in both', async () => {
  await launch();
  expect([colourOf('formula-low'), colourOf('formula-frequency')]).toEqual([LIGHT.text, DARK.accent]);
  expect(screen.getByTestId('up-r1')).toHaveStyle({ width: 44, minHeight: 44 });
  await act(async () => colorScheme.set('dark'));
  expect([colourOf('formula-low'), colourOf('formula-frequency')]).toEqual([DARK.text, DARK.accent]);
});

test('every screen uses only styles that a phone has', async () => {
  const logged = jest.spyOn(console, 'log');
  const unstyled = [];
  await tour(await launch({ stored: released }), async () => {
    unstyled.push(
      ...screen.root
        .findAll((node) => ['View', 'Text', 'TextInput'].includes(node.type) && node.props.className)
        .map(({ props }) => props.className),
    );
  });
  expect([...getWarnings()]).toEqual([]);
  expect(unstyled).toEqual([]);
  expect(logged).not.toHaveBeenCalled();
});
