import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { i18n } from '../i18n/i18n';
import CrashBoundary from './CrashBoundary';

const renderError = new Error('Render failed');

async function renderCrashedBoundary() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await i18n.changeLanguage('kk');
  const crashReporter = { reportError: jest.fn() };
  const renderContent = jest.fn(() => {
    throw renderError;
  });
  const Content = () => renderContent();
  render(
    <CrashBoundary crashReporter={crashReporter}>
      <Content />
    </CrashBoundary>,
  );
  return { crashReporter, renderContent };
}

test('reports a render error', async () => {
  const { crashReporter } = await renderCrashedBoundary();

  expect(crashReporter.reportError).toHaveBeenCalledWith(renderError);
});

test('the translated restart button remounts the content', async () => {
  const { renderContent } = await renderCrashedBoundary();
  renderContent.mockReturnValue(<Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Қайта іске қосу' }));

  expect(screen.getByText('Recovered')).toBeVisible();
});
