// The browser applies classes as CSS. These tests run NativeWind's native runtime instead.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { colorScheme } from 'nativewind';
import { processColor, StyleSheet } from 'react-native';
import { injectData, setupAllComponents } from 'react-native-css-interop/test';
import { getAnimatedStyle } from 'react-native-reanimated';
import ActionButton from '../../components/ActionButton';
import BottomPanel from '../../components/BottomPanel';
import Card from '../../components/Card';
import PagedList from '../../components/PagedList';
import Photo from '../../components/Photo';
import ThemedText from '../../components/ThemedText';
import ThemedTextInput from '../../components/ThemedTextInput';
import { PortsProvider } from '../../contexts/PortsContext';
import { ELEVATION } from '../../theme/elevation';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../theme/palette';
import { TEXT_STYLES } from '../../theme/typography';
import { createFakePorts } from '../setup/fakes/fakePorts';
import { advanceTime, renderApp } from '../setup/renderApp';
import { compileNativeStyles } from './support/compileNativeStyles';

const nativeStyles = compileNativeStyles();

function getStyle(element) {
  return StyleSheet.flatten(element.props.style) ?? {};
}

/** Returns the nearest host ancestor whose style sets `property`. */
function findStyledAncestor(element, property) {
  const { parent } = element;
  return typeof parent.type === 'string' && property in getStyle(parent)
    ? parent
    : findStyledAncestor(parent, property);
}

/** Compares colors as React Native parses them, since NativeWind produces `rgba()` strings. */
function expectColor(element, property, expectedColor) {
  expect(processColor(getStyle(element)[property])).toBe(processColor(expectedColor));
}

function renderPanel() {
  render(
    <BottomPanel title="Filters" onClose={jest.fn()}>
      <ThemedText>Content</ThemedText>
    </BottomPanel>,
  );
  return findStyledAncestor(screen.getByRole('heading'), 'backgroundColor');
}

async function renderTabIndicator() {
  await renderApp(createFakePorts());
  fireEvent(screen.getByRole('tab', { selected: true }), 'layout', {
    nativeEvent: { layout: { x: 4, y: 0, width: 70, height: 52 } },
  });
  await advanceTime(1000);
  const tabList = findStyledAncestor(screen.getByRole('tab', { selected: true }), 'flexDirection');
  const [, animatedView, fill] = tabList.findAll(element => element.type === 'View');
  return { animatedView, fill };
}

beforeEach(() => {
  setupAllComponents();
  injectData(nativeStyles);
  colorScheme.set('light');
});

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('in the %s color scheme', (scheme, palette) => {
  beforeEach(() => colorScheme.set(scheme));

  test('text has its font and its color', () => {
    render(<ThemedText variant="title">Title</ThemedText>);

    expect(screen.getByText('Title')).toHaveStyle(TEXT_STYLES.title);
    expectColor(screen.getByText('Title'), 'color', palette.strong);
  });

  test('a text input has its font and its color', () => {
    render(<ThemedTextInput value="Input" />);

    expect(screen.getByDisplayValue('Input')).toHaveStyle(TEXT_STYLES.input);
    expectColor(screen.getByDisplayValue('Input'), 'color', palette.strong);
  });

  test('a button has its size and its fill', () => {
    render(<ActionButton label="Pay" onPress={jest.fn()} />);

    expect(screen.getByRole('button')).toHaveStyle({ minHeight: 52, paddingLeft: 20 });
    expectColor(screen.getByRole('button'), 'backgroundColor', palette.accent);
  });

  test('a card merges its classes with its shadow', () => {
    render(<Card onPress={jest.fn()}>{null}</Card>);

    expect(screen.getByRole('button')).toHaveStyle({ borderRadius: 20, ...ELEVATION.low });
    expectColor(screen.getByRole('button'), 'backgroundColor', palette.surface);
  });

  test('expo-image fills a sized and tinted frame', () => {
    render(
      <PortsProvider value={createFakePorts()}>
        <Photo url="/v1/photos/photo-1" category="bakery" className="h-11 w-11" />
      </PortsProvider>,
    );
    const image = screen.UNSAFE_getByType(Image).find(element => typeof element.type === 'string');
    const frame = findStyledAncestor(image, 'overflow');

    expect(image).toHaveStyle(StyleSheet.absoluteFill);
    expect(frame).toHaveStyle({ width: 44, height: 44 });
    expectColor(frame, 'backgroundColor', palette.warningTint);
  });

  test('a FlashList row is styled', async () => {
    render(
      <PagedList
        query={{ refetch: jest.fn() }}
        data={['Row']}
        renderItem={({ item }) => <ThemedText className="px-5">{item}</ThemedText>}
      />,
    );
    await advanceTime(100);

    expect(screen.getByText('Row')).toHaveStyle({ paddingLeft: 20 });
    expectColor(screen.getByText('Row'), 'color', palette.strong);
  });

  test('the bottom panel is styled inside its animated view', () => {
    const panel = renderPanel();

    expect(panel).toHaveStyle({ borderTopLeftRadius: 24, paddingBottom: 12 });
    expectColor(panel, 'backgroundColor', palette.surface);
  });

  test('the tab indicator is styled inside its animated view', async () => {
    const { fill } = await renderTabIndicator();

    expectColor(fill, 'backgroundColor', palette.accent);
  });
});

test('a mounted element follows a change of the color scheme', () => {
  render(<ThemedText>Text</ThemedText>);

  act(() => colorScheme.set('dark'));

  expectColor(screen.getByText('Text'), 'color', DARK_PALETTE.strong);
});

test('a pressed button is dimmed', () => {
  render(<ActionButton label="Pay" onPress={jest.fn()} />);

  fireEvent(screen.getByRole('button'), 'pressIn');

  expect(getStyle(screen.getByRole('button')).opacity).toBeCloseTo(0.7);
});

test('the bottom panel slides into view', async () => {
  const animatedView = findStyledAncestor(renderPanel(), 'transform');

  await advanceTime(1000);

  expect(getAnimatedStyle(animatedView)).toEqual({ flexShrink: 1, transform: [{ translateY: 0 }] });
});

test('the tab indicator takes the position of the selected tab', async () => {
  const { animatedView } = await renderTabIndicator();

  expect(animatedView).toHaveStyle({
    position: 'absolute',
    width: 70,
    transform: [{ translateX: 4 }],
  });
});
