import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import App from '../../App';
import { i18n } from '../../i18n/i18n';
import { saveLanguagePreference } from '../../services/languagePreference';
import { createBrowserPorts } from './createBrowserPorts';
import { loadFonts } from './loadFonts';
import DevPanel from './panel/DevPanel';
import { applyPendingSessionSwitch } from './sessionSwitch';
import './preview.css';

await Promise.all([loadFonts(), applyPendingSessionSwitch()]);

// Lets the screen sweep change the language without leaving the screen under test.
Object.assign(window, { saveLanguagePreference });

// Desktop browsers have no share sheet.
if (!navigator.share) {
  navigator.share = data => Promise.resolve(window.alert(`On a phone this shares:\n${data?.text}`));
}

i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});

AppRegistry.registerComponent('main', () => App);
AppRegistry.runApplication('main', {
  rootTag: document.getElementById('root'),
  initialProps: { ports: createBrowserPorts() },
});

// A sibling of the body, because the body is the phone frame.
const panelContainer = document.documentElement.appendChild(document.createElement('aside'));
createRoot(panelContainer).render(<DevPanel />);
