// The browser preview's entry point. A wide window loads this page again in a
// phone-sized iframe, which confines modals and window dimensions to the phone.
import './preview.css';
import './panel/panel.css';

const MIN_DESKTOP_WIDTH_PX = 800;

const root = document.getElementById('root')!;

if (window.innerWidth >= MIN_DESKTOP_WIDTH_PX) {
  const layout =
    document.querySelector<HTMLTemplateElement>('#desktop-layout')!;
  root.replaceWith(layout.content);
} else {
  import('./startPreview').then(({ startPreview }) => startPreview(root));
}
