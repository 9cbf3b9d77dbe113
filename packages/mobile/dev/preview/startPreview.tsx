// Starts the app on the preview's platform, and the dev panel if it has a slot.
import { createRoot } from 'react-dom/client';

import { App } from '../../App';
import { createServices } from '../../src/services/createServices';
import { createPreviewPlatform } from './createPreviewPlatform';
import { DevPanel } from './panel/DevPanel';
import { startSimulator } from './simulator';
import { SystemBars } from './SystemBars';

/** A browser scrolls a clipped view to reveal the focus. A phone never does. */
function resetClippedScroll({ target }: Event): void {
  if (
    target instanceof HTMLDivElement &&
    getComputedStyle(target).overflow === 'hidden'
  ) {
    target.scrollTo(0, 0);
  }
}

export function startPreview(root: HTMLElement): void {
  root.addEventListener('scroll', resetClippedScroll, { capture: true });
  const simulator = startSimulator();
  const services = createServices(createPreviewPlatform(simulator));
  simulator.environment.followIndoorSurveys(services.liveSurveyStore);
  services.startServices();

  createRoot(root).render(
    <>
      <App services={services} />
      <SystemBars clock={simulator.clock} />
    </>
  );

  const panelSlot = window.parent.document.getElementById('panel');
  if (panelSlot) {
    // A reload of the iframe alone leaves the previous panel in the slot.
    const container = panelSlot.ownerDocument.createElement('div');
    panelSlot.replaceChildren(container);
    createRoot(container).render(<DevPanel simulator={simulator} />);
  }
}
