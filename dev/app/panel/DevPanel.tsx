import { BRAND_MARK_SVG } from '@/theme/brandMark';
import { DemoLogins } from './DemoLogins';
import { PhoneSwitches } from './PhoneSwitches';
import { ProviderOutcome } from './ProviderOutcome';
import { SmsMessages } from './SmsMessages';
import './panel.css';

export function DevPanel() {
  return (
    <aside className="panel" aria-label="Development panel">
      <header>
        <img src={`data:image/svg+xml,${encodeURIComponent(BRAND_MARK_SVG)}`} alt="" />
        <div>
          <h1>Development panel</h1>
          <small>No real money moves and no SMS is sent.</small>
        </div>
      </header>
      <DemoLogins />
      <SmsMessages />
      <ProviderOutcome />
      <PhoneSwitches />
    </aside>
  );
}
