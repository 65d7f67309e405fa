import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { Panel } from './panel/Panel';
import { browserPlatform } from './platform';

/** Without a name, this is the demo company's phone. */
const phone = new URLSearchParams(location.search).get('phone') || null;

function mount(id: string) {
  const container = document.getElementById(id);
  if (!container) throw new Error(`index.html has no #${id}`);
  return createRoot(container);
}

mount('phone').render(<App platform={browserPlatform(phone)} />);
mount('panel').render(<Panel phone={phone} />);
